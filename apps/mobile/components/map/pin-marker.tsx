import { compact } from "es-toolkit"
import ClipboardList from "lucide-react-native/icons/clipboard-list"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { memo } from "react"
import { View } from "react-native"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { cn } from "@/lib/cn"
import { formatCount } from "@/lib/format-number"

interface PinMarkerProps {
  recordCount: number
  issueCount: number
}

export const PinMarker = memo(function PinMarker({ recordCount, issueCount }: PinMarkerProps) {
  const pinCount = recordCount + issueCount
  const hasRecords = recordCount > 0
  const contentClassName = hasRecords ? "text-background" : "text-black"
  const label = compact([
    hasRecords && formatCount(recordCount, "record"),
    issueCount > 0 && formatCount(issueCount, "issue"),
  ]).join(" and ")

  return (
    <View
      accessible
      role="button"
      aria-label={label}
      collapsable={false}
      className="size-12 items-center justify-center"
    >
      <View
        className={cn(
          "size-8 items-center justify-center rounded-full border-2 border-background",
          hasRecords ? "bg-foreground" : "bg-warning",
        )}
      >
        {pinCount === 1 ? (
          <Icon
            as={hasRecords ? ClipboardList : TriangleAlert}
            size={15}
            className={contentClassName}
          />
        ) : (
          <Text maxFontSizeMultiplier={1} className={cn("text-xs font-semibold", contentClassName)}>
            {pinCount < 1000 ? pinCount : `${Math.floor(pinCount / 1000)}k`}
          </Text>
        )}
      </View>
      {hasRecords && issueCount > 0 && (
        <View className="absolute top-1.5 right-1.5 size-3.5 rounded-full border-2 border-background bg-warning" />
      )}
    </View>
  )
})
