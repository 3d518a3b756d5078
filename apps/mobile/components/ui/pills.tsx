import truncate from "es-toolkit/compat/truncate"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import { type ReactNode, type Ref, useRef } from "react"
import { type LayoutChangeEvent, Pressable, ScrollView, View } from "react-native"
import { cn } from "@/lib/cn"
import { playSelectionHaptic } from "@/lib/haptics"
import { Icon } from "./icon"
import { Text } from "./text"

/** How much of the row shows after a selected pill that was scrolled into view. */
const SELECTED_PILL_MARGIN = 40
const MAX_FILTER_LABEL_LENGTH = 28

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
  /** True in a scrolling row, where a long label is truncated and does not wrap. */
  isFilter?: boolean
  ref?: Ref<View>
}

/** Looks 40 points high inside a 48-point touch target. */
export function Pill({
  label,
  isSelected,
  onPress,
  role = "radio",
  isFilter = role === "button",
  ref,
}: PillProps): ReactNode {
  function handlePress(): void {
    playSelectionHaptic()
    onPress()
  }

  return (
    <Pressable
      ref={ref}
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
          {isFilter ? truncate(label, { length: MAX_FILTER_LABEL_LENGTH, omission: "…" }) : label}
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

function PillOptions<Value>({
  options,
  value,
  onChange,
  isFilter,
  selectedRef,
}: PillGroupProps<Value> & { isFilter?: boolean; selectedRef?: Ref<View> }): ReactNode {
  return options.map((option) => (
    <Pill
      ref={option.value === value ? selectedRef : undefined}
      key={String(option.value)}
      label={option.label}
      isFilter={isFilter}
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
  const containerRef = useRef<View>(null)
  const scrollRef = useRef<ScrollView>(null)
  const selectedRef = useRef<View>(null)

  /** A screen can open with a filter whose pill is beyond the edge. */
  function revealSelectedPill(event: LayoutChangeEvent): void {
    const visibleWidth = event.nativeEvent.layout.width
    if (!containerRef.current) return
    selectedRef.current?.measureLayout(containerRef.current, (left, _top, width) => {
      const overflow = left + width - visibleWidth
      if (overflow > 0)
        scrollRef.current?.scrollTo({ x: overflow + SELECTED_PILL_MARGIN, animated: false })
    })
  }

  return (
    <View onLayout={revealSelectedPill}>
      <ScrollView
        ref={scrollRef}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
      >
        <View ref={containerRef} className="flex-row items-center gap-2 px-4">
          {leading}
          {leading ? <View className="h-6 w-px bg-border" /> : null}
          <View role="radiogroup" aria-label={props.label} className="flex-row gap-2">
            <PillOptions {...props} isFilter selectedRef={selectedRef} />
          </View>
        </View>
      </ScrollView>
    </View>
  )
}
