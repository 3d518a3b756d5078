import type { ReactNode } from "react"
import { DownloadBanner } from "@/components/load-states"
import { StatusBanners } from "@/components/status-banners"
import { Chip } from "@/components/ui/chip"
import { useLoadStatus } from "@/hooks/use-documents"

/** Shows the load status of `projectId`, since missing features look the same as empty land. */
export function MapStatus({ projectId }: { projectId: string }): ReactNode {
  const loadStatus = useLoadStatus(projectId)
  return (
    <>
      <StatusBanners className="w-full max-w-xl self-center shadow-md" />
      {loadStatus === "loading" && (
        <Chip label="Loading the project…" className="self-center border border-border bg-card" />
      )}
      <DownloadBanner scopeId={projectId} className="w-full max-w-xl self-center shadow-md" />
    </>
  )
}
