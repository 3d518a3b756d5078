import LocateFixed from "lucide-react-native/icons/locate-fixed"
import LocateOff from "lucide-react-native/icons/locate-off"
import type { ReactNode } from "react"
import { PermissionNotice } from "@/components/media/permission-notice"
import { Banner } from "@/components/ui/banner"
import { Card } from "@/components/ui/section"
import type { LocationState } from "@/lib/location-tracker"

/** Says why the list is not sorted by distance yet. */
export function PositionNotice({ status }: Pick<LocationState, "status">): ReactNode {
  if (status === "timedOut")
    return (
      <Banner
        tone="warning"
        icon={LocateOff}
        message="No position yet. Move to open sky, or sort another way."
      />
    )
  if (status !== "denied" && status !== "disabled")
    return <Banner icon={LocateFixed} message="Finding your position…" />
  return (
    <Card>
      <PermissionNotice
        icon={LocateOff}
        title={status === "denied" ? "Location access is off" : "Location is switched off"}
        message="Sort another way, or let Acrewatt use your position to put the nearest parcels first."
      />
    </Card>
  )
}
