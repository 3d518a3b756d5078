import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Icon } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { Text } from "@/components/ui/text"
import { useIsTextLarge } from "@/components/ui/use-is-text-large"

interface PropertyRowProps {
  label: string
  value: string
  isEnabled?: boolean
  onPress: () => void
}

/** A row of a `Panel` with a value at the right. It is pressable only while `isEnabled`. */
export function PropertyRow({
  label,
  value,
  isEnabled = true,
  onPress,
}: PropertyRowProps): ReactNode {
  const rowProps = { title: label, onPress: isEnabled ? onPress : undefined }
  if (useIsTextLarge()) return <ListRow {...rowProps} subtitle={value} />
  return (
    <ListRow
      {...rowProps}
      trailing={
        <>
          <View className="max-w-[50%]">
            <Text numberOfLines={2} className="text-right text-muted-foreground">
              {value}
            </Text>
          </View>
          {isEnabled && <Icon as={ChevronRight} className="text-muted-foreground" />}
        </>
      }
      className="gap-1.5"
    />
  )
}
