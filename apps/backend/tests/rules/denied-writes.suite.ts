import { ROLES } from "@acrewatt/domain/accounts/user"
import { assertFails } from "@firebase/rules-unit-testing"
import { subDays } from "date-fns"
import { beforeAll, describe, test } from "vitest"
import { OWNED_COLLECTIONS } from "./owned-collections"
import { prepareDocument, seedDocument } from "./owned-document"
import {
  createAs,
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

describe.each(OWNED_COLLECTIONS)("writes to $collection", (owned) => {
  const { collection } = owned
  const changes = owned.edit ?? {}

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
