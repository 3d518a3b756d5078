import LocateFixed from "lucide-react-native/icons/locate-fixed"
import LocateOff from "lucide-react-native/icons/locate-off"
import type { ReactNode } from "react"
import { View } from "react-native"
import { PermissionNotice } from "@/components/media/permission-notice"
import { Button, type ButtonProps } from "@/components/ui/button"
import { IconTile } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { useLocation } from "@/hooks/use-location"
import { useUnitSystem } from "@/hooks/use-workspace"
import type { LocationFix } from "@/services/location"
import { formatAccuracy } from "./accuracy-chip"

interface LocationSearchProps {
  /** Receives an accurate fix at once, and an inaccurate one only when the user accepts it. */
  onFix: (fix: LocationFix) => void
  pinAction: ButtonProps
}

/** Watches the position while it is mounted, and offers a manual pin in every state. */
export function LocationSearch({ onFix, pinAction }: LocationSearchProps): ReactNode {
  const { status, fix } = useLocation(true, onFix)
  const unitSystem = useUnitSystem()

  if (status === "denied") {
    return (
      <PermissionNotice
        icon={LocateOff}
        title="Location access is off"
        message="Drop a pin to mark the spot. With access, Acrewatt positions your records by GPS."
        alternative={pinAction}
      />
    )
  }

  const hasFailed = status === "timedOut" || status === "disabled"
  const failureTitle =
    status === "disabled" ? "Location is switched off" : "No accurate GPS fix yet"
  const hint =
    status === "disabled"
      ? "Switch it on in Settings, or drop a pin."
      : "GPS works best under open sky."
  return (
    <View className="gap-3">
      <ListRow
        title={hasFailed ? failureTitle : "Finding your position…"}
        subtitle={fix ? `Current fix: ${formatAccuracy(fix.accuracyM, unitSystem)}` : hint}
        leading={
          <IconTile
            icon={hasFailed ? LocateOff : LocateFixed}
            tone={hasFailed ? "warning" : "info"}
          />
        }
        className="min-h-0 p-0"
      />
      <View className="flex-row flex-wrap gap-2">
        {fix && (
          <Button
            label="Use this rough fix"
            variant="secondary"
            size="small"
            onPress={() => onFix(fix)}
            className="grow"
          />
        )}
        <Button
          {...pinAction}
          variant={hasFailed ? "primary" : "secondary"}
          size="small"
          className="grow"
        />
      </View>
    </View>
  )
}
