import { clamp, round } from "es-toolkit"
import Minus from "lucide-react-native/icons/minus"
import Plus from "lucide-react-native/icons/plus"
import { type ReactNode, useState } from "react"
import { TextInput, useWindowDimensions, View } from "react-native"
import { FieldError } from "@/components/ui/form-field"
import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"
import { useIsTextLarge } from "@/components/ui/use-is-text-large"
import { cn } from "@/lib/cn"
import { formatNumber } from "@/lib/format-number"
import { playSelectionHaptic } from "@/lib/haptics"
import { isAmbiguousNumber, parseNumber, toNumberText } from "@/lib/parse-number"

/** The window width, divided by the font scale, below which a label wraps beside the stepper. */
const SINGLE_ROW_MIN_WIDTH = 350

interface StepperRowProps {
  label: string
  /** Names the field for screen readers, where `label` relies on a heading. */
  accessibilityLabel?: string
  description?: string
  leading?: ReactNode
  unit?: string
  value: number
  min: number
  max: number
  step: number
  onChange: (value: number) => void
}

/** A number that is typed or stepped. Each valid value is reported at once. */
export function StepperRow({
  label,
  accessibilityLabel = label,
  description,
  leading,
  unit,
  value,
  min,
  max,
  step,
  onChange,
}: StepperRowProps): ReactNode {
  const [entry, setEntry] = useState<{ text: string; initialValue: number } | null>(null)
  const { width, fontScale } = useWindowDimensions()
  const isStacked = width / fontScale < SINGLE_ROW_MIN_WIDTH
  const isTextLarge = useIsTextLarge()
  const maxFontScale = isTextLarge ? 2 : 1.1

  function parseEntry(text: string): number | null {
    const number = parseNumber(text)
    return number !== null && number >= min && number <= max ? number : null
  }

  function handleChangeText(text: string): void {
    const initialValue = entry?.initialValue ?? value
    setEntry({ text, initialValue })
    onChange(parseEntry(text) ?? initialValue)
  }

  function addStep(signedStep: number): void {
    playSelectionHaptic()
    setEntry(null)
    onChange(clamp(round(value + signedStep, 2), min, max))
  }

  return (
    <View className="gap-1 py-1.5">
      <View className={isStacked ? "gap-1" : "flex-row items-center gap-2"}>
        <View className={cn("flex-row items-center gap-2.5", !isStacked && "flex-1")}>
          {leading}
          <View className="flex-1">
            <Text className="font-medium">{label}</Text>
            {description ? (
              <Text variant="secondary" className="tabular-nums">
                {description}
              </Text>
            ) : null}
          </View>
        </View>
        <View className="flex-row items-center rounded-xl bg-muted">
          <IconButton
            icon={Minus}
            label={`Decrease ${accessibilityLabel}`}
            isDisabled={value <= min}
            isRepeatable
            onPress={() => addStep(-step)}
            className="mr-auto active:bg-border"
          />
          <TextInput
            aria-label={accessibilityLabel}
            value={entry?.text ?? toNumberText(value)}
            onChangeText={handleChangeText}
            onBlur={() => setEntry(null)}
            keyboardType="decimal-pad"
            selectTextOnFocus
            maxLength={7}
            maxFontSizeMultiplier={maxFontScale}
            className={cn(
              "h-12 w-12 rounded-md p-0 text-[16px] font-semibold text-foreground tabular-nums",
              unit ? "text-right" : "text-center",
              isTextLarge && "w-24",
            )}
          />
          {unit ? (
            <Text variant="secondary" maxFontSizeMultiplier={maxFontScale} className="min-w-8 pl-1">
              {unit}
            </Text>
          ) : null}
          <IconButton
            icon={Plus}
            label={`Increase ${accessibilityLabel}`}
            isDisabled={value >= max}
            isRepeatable
            onPress={() => addStep(step)}
            className="ml-auto active:bg-border"
          />
        </View>
      </View>
      {entry && parseEntry(entry.text) === null && (
        <FieldError
          message={`Enter a number from ${formatNumber(min, 1)} to ${formatNumber(max, 1)}.`}
        />
      )}
      {entry && isAmbiguousNumber(entry.text) && (
        <Text
          variant="secondary"
          className="text-right"
        >{`Read as ${toNumberText(parseNumber(entry.text))}`}</Text>
      )}
    </View>
  )
}
