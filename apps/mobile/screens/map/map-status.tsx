import CloudOff from "lucide-react-native/icons/cloud-off"
import type { ReactNode } from "react"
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
        <Chip label="Loading the project…" className="self-center bg-card shadow-md" />
      )}
      {loadStatus === "unavailable" && (
        <Chip
          tone="warning"
          icon={CloudOff}
          label="Not all on this phone yet"
          className="self-center shadow-md"
        />
      )}
    </>
  )
}
