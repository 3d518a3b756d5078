import { describeMediaStoreContract } from "@/test-support/media-store-contract"
import { getDevUrl } from "../settings"
import { createFakeMediaStore } from "./fake-media-store"
import { createMemoryFileSystem } from "./memory-file-system"

describeMediaStoreContract("The fake", () => {
  const fileSystem = createMemoryFileSystem()
  return {
    mediaStore: createFakeMediaStore({
      fileSystem,
      demoFilesUrl: getDevUrl("demoFiles"),
      shouldFailUpload: () => false,
    }),
    async createFile(content) {
      await fileSystem.writeFile("picked", content)
      return fileSystem.getUri("picked")
    },
    async readUrl(url) {
      await fileSystem.copyFromUri(url, "downloaded")
      return fileSystem.readText("downloaded")
    },
  }
})
