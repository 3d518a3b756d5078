import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactNode } from "react"
import { Pressable, View } from "react-native"
import { cn } from "@/lib/cn"
import { guardAgainstDoubleTap } from "./double-tap-guard"
import { Icon } from "./icon"
import { Text } from "./text"
import { useIsTextLarge } from "./use-is-text-large"

export interface ListRowProps {
  title: string
  subtitle?: string
  leading?: ReactNode
  trailing?: ReactNode
  /** Applies to a pressable row. Defaults to true if `trailing` is undefined. */
  hasChevron?: boolean
  /** Shown under the subtitle, such as a row of chips. */
  children?: ReactNode
  onPress?: () => void
  isDestructive?: boolean
  className?: string
}

/** A row with its own gutter. Inside `ScreenScrollView`, put it in a `Panel` or use `-mx-4`. */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  hasChevron = trailing === undefined,
  children,
  onPress,
  isDestructive,
  className,
}: ListRowProps): ReactNode {
  const rowClassName = cn("min-h-14 flex-row items-center gap-3 px-4 py-3", className)
  const canTrailingWrap = useIsTextLarge() && Boolean(trailing)
  const body = (
    <View className={cn("gap-0.5", canTrailingWrap ? "grow basis-2/3" : "flex-1")}>
      <Text numberOfLines={2} className={cn("font-medium", isDestructive && "text-danger-text")}>
        {title}
      </Text>
      {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      {children}
    </View>
  )
  const content = (
    <>
      {leading}
      {canTrailingWrap ? (
        <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
          {body}
          <View className="max-w-full flex-row items-center gap-2">{trailing}</View>
        </View>
      ) : (
        <>
          {body}
          {trailing}
        </>
      )}
    </>
  )

  if (!onPress) return <View className={rowClassName}>{content}</View>
  return (
    <Pressable
      role="button"
      onPress={guardAgainstDoubleTap(onPress)}
      className={cn(rowClassName, "active:bg-muted")}
    >
      {content}
      {hasChevron && <Icon as={ChevronRight} className="text-muted-foreground" />}
    </Pressable>
  )
}

export function Separator(): ReactNode {
  return <View className="mx-4 h-px bg-border" />
}
