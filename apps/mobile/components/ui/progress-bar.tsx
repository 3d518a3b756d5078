import { clamp } from "es-toolkit"
import type { ReactNode } from "react"
import { View } from "react-native"
import { cn } from "@/lib/cn"
import type { Tone } from "@/lib/tones"
import { TONE_FILL_CLASSES } from "./tone-classes"

interface ProgressBarProps {
  /** The accessible name. */
  label: string
  /** From 0 to 1. */
  fraction: number
  tone?: Tone
  className?: string
}

export function ProgressBar({
  label,
  fraction,
  tone = "neutral",
  className,
}: ProgressBarProps): ReactNode {
  const percent = Math.round(clamp(fraction || 0, 0, 1) * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={cn("h-1.5 overflow-hidden rounded-full bg-muted", className)}
    >
      <View
        className={cn("h-full rounded-full", TONE_FILL_CLASSES[tone])}
        style={{ width: `${percent}%` }}
      />
    </View>
  )
}
