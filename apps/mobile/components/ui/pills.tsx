import ChevronDown from "lucide-react-native/icons/chevron-down"
import type { ReactNode } from "react"
import { Pressable, ScrollView, View } from "react-native"
import { cn } from "@/lib/cn"
import { playSelectionHaptic } from "@/lib/haptics"
import { Icon } from "./icon"
import { Text } from "./text"

export interface PillOption<Value> {
  value: Value
  label: string
}

/** Returns one option for each entry of a table such as `PHASE_LABELS`. */
export function toPillOptions<Value extends string>(
  labels: Record<Value, string>,
): PillOption<Value>[] {
  return Object.entries<string>(labels).map(([value, label]) => ({ value: value as Value, label }))
}

interface PillProps {
  label: string
  isSelected: boolean
  onPress: () => void
  /** A `button` opens a sheet of options. */
  role?: "radio" | "checkbox" | "button"
}

/** Looks 40 points high inside a 48-point touch target. */
export function Pill({ label, isSelected, onPress, role = "radio" }: PillProps): ReactNode {
  function handlePress(): void {
    playSelectionHaptic()
    onPress()
  }

  return (
    <Pressable
      role={role}
      aria-checked={role === "button" ? undefined : isSelected}
      aria-label={label}
      onPress={handlePress}
      className="max-w-full py-1 active:opacity-70"
    >
      <View
        className={cn(
          "min-h-10 min-w-12 flex-row items-center justify-center gap-1 rounded-3xl px-4 py-2",
          isSelected ? "bg-foreground" : "bg-muted",
        )}
      >
        <Text className={cn("shrink text-sm font-medium", isSelected && "text-background")}>
          {label}
        </Text>
        {role === "button" && (
          <Icon as={ChevronDown} size={16} className={cn(isSelected && "text-background")} />
        )}
      </View>
    </Pressable>
  )
}

interface PillGroupProps<Value> {
  /** The accessible name of the group. */
  label: string
  options: readonly PillOption<Value>[]
  value: Value | null | undefined
  onChange: (value: Value) => void
}

function PillOptions<Value>({ options, value, onChange }: PillGroupProps<Value>): ReactNode {
  return options.map((option) => (
    <Pill
      key={String(option.value)}
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ))
}

/** One choice in a form. The pills wrap. */
export function ChoicePills<Value>(props: PillGroupProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={props.label} className="flex-row flex-wrap gap-x-2">
      <PillOptions {...props} />
    </View>
  )
}

/** A filter above a list. The pills scroll from edge to edge, so it brings its own gutter. */
export function FilterPills<Value>({
  leading,
  ...props
}: PillGroupProps<Value> & { leading?: ReactNode }): ReactNode {
  return (
    <View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="items-center gap-2 px-4"
      >
        {leading}
        {leading ? <View className="h-6 w-px bg-border" /> : null}
        <View role="radiogroup" aria-label={props.label} className="flex-row gap-2">
          <PillOptions {...props} />
        </View>
      </ScrollView>
    </View>
  )
}
