import type { SourceFile } from "@acrewatt/formats/features/read-features"
import { checkFileSize } from "@acrewatt/formats/limits"
import { getDocumentAsync } from "expo-document-picker"
import { useWorkspace } from "./use-workspace"

const WORKING_COPY_PATH = "import/working-copy"

/** Returns a function that lets the user pick a file and reads it. It gives null if they cancel. */
export function useImportFile(): () => Promise<SourceFile | null> {
  const { files } = useWorkspace()

  return async function pickFile() {
    // Phones know no media type for most GIS files, so a filter would grey them out.
    const asset = (await getDocumentAsync({ type: "*/*", base64: false })).assets?.[0]
    if (!asset) return null
    if (asset.size) checkFileSize(asset.size)
    try {
      await files.copyFromUri(asset.uri, WORKING_COPY_PATH)
      checkFileSize((await files.getSizeBytes(WORKING_COPY_PATH)) ?? 0)
      return { name: asset.name, bytes: await files.readBytes(WORKING_COPY_PATH) }
    } finally {
      await files.removePath(WORKING_COPY_PATH)
    }
  }
}
