import type { DocumentVersion } from "@acrewatt/domain/documents/document"
import { noop } from "es-toolkit"
import CloudDownload from "lucide-react-native/icons/cloud-download"
import { type ReactNode, useEffect, useState } from "react"
import { useStore } from "zustand"
import { IconTile } from "@/components/ui/icon"
import { SwitchRow } from "@/components/ui/toggle-rows"
import { useAction } from "@/hooks/use-action"
import { useWorkspace } from "@/hooks/use-workspace"
import { getOriginalPath } from "@/stores/local-paths"

/** `version` is the document's default version. */
export function KeepOfflineRow({ version }: { version: DocumentVersion }): ReactNode {
  const { projectId, documentId, mediaId } = version
  const {
    files,
    offlineDocuments: { selection, runner },
  } = useWorkspace()
  const isSelected = useStore(selection, (state) => state.items.has(documentId))
  const isDownloading = useStore(runner, (state) => state.progress.has(mediaId))
  const hasFailed = useStore(runner, (state) => state.failures.has(mediaId))
  const [localSizeBytes, setLocalSizeBytes] = useState<number | null>(null)
  const path = getOriginalPath(projectId, version.storageKey)

  useEffect(() => {
    const readSize = (): void => void files.getSizeBytes(path).then(setLocalSizeBytes, noop)
    readSize()
    return runner.subscribe(readSize)
  }, [files, runner, path, isSelected])

  const toggle = useAction((shouldSelect: boolean) =>
    shouldSelect
      ? selection.saveItem({ id: documentId, projectId })
      : selection.removeItem(documentId),
  )

  function getSubtitle(): string {
    if (!isSelected) return "Always have the current version"
    if (localSizeBytes === version.sizeBytes) return `Version ${version.version} is on this phone`
    if (isDownloading) return `Downloading version ${version.version}`
    return hasFailed
      ? "The download failed and will be retried"
      : `Waiting to download version ${version.version}`
  }

  return (
    <SwitchRow
      title="Keep offline"
      subtitle={getSubtitle()}
      leading={<IconTile icon={CloudDownload} />}
      isChecked={isSelected}
      onChange={toggle.run}
    />
  )
}
