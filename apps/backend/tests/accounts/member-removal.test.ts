import { NEW_ISSUE_STATE } from "@acrewatt/domain/issues/issue"
import { NEW_PARCEL_STATE } from "@acrewatt/domain/land/parcel"
import { buildCreate } from "@acrewatt/domain/sync/document-write"
import { subDays } from "date-fns"
import { range } from "es-toolkit"
import { getAuth } from "firebase-admin/auth"
import { beforeAll, describe, expect, test } from "vitest"
import { DEMO_PROJECTS } from "../../../../dev/seed/demo-projects"
import { seedDocuments } from "../../../../dev/seed/seed-documents"
import {
  type SeededMember,
  type SeededOrganization,
  seedOrganization,
} from "../../../../dev/seed/seed-organization"
import { seedProject } from "../../../../dev/seed/seed-project"
import { buildSurveyRecord } from "../../../../dev/seed/survey-record"
import { queryDocuments, readDocument, type Scope } from "../../src/core/documents"
import { callAccountFunction, readClaims, readMember } from "./support"

function removeMember(caller: SeededMember, member: SeededMember, successor = caller) {
  const request = { userId: member.id, successorId: successor.id }
  return callAccountFunction("removeMember", caller, request)
}

function seedWork(scope: Scope, { id: userId }: SeededMember) {
  const { projectId } = scope
  const ownership = { projectId, createdBy: userId, createdAt: 1, assigneeId: userId }
  const issue = {
    ...NEW_ISSUE_STATE,
    ...ownership,
    title: "Locked gate",
    description: "",
    priority: "low" as const,
    location: null,
    assetId: null,
    recordId: null,
  }
  return seedDocuments(scope, [
    buildCreate("parcels", "parcel", {
      ...NEW_PARCEL_STATE,
      ...ownership,
      parcelNumber: "14-220",
      ownerRef: "Novak",
      geometry: DEMO_PROJECTS.cedarRidge.boundary,
    }),
    buildCreate("issues", "open", issue),
    buildCreate("issues", "closed", { ...issue, status: "closed" }),
    buildCreate("records", "record", buildSurveyRecord(projectId, userId)),
  ])
}

describe("removing a member", () => {
  let members: SeededOrganization["members"]
  let scope: Scope
  let tokensValidAfterTime: string | undefined

  beforeAll(async () => {
    const organization = await seedOrganization()
    members = organization.members
    scope = await seedProject(organization)
    await seedWork(scope, members.landman)
    tokensValidAfterTime = (await getAuth().getUser(members.landman.id)).tokensValidAfterTime
    await removeMember(members.owner, members.landman, members.admin)
  })

  test("leaves a tombstone with the name and without the address", async () => {
    expect(await readMember(members.landman)).toMatchObject({
      displayName: "Ray Kowalski",
      email: "",
      deletedAt: expect.any(Number),
    })
  })

  test("clears the claims and keeps the session", async () => {
    expect(await readClaims(members.landman)).toEqual({})
    expect(await getAuth().getUser(members.landman.id)).toMatchObject({ tokensValidAfterTime })
  })

  test("gives their parcels and open issues to the successor", async () => {
    const { id } = members.admin
    const parcel = await readDocument(scope, "parcels", "parcel")
    expect(parcel).toMatchObject({ createdBy: id, assigneeId: id })
    expect(await readDocument(scope, "issues", "open")).toMatchObject({ assigneeId: id })
  })

  test("leaves their records and closed issues in their name", async () => {
    const { id } = members.landman
    expect(await readDocument(scope, "records", "record")).toMatchObject({ authorId: id })
    expect(await readDocument(scope, "issues", "closed")).toMatchObject({ assigneeId: id })
  })

  test("logs the reassignment in the project's history", async () => {
    const isReassignment = { field: "functionName", value: "reassignDocuments" }
    expect(await queryDocuments(scope, "auditEntries", isReassignment)).toMatchObject([
      { summary: "Handed the work of Ray Kowalski to Daniel Okafor" },
    ])
  })

  test("is refused for the owner", async () => {
    await expect(removeMember(members.admin, members.owner)).rejects.toThrow("transferring")
  })

  test.each(["viewer", "admin"] as const)(
    "is refused if the %s is to take over from the only admin",
    async (role) => {
      const removal = removeMember(members.owner, members.admin, members[role])

      await expect(removal).rejects.toThrow("Choose the owner or another admin")
    },
  )
})

test("a member can be removed while the organisation is read-only", async () => {
  const { members } = await seedOrganization({ planExpiresAt: subDays(Date.now(), 8).getTime() })

  await removeMember(members.admin, members.contractor)

  expect(await readClaims(members.contractor)).toEqual({})
})

test("the work of a member who leaves passes to the owner", async () => {
  const organization = await seedOrganization()
  const { owner, admin } = organization.members
  const scope = await seedProject(organization, { createdBy: admin.id })

  await callAccountFunction("leaveOrganization", admin)

  const project = await readDocument(scope, "projects", scope.projectId)
  expect(project).toMatchObject({ createdBy: owner.id })
})

test("the owner cannot leave", async () => {
  const { owner } = (await seedOrganization()).members

  await expect(callAccountFunction("leaveOrganization", owner)).rejects.toThrow(
    "Transfer ownership",
  )
})

describe("reassignDocuments", () => {
  function takeOverFromOwner({ members }: SeededOrganization, projectId: string | null) {
    const request = { userId: members.owner.id, successorId: members.admin.id, projectId }
    return callAccountFunction("reassignDocuments", members.admin, request)
  }

  test("changes only the named project", async () => {
    const organization = await seedOrganization()
    const { projectId } = await seedProject(organization)
    const otherScope = await seedProject(organization)

    await takeOverFromOwner(organization, projectId)

    const ofAdmin = { field: "createdBy", value: organization.members.admin.id }
    expect(await queryDocuments(otherScope, "projects", ofAdmin)).toMatchObject([{ id: projectId }])
  })

  test("changes more documents than fit one page", async () => {
    const organization = await seedOrganization()
    const scope = await seedProject(organization)
    const { owner, admin } = organization.members
    const ownership = { projectId: scope.projectId, createdBy: owner.id, createdAt: 1 }
    const flight = { ...ownership, flownAt: "2026-10-12", notes: "", mediaIds: [] }
    await seedDocuments(
      scope,
      range(401).map((index) => buildCreate("droneFlights", `flight-${index}`, flight)),
    )

    await takeOverFromOwner(organization, null)

    const ofAdmin = { field: "createdBy", value: admin.id }
    expect(await queryDocuments(scope, "droneFlights", ofAdmin)).toHaveLength(401)
  })
})
