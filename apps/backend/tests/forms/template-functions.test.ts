import { randomUUID } from "node:crypto"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { range } from "es-toolkit"
import { beforeAll, describe, expect, test } from "vitest"
import { seedOrganization } from "../../../../dev/seed/seed-organization"
import { queryDocuments } from "../../src/core/documents"
import { publishTemplate } from "../../src/forms/publish-template"
import { setTemplateArchived } from "../../src/forms/set-template-archived"
import { callFunction } from "../support/call-function"

const DEPTH = { key: "depth", label: "Depth", type: "number", required: true }
const CONTENT = { name: "Pile log", discipline: "civil", purpose: "general", fields: [DEPTH] }

let members
let otherOrgMember

beforeAll(async () => {
  members = (await seedOrganization()).members
  otherOrgMember = (await seedOrganization()).members.admin
})

function buildRequest(overrides) {
  return { templateId: randomUUID(), version: 1, content: CONTENT, ...overrides }
}

async function publishFirstVersion() {
  const request = buildRequest()
  await callFunction(publishTemplate, members.admin, request)
  return request.templateId
}

function listVersions(templateId) {
  const scope = { orgId: members.admin.orgId, projectId: ORG_SCOPE }
  return queryDocuments(scope, "templates", { field: "templateId", value: templateId })
}

describe("publishTemplate", () => {
  test("keeps the earlier version beside a new one", async () => {
    const templateId = await publishFirstVersion()

    await callFunction(publishTemplate, members.owner, {
      templateId,
      version: 2,
      content: { ...CONTENT, name: "Piles" },
    })

    expect(await listVersions(templateId)).toMatchObject([
      { ...CONTENT, version: 1 },
      { name: "Piles", version: 2 },
    ])
  })

  test("stores one version for a repeated call", async () => {
    const templateId = await publishFirstVersion()

    await callFunction(publishTemplate, members.admin, buildRequest({ templateId }))

    expect(await listVersions(templateId)).toHaveLength(1)
  })

  test("refuses to replace a published version", async () => {
    const request = buildRequest({
      templateId: await publishFirstVersion(),
      content: { ...CONTENT, name: "Piles" },
    })

    await expect(callFunction(publishTemplate, members.owner, request)).rejects.toThrow(
      "another version",
    )
  })

  test("explains that a template does not fit one document", async () => {
    const options = range(50).map((index) => String(index).padEnd(80, "杭"))
    const fields = range(100).map((index) => ({
      ...DEPTH,
      key: `pile${index}`,
      type: "choice",
      options,
    }))

    const call = callFunction(
      publishTemplate,
      members.admin,
      buildRequest({ content: { ...CONTENT, fields } }),
    )

    await expect(call).rejects.toThrow("template is too large")
  })

  test("refuses the id of a built-in template", async () => {
    const request = buildRequest({ templateId: "site-survey" })

    await expect(callFunction(publishTemplate, members.admin, request)).rejects.toThrow(
      "Clone it instead",
    )
  })

  test("refuses an invalid definition with the reason", async () => {
    const request = buildRequest({
      content: { ...CONTENT, fields: [{ ...DEPTH, min: 5, max: 1 }] },
    })

    await expect(callFunction(publishTemplate, members.admin, request)).rejects.toThrow(
      "Field 1: The maximum must not be below the minimum",
    )
  })

  test.each([
    { templateId: "a/b" },
    { version: 0 },
    { content: {} },
    { content: { ...CONTENT, fields: [null] } },
    { content: { ...CONTENT, orgId: "other" } },
  ])("refuses the malformed input %j", async (overrides) => {
    await expect(
      callFunction(publishTemplate, members.admin, buildRequest(overrides)),
    ).rejects.toMatchObject({ code: "invalid-argument" })
  })

  test("refuses a signed-out caller", async () => {
    await expect(callFunction(publishTemplate, null, buildRequest())).rejects.toMatchObject({
      code: "unauthenticated",
    })
  })

  test("refuses a contractor", async () => {
    await expect(
      callFunction(publishTemplate, members.contractor, buildRequest()),
    ).rejects.toMatchObject({ code: "permission-denied" })
  })

  test("leaves another organisation's template of the same id unchanged", async () => {
    const templateId = await publishFirstVersion()

    await callFunction(
      publishTemplate,
      otherOrgMember,
      buildRequest({ templateId, content: { ...CONTENT, name: "Piles" } }),
    )

    expect(await listVersions(templateId)).toMatchObject([CONTENT])
  })
})

describe("setTemplateArchived", () => {
  async function archiveAs(caller, isArchived = true) {
    const templateId = await publishFirstVersion()
    await callFunction(setTemplateArchived, caller, { templateId, isArchived })
    return templateId
  }

  test("archives a template", async () => {
    expect(await listVersions(await archiveAs(members.admin))).toMatchObject([{ isArchived: true }])
  })

  test("restores an archived template", async () => {
    const templateId = await archiveAs(members.admin)

    await callFunction(setTemplateArchived, members.admin, { templateId, isArchived: false })

    expect(await listVersions(templateId)).toMatchObject([{ isArchived: false }])
  })

  test("refuses a signed-out caller", async () => {
    await expect(archiveAs(null)).rejects.toMatchObject({ code: "unauthenticated" })
  })

  test("refuses a contractor", async () => {
    await expect(archiveAs(members.contractor)).rejects.toMatchObject({ code: "permission-denied" })
  })

  test("refuses an admin of another organisation", async () => {
    await expect(archiveAs(otherOrgMember)).rejects.toMatchObject({ code: "not-found" })
  })

  test("refuses a malformed flag", async () => {
    await expect(archiveAs(members.admin, 7)).rejects.toMatchObject({ code: "invalid-argument" })
  })
})
