import { setDocumentVersionStatus } from "@acrewatt/domain/documents/version-transitions"
import { expect, test } from "vitest"
import { getMediaDirectory } from "@/stores/local-paths"
import { startProjectClient } from "@/test-support/project-client"
import { waitUntil } from "@/test-support/test-client"
import { seedVersionedDocument } from "../../../dev/seed/documents/seed-document"

/** Lets the in-memory file system download the demo files. */
function addDownloads({ fileSystem }) {
  const copyFromUri = async (url, path) =>
    fileSystem.writeFile(path, new Uint8Array(await (await fetch(url)).arrayBuffer()))
  return { fileSystem: { ...fileSystem, copyFromUri } }
}

/** Selects a document with an approved version 1 and a draft version 2, and waits for a download. */
async function keepDocumentOffline() {
  const { client, members, scope, projectId } = await startProjectClient("admin", {
    overrideServices: addDownloads,
  })
  const { workspace } = client
  await seedVersionedDocument({ orgId: scope.orgId, members }, projectId, {
    id: "plan",
    versions: [
      ["approved", 9],
      ["draft", 2],
    ],
  })
  const listFileNames = () => workspace.files.listNames(getMediaDirectory(projectId))
  const waitForFileCount = (count) => waitUntil(async () => (await listFileNames()).length >= count)

  await workspace.offlineDocuments.selection.saveItem({ id: "plan", projectId })
  await waitForFileCount(1)
  return { workspace, projectId, listFileNames, waitForFileCount }
}

test("downloads the approved version of a document that is kept offline", async () => {
  const { listFileNames } = await keepDocumentOffline()

  expect(await listFileNames()).toEqual(["plan-v1.pdf"])
})

test("downloads a newly approved version automatically", async () => {
  const { workspace, projectId, listFileNames, waitForFileCount } = await keepDocumentOffline()

  await workspace.writer.saveTransition(setDocumentVersionStatus, projectId, {
    documentId: "plan",
    versionId: "plan-v2",
    status: "approved",
  })
  await waitForFileCount(2)

  expect(await listFileNames()).toContain("plan-v2.pdf")
})
