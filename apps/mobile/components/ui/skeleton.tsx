import { range } from "es-toolkit"
import type { ReactNode } from "react"
import { View } from "react-native"
import Animated, { type CSSAnimationProperties, useReducedMotion } from "react-native-reanimated"
import { cn } from "@/lib/cn"

const PULSE = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
} satisfies CSSAnimationProperties

/** One grey block. Size it with `className`, inside a `SkeletonGroup`. */
export function Skeleton({ className }: { className: string }): ReactNode {
  return <View className={cn("rounded-xl bg-muted", className)} />
}

export function SkeletonGroup({
  children,
  className,
}: {
  children: ReactNode
  className?: string
}): ReactNode {
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={useReducedMotion() ? undefined : PULSE}
    >
      <View className={cn("gap-4", className)}>{children}</View>
    </Animated.View>
  )
}

function SkeletonRows({ rowCount }: { rowCount: number }): ReactNode {
  return range(rowCount).map((index) => (
    <View key={index} className="flex-row items-center gap-3">
      <Skeleton className="size-11" />
      <View className="flex-1 gap-2">
        <Skeleton className="h-4 w-1/2" />
        <Skeleton className="h-3 w-3/4" />
      </View>
    </View>
  ))
}

export function ListSkeleton({ rowCount = 6 }: { rowCount?: number }): ReactNode {
  return (
    <SkeletonGroup className="gap-6 p-4">
      <SkeletonRows rowCount={rowCount} />
    </SkeletonGroup>
  )
}

/** A map or a chart, a row of figures, and rows. */
export function DetailSkeleton(): ReactNode {
  return (
    <SkeletonGroup className="gap-6 px-4 pt-2">
      <Skeleton className="h-48" />
      <View className="flex-row gap-6">
        {range(3).map((index) => (
          <View key={index} className="flex-1 gap-2">
            <Skeleton className="h-3 w-2/3" />
            <Skeleton className="h-7" />
          </View>
        ))}
      </View>
      <SkeletonRows rowCount={4} />
    </SkeletonGroup>
  )
}

export function GridSkeleton(): ReactNode {
  return (
    <SkeletonGroup className="gap-2 p-4">
      <Skeleton className="mb-2 h-5 w-1/4" />
      {range(3).map((rowIndex) => (
        <View key={rowIndex} className="flex-row gap-2">
          {range(3).map((columnIndex) => (
            <Skeleton key={columnIndex} className="aspect-square flex-1" />
          ))}
        </View>
      ))}
    </SkeletonGroup>
  )
}

/** A photo, a map or a chart, with its caption. */
export function FigureSkeleton(): ReactNode {
  return (
    <SkeletonGroup className="px-4 pt-2">
      <Skeleton className="h-80" />
      <Skeleton className="h-4 w-1/2" />
      <Skeleton className="h-3 w-3/4" />
    </SkeletonGroup>
  )
}

export function FormSkeleton(): ReactNode {
  return (
    <SkeletonGroup className="gap-6 px-4 pt-2">
      {range(4).map((index) => (
        <View key={index} className="gap-3">
          <Skeleton className="h-4 w-1/3" />
          <Skeleton className="h-13" />
        </View>
      ))}
    </SkeletonGroup>
  )
}
