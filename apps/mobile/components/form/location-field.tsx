import type { RecordLocation } from "@acrewatt/domain/forms/field-record"
import LocateFixed from "lucide-react-native/icons/locate-fixed"
import MapPin from "lucide-react-native/icons/map-pin"
import X from "lucide-react-native/icons/x"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { ActionSheet } from "@/components/ui/action-sheet"
import { Button } from "@/components/ui/button"
import { FormField, type FormFieldProps } from "@/components/ui/form-field"
import { IconTile } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { Card, Panel } from "@/components/ui/section"
import { cn } from "@/lib/cn"
import { formatCoordinates } from "@/lib/units"
import type { LocationFix } from "@/services/location"
import { AccuracyChip } from "./accuracy-chip"
import { LocationSearch } from "./location-search"

interface LocationFieldProps extends FormFieldProps {
  value: RecordLocation | null
  /** Names the position, such as "Parcel 14-220". */
  title?: string
  /** Starts the GPS search on mount. */
  startsSearching?: boolean
  onChange: (location: RecordLocation | null) => void
  onOpenPinPicker: () => void
}

export function LocationField({
  value,
  title,
  startsSearching = false,
  onChange,
  onOpenPinPicker,
  ...fieldProps
}: LocationFieldProps): ReactNode {
  const { label, error, isRequired } = fieldProps
  const [isSearching, setIsSearching] = useState(startsSearching)
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  function acceptFix({ latitude, longitude, accuracyM }: LocationFix): void {
    setIsSearching(false)
    onChange({ latitude, longitude, accuracyM, source: "gps" })
  }

  const gpsAction = {
    label: "Use my position",
    accessibilityLabel: `Use my position: ${label}`,
    icon: LocateFixed,
    onPress: () => setIsSearching(true),
  }
  const pinAction = {
    label: "Drop a pin",
    accessibilityLabel: `Drop a pin: ${label}`,
    icon: MapPin,
    onPress(): void {
      setIsSearching(false)
      onOpenPinPicker()
    },
  }

  return (
    <FormField {...fieldProps}>
      {value && (
        <Panel>
          <ListRow
            title={title ?? (value.source === "gps" ? "GPS position" : "Manual pin")}
            subtitle={formatCoordinates(value)}
            leading={<IconTile icon={MapPin} />}
            trailing={
              title || value.source === "gps" ? <AccuracyChip location={value} /> : undefined
            }
            onPress={() => setIsSheetOpen(true)}
            className="px-3"
          />
        </Panel>
      )}
      {isSearching && (
        <Card className={cn("p-3", error && "border-danger-text")}>
          <LocationSearch onFix={acceptFix} pinAction={pinAction} />
        </Card>
      )}
      {!value && !isSearching && (
        <View className="flex-row flex-wrap gap-2">
          <Button {...gpsAction} variant="secondary" size="small" className="grow" />
          <Button {...pinAction} variant="secondary" size="small" className="grow" />
        </View>
      )}
      <ActionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={label}
        actions={[
          gpsAction,
          pinAction,
          !isRequired && { label: "Clear", icon: X, onPress: () => onChange(null) },
        ]}
      />
    </FormField>
  )
}
