import ChevronDown from "lucide-react-native/icons/chevron-down"
import { type ReactNode, useState } from "react"
import { Pressable } from "react-native"
import { Icon } from "@/components/ui/icon"
import { SearchField } from "@/components/ui/search-field"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import { CheckRow } from "@/components/ui/toggle-rows"
import { cn } from "@/lib/cn"
import { formatNumber } from "@/lib/format-number"
import { createSearchMatcher, normalizeSearchText } from "@/lib/search"

const MIN_SEARCH_OPTION_COUNT = 12
const MAX_VISIBLE_OPTION_COUNT = 60

export interface SelectOption<Value> {
  value: Value
  label: string
  description?: string
}

interface OptionListProps<Value> {
  /** Called only while the sheet is open, since a long list has one of these for each row. */
  listOptions: () => SelectOption<Value>[]
  value: Value | undefined
  onChange: (value: Value) => void
}

function OptionList<Value>({ listOptions, value, onChange }: OptionListProps<Value>): ReactNode {
  const [query, setQuery] = useState("")
  const options = listOptions()
  const matchesQuery = createSearchMatcher(query)
  const matches = options.filter(({ label }) => matchesQuery(normalizeSearchText(label)))
  const hiddenCount = matches.length - MAX_VISIBLE_OPTION_COUNT

  return (
    <>
      {options.length >= MIN_SEARCH_OPTION_COUNT && (
        <SearchField label="Search" value={query} onChangeText={setQuery} className="mx-4 mb-2" />
      )}
      {matches.slice(0, MAX_VISIBLE_OPTION_COUNT).map((option) => (
        <CheckRow
          key={String(option.value)}
          role="radio"
          title={option.label}
          subtitle={option.description}
          isChecked={option.value === value}
          onChange={() => onChange(option.value)}
        />
      ))}
      {(matches.length === 0 || hiddenCount > 0) && (
        <Text variant="secondary" className="px-4 py-3">
          {hiddenCount > 0
            ? `Search to find the other ${formatNumber(hiddenCount)}.`
            : "Nothing matches your search."}
        </Text>
      )}
    </>
  )
}

interface SelectSheetProps<Value> extends OptionListProps<Value> {
  title: string
  isOpen: boolean
  onClose: () => void
}

export function SelectSheet<Value>({
  title,
  isOpen,
  onClose,
  onChange,
  ...listProps
}: SelectSheetProps<Value>): ReactNode {
  function selectValue(value: Value): void {
    onClose()
    onChange(value)
  }

  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose} className="gap-0 px-0">
      <OptionList {...listProps} onChange={selectValue} />
    </Sheet>
  )
}

interface SelectFieldProps<Value> extends OptionListProps<Value> {
  /** The accessible name, and the title of the sheet. */
  label: string
  valueLabel: string
  className?: string
}

/** Shows one choice, and opens a sheet of all of them. */
export function SelectField<Value>({
  label,
  valueLabel,
  className,
  ...listProps
}: SelectFieldProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  const hasValue = listProps.value !== null && listProps.value !== undefined
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}: ${valueLabel}`}
        onPress={() => setIsOpen(true)}
        className={cn(
          "min-h-12 flex-row items-center gap-2 rounded-xl border border-input bg-card px-3.5 active:bg-muted",
          className,
        )}
      >
        <Text numberOfLines={1} className={cn("flex-1", !hasValue && "text-muted-foreground")}>
          {valueLabel}
        </Text>
        <Icon as={ChevronDown} size={18} className="text-muted-foreground" />
      </Pressable>
      <SelectSheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)} {...listProps} />
    </>
  )
}
