import { Children, Fragment, type ReactNode } from "react"
import { Pressable, View } from "react-native"
import { cn } from "@/lib/cn"
import { guardAgainstDoubleTap } from "./double-tap-guard"
import { Separator } from "./list-row"
import { Text } from "./text"

interface ContainerProps {
  children: ReactNode
  className?: string
}

interface SectionProps extends Partial<ContainerProps> {
  title: string
  /** A small ghost button or a count, at the right of the title. */
  trailing?: ReactNode
}

export function Section({ title, trailing, children, className }: SectionProps): ReactNode {
  return (
    <View className={cn("gap-2", className)}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="heading" className="shrink">
          {title}
        </Text>
        {trailing}
      </View>
      {children}
    </View>
  )
}

export function Card({
  children,
  className,
  onPress,
}: ContainerProps & { onPress?: () => void }): ReactNode {
  const cardClassName = cn("gap-3 rounded-xl border border-border bg-card p-4", className)
  if (!onPress) return <View className={cardClassName}>{children}</View>
  return (
    <Pressable
      role="button"
      onPress={guardAgainstDoubleTap(onPress)}
      className={cn(cardClassName, "active:bg-muted")}
    >
      {children}
    </Pressable>
  )
}

/** A bordered group of rows with separators between them. */
export function Panel({ children, className }: ContainerProps): ReactNode {
  return (
    <View className={cn("overflow-hidden rounded-xl border border-border bg-card", className)}>
      {Children.map(Children.toArray(children), (child, index) => (
        <Fragment>
          {index > 0 && <Separator />}
          {child}
        </Fragment>
      ))}
    </View>
  )
}
