import type { SourceFile } from "@acrewatt/formats/features/read-features"
import { checkFileSize } from "@acrewatt/formats/limits"
import { useServices } from "./use-services"
import { useWorkspace } from "./use-workspace"

const WORKING_COPY_PATH = "import/working-copy"

/** Returns a function that lets the user pick a file and reads it. It gives null if they cancel. */
export function useImportFile(): () => Promise<SourceFile | null> {
  const { filePicker } = useServices()
  const { files } = useWorkspace()

  return async function pickFile() {
    // iOS and Android have no MIME type for most GIS files, so a filter would disable them.
    const [pickedFile] = await filePicker.pickFiles({})
    if (!pickedFile) return null
    if (pickedFile.sizeBytes) checkFileSize(pickedFile.sizeBytes)
    try {
      await files.copyFromUri(pickedFile.uri, WORKING_COPY_PATH)
      checkFileSize((await files.getSizeBytes(WORKING_COPY_PATH)) ?? 0)
      return { name: pickedFile.fileName, bytes: await files.readBytes(WORKING_COPY_PATH) }
    } finally {
      await files.removePath(WORKING_COPY_PATH)
    }
  }
}
