import type { Attachment, MediaPreview } from "@acrewatt/domain/media/media-item"
import { getCollectionPath } from "@acrewatt/domain/sync/collections"
import { noop } from "es-toolkit"
import { useEffect, useEffectEvent, useState } from "react"
import { getPreviewPath } from "@/stores/local-paths"
import { getPreviewKey } from "@/sync/preview-downloads"
import { useDownloadedValue } from "./use-downloaded-value"
import { useIsOffline, useWorkspace } from "./use-workspace"

/** Returns undefined while `path` is being checked, and null if there is no file. */
function useLocalFileUri(path: string): string | null | undefined {
  const { files } = useWorkspace()
  const [result, setResult] = useState<{ path: string; uri: string | null }>()

  useEffect(() => {
    let isCancelled = false
    void files
      .getSizeBytes(path)
      .then((sizeBytes) => (sizeBytes ? files.getUri(path) : null))
      .catch(() => null)
      .then((uri) => {
        if (!isCancelled) setResult({ path, uri })
      })
    return () => {
      isCancelled = true
    }
  }, [files, path])

  return result?.path === path ? result.uri : undefined
}

/** Returns the URI of a photo's preview: the local file, or else the synced copy. */
export function usePreviewUri(
  projectId: string,
  { id, hasPreview }: Pick<Attachment, "id" | "hasPreview">,
): string | null {
  const { orgId, services } = useWorkspace()
  const isOffline = useIsOffline()
  const localUri = useLocalFileUri(getPreviewPath(projectId, id))
  const needsDownload = hasPreview && localUri === null
  const documentPath = `${getCollectionPath(orgId, projectId, "mediaPreviews")}/${id}`

  const download = useDownloadedValue({
    scopeId: projectId,
    key: needsDownload ? getPreviewKey(id) : null,
    isCurrent: () => true,
    async fetchValue() {
      const preview = (await services.database.getDocument(documentPath)) as
        | MediaPreview
        | undefined
      return preview?.jpegBase64
    },
  })
  const reload = useEffectEvent(download.reload)

  // A MediaItem reaches the server before its preview does.
  const isMissingOnServer = needsDownload && !download.isLoading && !download.value && !isOffline
  useEffect(() => {
    if (!isMissingOnServer) return undefined
    return services.database.subscribeToDocument(documentPath, {
      onDocuments: (documents) => documents.length > 0 && reload(),
      onError: noop,
    })
  }, [isMissingOnServer, services, documentPath])

  return localUri ?? (download.value ? `data:image/jpeg;base64,${download.value}` : null)
}
