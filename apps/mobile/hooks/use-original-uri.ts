import { useEffect, useState } from "react"
import { getErrorMessage } from "@/lib/error-message"
import { getOriginalUri, type OriginalFile } from "@/sync/original-files"
import { useWorkspace } from "./use-workspace"

interface OriginalUri {
  /** A local URI or a URL. Both this and `errorMessage` are undefined while it is being resolved. */
  uri?: string
  errorMessage?: string
  reload: () => void
}

/** Pass `downloadOriginal` as `resolveUri` for a viewer that needs a local file. */
export function useOriginalUri(
  { projectId, storageKey, sizeBytes, uploadState }: OriginalFile,
  resolveUri = getOriginalUri,
): OriginalUri {
  const workspace = useWorkspace()
  const [reloadCount, setReloadCount] = useState(0)
  const [result, setResult] = useState<Omit<OriginalUri, "reload"> & { requestKey: string }>()
  const requestKey = `${storageKey}#${reloadCount}`

  useEffect(() => {
    let isCancelled = false
    void resolveUri(workspace, { projectId, storageKey, sizeBytes, uploadState })
      .then(
        (uri) => ({ uri }),
        (error) => ({ errorMessage: getErrorMessage(error) }),
      )
      .then((outcome) => isCancelled || setResult({ ...outcome, requestKey }))
    return () => {
      isCancelled = true
    }
  }, [workspace, resolveUri, projectId, storageKey, sizeBytes, uploadState, requestKey])

  const current = result?.requestKey === requestKey ? result : undefined
  return {
    uri: current?.uri,
    errorMessage: current?.errorMessage,
    reload: () => setReloadCount(reloadCount + 1),
  }
}
