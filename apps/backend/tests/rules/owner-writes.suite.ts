import { hasPermission } from "@acrewatt/domain/accounts/permissions"
import { ROLES } from "@acrewatt/domain/accounts/user"
import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing"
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

beforeAll(async () => {
  active = await seedRulesOrganization()
})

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
})
