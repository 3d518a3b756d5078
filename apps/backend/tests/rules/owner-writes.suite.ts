import { hasPermission } from "@acrewatt/domain/accounts/permissions"
import { ROLES } from "@acrewatt/domain/accounts/user"
import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing"
import { subDays } from "date-fns"
import { deleteDoc, doc } from "firebase/firestore"
import { beforeAll, describe, test } from "vitest"
import { OWNED_COLLECTIONS } from "./owned-collections"
import { prepareDocument, seedDocument } from "./owned-document"
import {
  createAs,
  getFirestoreAs,
  markDeletedAs,
  type RulesOrganization,
  seedRulesOrganization,
  updateAs,
} from "./rules-environment"

let active: RulesOrganization
let expired: RulesOrganization
let other: RulesOrganization

beforeAll(async () => {
  active = await seedRulesOrganization()
  other = await seedRulesOrganization()
  // Its `planStatus` is still "active", as if the scheduler had never run.
  expired = await seedRulesOrganization({ planExpiresAt: subDays(Date.now(), 8).getTime() })
})

// A role has the same user id in each organisation, so only the claims or the plan differ.
const DENIED_CALLERS = [
  { caller: "a signed-out user", role: "owner", getCase: () => ({ target: active, member: null }) },
  ...ROLES.flatMap((role) => [
    {
      caller: `another organisation's ${role}`,
      role,
      getCase: () => ({ target: active, member: other.members[role] }),
    },
    {
      caller: `the ${role} 8 days past expiry`,
      role,
      getCase: () => ({ target: expired, member: expired.members[role] }),
    },
  ]),
]

const getVerb = (isAllowed: boolean) => (isAllowed ? "allows" : "denies")

function assertOutcome(isAllowed: boolean, write: Promise<void>) {
  return isAllowed ? assertSucceeds(write) : assertFails(write)
}

describe.each(OWNED_COLLECTIONS)("writes to $collection", (owned) => {
  const { collection, action, edit, isDeletable } = owned
  const changes = edit ?? {}

  for (const role of ROLES) {
    const isAllowed = hasPermission(role, action)

    test(`${getVerb(isAllowed)} a create by the ${role}`, async () => {
      const { path, fields } = await prepareDocument(active, collection, role)

      await assertOutcome(isAllowed, createAs(active.members[role], path, fields))
    })

    if (edit) {
      test(`${getVerb(isAllowed)} an edit by the ${role} who created the document`, async () => {
        const path = await seedDocument(active, collection, role)

        await assertOutcome(isAllowed, updateAs(active.members[role], path, edit))
      })
    }

    const canDelete = isAllowed && isDeletable

    test(`${getVerb(canDelete)} a tombstone by the ${role} who created the document`, async () => {
      const path = await seedDocument(active, collection, role)

      await assertOutcome(canDelete, markDeletedAs(active.members[role], path))
    })

    test(`denies an edit by the ${role} to a colleague's document`, async () => {
      const path = await seedDocument(active, collection, "colleague")

      await assertFails(updateAs(active.members[role], path, changes))
    })
  }

  describe.each(DENIED_CALLERS)("by $caller", ({ role, getCase }) => {
    test("denies a create", async () => {
      const { target, member } = getCase()
      const { path, fields } = await prepareDocument(target, collection, role)

      await assertFails(createAs(member, path, fields))
    })

    test("denies an edit", async () => {
      const { target, member } = getCase()

      await assertFails(updateAs(member, await seedDocument(target, collection, role), changes))
    })

    test("denies a tombstone", async () => {
      const { target, member } = getCase()

      await assertFails(markDeletedAs(member, await seedDocument(target, collection, role)))
    })
  })

  test("denies a create in a colleague's name", async () => {
    const { path, fields } = await prepareDocument(active, collection, "admin")

    await assertFails(createAs(active.members.owner, path, fields))
  })

  test("denies a tombstone on a colleague's document", async () => {
    await assertFails(
      markDeletedAs(active.members.owner, await seedDocument(active, collection, "admin")),
    )
  })

  test("denies a hard delete by the creator", async () => {
    const path = await seedDocument(active, collection, "owner")

    await assertFails(deleteDoc(doc(getFirestoreAs(active.members.owner), path)))
  })

  test("denies handing the document to a colleague", async () => {
    const path = await seedDocument(active, collection, "owner")
    const ownerField = collection === "widgets" ? "userId" : "createdBy"

    await assertFails(updateAs(active.members.owner, path, { [ownerField]: "admin" }))
  })

  describe.each([
    { kind: "an unknown key", values: { isVerified: true } },
    ...owned.serverChanges.map((values) => ({
      kind: `server-written ${Object.keys(values)[0]}`,
      values,
    })),
    ...owned.invalidValues.map((values) => ({ kind: `invalid ${Object.keys(values)[0]}`, values })),
  ])("with $kind", ({ values }) => {
    test("denies a create", async () => {
      const { path, fields } = await prepareDocument(active, collection, "owner")

      await assertFails(createAs(active.members.owner, path, { ...fields, ...values }))
    })

    test("denies an edit", async () => {
      await assertFails(
        updateAs(active.members.owner, await seedDocument(active, collection, "owner"), values),
      )
    })
  })
})
