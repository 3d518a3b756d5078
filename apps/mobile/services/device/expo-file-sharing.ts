import { Directory, File, Paths } from "expo-file-system"
import { shareAsync } from "expo-sharing"
import { type FileSharing, toSafeFileName } from "@/services/file-sharing"

/** An Android mail or cloud app can read a shared file long after the sheet has closed. */
const RETENTION_MS = 24 * 60 * 60 * 1000

/** Returns a file in a new directory that is named after the time, and removes expired ones. */
function prepareOutputFile(fileName: string): File {
  const directory = new Directory(Paths.cache, "shared", String(Date.now()))
  directory.create({ intermediates: true, idempotent: true })
  for (const entry of directory.parentDirectory.list()) {
    if (Number(entry.name) < Date.now() - RETENTION_MS) entry.delete()
  }
  return new File(directory, toSafeFileName(fileName))
}

export function createExpoFileSharing(): FileSharing {
  return {
    async shareFile({ uri, fileName, mimeType }) {
      const file = prepareOutputFile(fileName)
      await new File(uri).copy(file)
      await shareAsync(file.uri, { mimeType, dialogTitle: fileName })
    },

    async shareContent({ fileName, mimeType }, writeContent) {
      const file = prepareOutputFile(fileName)
      file.create()
      const handle = file.open()
      try {
        await writeContent((chunk) => handle.writeBytes(chunk))
      } catch (error) {
        file.delete()
        throw error
      } finally {
        handle.close()
      }
      await shareAsync(file.uri, { mimeType, dialogTitle: fileName })
    },
  }
}
