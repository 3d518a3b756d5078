import { MAX_MEDIA_BYTES } from "@acrewatt/domain/media/media-item"
import type { CollectionName } from "@acrewatt/domain/sync/collections"
import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing"
import { addMinutes, subDays } from "date-fns"
import { Timestamp } from "firebase/firestore"
import { beforeAll, describe, test } from "vitest"
import { prepareDocument, seedDocument } from "./owned-document"
import {
  createAs,
  markDeletedAs,
  type RulesOrganization,
  seedRulesOrganization,
  updateAs,
  writeAsServer,
} from "./rules-environment"

let active: RulesOrganization

beforeAll(async () => {
  active = await seedRulesOrganization()
})

async function createAsOwner(
  organization: RulesOrganization,
  collection: CollectionName,
  overrides = {},
) {
  const { path, fields } = await prepareDocument(organization, collection, "owner")
  return createAs(organization.members.owner, path, { ...fields, ...overrides })
}

describe("the plan", () => {
  test("allows a write 6 days past expiry", async () => {
    const inGrace = await seedRulesOrganization({ planExpiresAt: subDays(Date.now(), 6).getTime() })

    await assertSucceeds(createAsOwner(inGrace, "records"))
  })

  test("denies a write by an organisation that has never had one", async () => {
    await assertFails(
      createAsOwner(await seedRulesOrganization({ planExpiresAt: null }), "records"),
    )
  })
})

describe("the project", () => {
  test("denies a create once it is deleted", async () => {
    await assertFails(
      createAsOwner(await seedRulesOrganization({ project: { deletedAt: 1 } }), "records"),
    )
  })

  test("denies a create if it does not exist", async () => {
    await assertFails(createAsOwner({ ...active, projectId: "missing" }, "records"))
  })

  test.each(["assets", "droneFlights"] as const)(
    "denies %s before construction",
    async (collection) => {
      await assertFails(
        createAsOwner(
          await seedRulesOrganization({ project: { phase: "permitting" } }),
          collection,
        ),
      )
    },
  )

  test("allows an asset from construction on", async () => {
    await assertSucceeds(
      createAsOwner(await seedRulesOrganization({ project: { phase: "construction" } }), "assets"),
    )
  })
})

describe("timestamps", () => {
  test("denies a syncedAt that the client chose", async () => {
    await assertFails(createAsOwner(active, "records", { syncedAt: Timestamp.fromMillis(1) }))
  })

  test("denies an updatedAt more than 5 minutes ahead", async () => {
    await assertFails(
      createAsOwner(active, "records", { updatedAt: addMinutes(Date.now(), 10).getTime() }),
    )
  })

  test("denies an edit that is older than the stored one", async () => {
    const path = await seedDocument(active, "sites", "owner", { updatedAt: 2000 })

    await assertFails(updateAs(active.members.owner, path, { name: "Old", updatedAt: 1000 }))
  })

  test("denies restoring a tombstone", async () => {
    const path = await seedDocument(active, "sites", "owner", { deletedAt: 1 })

    await assertFails(updateAs(active.members.owner, path, { deletedAt: null }))
  })
})

describe("records and their files", () => {
  const inspection = { assetId: "turbine", values: { condition: "Watch" } }

  test("denies a change to a submitted record by its author", async () => {
    const path = await seedDocument(active, "records", "surveyor")

    await assertFails(updateAs(active.members.surveyor, path, { values: { ground: "Wet" } }))
  })

  test("allows an inspection by an operator", async () => {
    const { path, fields } = await prepareDocument(active, "records", "operator")

    await assertSucceeds(createAs(active.members.operator, path, { ...fields, ...inspection }))
  })

  test("denies an inspection by a landman", async () => {
    const { path, fields } = await prepareDocument(active, "records", "landman")

    await assertFails(createAs(active.members.landman, path, { ...fields, ...inspection }))
  })

  test("denies deleting the photo of a submitted record", async () => {
    const path = await seedDocument(active, "media", "owner", { ownerType: "record" })

    await assertFails(markDeletedAs(active.members.owner, path))
  })

  test("denies the preview of a deleted image", async () => {
    const { path, fields } = await prepareDocument(active, "mediaPreviews", "owner")
    await writeAsServer(path.replace("mediaPreviews", "media"), { deletedAt: 1 })

    await assertFails(createAs(active.members.owner, path, fields))
  })

  test("allows an https viewer link", async () => {
    const link = { kind: "model3d", storageKey: "", viewerUrl: "https://viewer.example/model" }

    await assertSucceeds(createAsOwner(active, "media", link))
  })

  test.each(Object.entries(MAX_MEDIA_BYTES))(
    "allows a %s of exactly %i bytes",
    async (kind, sizeBytes) => {
      await assertSucceeds(createAsOwner(active, "media", { kind, sizeBytes }))
    },
  )

  test.each(Object.entries(MAX_MEDIA_BYTES))(
    "denies a %s of more than %i bytes",
    async (kind, sizeBytes) => {
      await assertFails(createAsOwner(active, "media", { kind, sizeBytes: sizeBytes + 1 }))
    },
  )
})

describe("a new file of a document", () => {
  async function addFile(documentState: object) {
    const path = await seedDocument(active, "documents", "owner", documentState)
    return createAsOwner(active, "media", {
      ownerType: "document",
      ownerId: path.split("/").at(-1),
    })
  }

  test("is allowed while the document exists", async () => {
    await assertSucceeds(addFile({ deletedAt: null }))
  })

  test("is denied once the document is deleted", async () => {
    await assertFails(addFile({ deletedAt: 1 }))
  })
})

describe("a document of a contractor", () => {
  test("can be deleted by them while it is a first draft", async () => {
    const path = await seedDocument(active, "documents", "contractor", { currentVersion: 1 })

    await assertSucceeds(markDeletedAs(active.members.contractor, path))
  })

  test.each([{ status: "approved" }, { currentVersion: 2 }])(
    "cannot be deleted by them with %o",
    async (state) => {
      const path = await seedDocument(active, "documents", "contractor", state)

      await assertFails(markDeletedAs(active.members.contractor, path))
    },
  )
})
