import ChevronLeft from "lucide-react-native/icons/chevron-left"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactNode } from "react"
import { Pressable, View } from "react-native"
import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"
import { cn } from "@/lib/cn"
import { playSelectionHaptic } from "@/lib/haptics"

const RANGES = [
  { dayCount: 1, label: "Day" },
  { dayCount: 7, label: "Week" },
  { dayCount: 30, label: "Month" },
  { dayCount: 365, label: "Year" },
]

interface RangeControlProps {
  dayCount: number
  onDayCountChange: (dayCount: number) => void
  /** Undefined where there is no earlier range. */
  onPrevious: (() => void) | undefined
  onNext: (() => void) | undefined
}

export function RangeControl({
  dayCount,
  onDayCountChange,
  onPrevious,
  onNext,
}: RangeControlProps): ReactNode {
  function selectRange(selectedDayCount: number): void {
    playSelectionHaptic()
    onDayCountChange(selectedDayCount)
  }

  return (
    <View className="-mx-3 flex-row items-center">
      <IconButton
        icon={ChevronLeft}
        label="Earlier"
        isDisabled={!onPrevious}
        isRepeatable
        onPress={() => onPrevious?.()}
      />
      <View role="radiogroup" aria-label="Range" className="flex-1 flex-row">
        {RANGES.map((range) => {
          const isSelected = range.dayCount === dayCount
          return (
            <Pressable
              key={range.label}
              role="radio"
              aria-checked={isSelected}
              aria-label={range.label}
              onPress={() => selectRange(range.dayCount)}
              className="min-h-12 grow justify-center active:opacity-70"
            >
              <View className={cn("items-center rounded-full py-2", isSelected && "bg-muted")}>
                <Text
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.25}
                  variant={isSelected ? "label" : "secondary"}
                >
                  {range.label}
                </Text>
              </View>
            </Pressable>
          )
        })}
      </View>
      <IconButton
        icon={ChevronRight}
        label="Later"
        isDisabled={!onNext}
        isRepeatable
        onPress={() => onNext?.()}
      />
    </View>
  )
}
