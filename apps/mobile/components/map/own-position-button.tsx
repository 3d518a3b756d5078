import type { GeoPoint } from "@acrewatt/domain/geometry"
import { useIsFocused } from "@react-navigation/native"
import Locate from "lucide-react-native/icons/locate"
import LocateFixed from "lucide-react-native/icons/locate-fixed"
import LocateOff from "lucide-react-native/icons/locate-off"
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from "react"
import { View } from "react-native"
import { PermissionNotice } from "@/components/media/permission-notice"
import { Chip } from "@/components/ui/chip"
import { IconButton } from "@/components/ui/icon-button"
import { Sheet } from "@/components/ui/sheet"
import { useLocation } from "@/hooks/use-location"
import type { LocationState } from "@/lib/location-tracker"
import type { LocationFix } from "@/services/location"

const FAILURE_NOTICES: Partial<
  Record<LocationState["status"], { title: string; message: string }>
> = {
  denied: {
    title: "Location access is off",
    message: "Acrewatt uses it to show where you are. The map works without it.",
  },
  disabled: {
    title: "Location is switched off",
    message: "Switch it on to see where you are. The map works without it.",
  },
  timedOut: {
    title: "No GPS signal yet",
    message: "It helps to have a clear view of the sky. The map works without it.",
  },
}

interface OwnPositionButtonProps {
  onPositionChange: (fix: LocationFix | null) => void
  /** Called once for each press, as soon as the position is known. */
  onLocate: (point: GeoPoint) => void
}

/** Watches the device's position from the first press on, except while the screen is hidden. */
export function OwnPositionButton({
  onPositionChange,
  onLocate,
}: OwnPositionButtonProps): ReactNode {
  const isFocused = useIsFocused()
  const [isEnabled, setIsEnabled] = useState(false)
  const { status, fix } = useLocation(isEnabled && isFocused)
  const isLocatePending = useRef(false)
  const notice = fix ? undefined : FAILURE_NOTICES[status]

  const handleFix = useEffectEvent((newFix: LocationFix | null) => {
    onPositionChange(newFix)
    if (!newFix || !isLocatePending.current) return
    isLocatePending.current = false
    onLocate(newFix)
  })
  useEffect(() => handleFix(fix), [fix])

  function handlePress(): void {
    if (fix) return onLocate(fix)
    isLocatePending.current = true
    setIsEnabled(true)
  }

  return (
    <View className="flex-row items-center gap-2">
      {status === "searching" && !fix && (
        <Chip label="Finding your position…" className="bg-card shadow-md" />
      )}
      <IconButton
        variant="floating"
        icon={fix ? LocateFixed : Locate}
        label="Go to my position"
        onPress={handlePress}
      />
      {notice && (
        <Sheet title="Your position" isOpen onClose={() => setIsEnabled(false)}>
          <PermissionNotice
            icon={LocateOff}
            {...notice}
            alternative={{ label: "Move the map myself", onPress: () => setIsEnabled(false) }}
          />
        </Sheet>
      )}
    </View>
  )
}
