import { type ReactNode, useState } from "react"
import { SearchField } from "@/components/ui/search-field"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import { CheckRow } from "@/components/ui/toggle-rows"
import { formatNumber } from "@/lib/format-number"
import { createSearchMatcher, normalizeSearchText } from "@/lib/search"

const MIN_SEARCH_OPTION_COUNT = 12
const MAX_VISIBLE_OPTION_COUNT = 60

export interface SelectOption<Value> {
  value: Value
  label: string
  description?: string
}

export interface OptionListProps<Value> {
  /** Called only while the sheet is open, since a long list has one of these for each row. */
  listOptions: () => SelectOption<Value>[]
  value: Value | undefined
  onChange: (value: Value) => void
  /** Shown when `listOptions` returns no options. */
  emptyMessage?: string
}

function OptionList<Value>({
  listOptions,
  value,
  onChange,
  emptyMessage = "There is nothing to choose from.",
}: OptionListProps<Value>): ReactNode {
  const [query, setQuery] = useState("")
  const options = listOptions()
  const matchesQuery = createSearchMatcher(query)
  const matches = options.filter(({ label, description = "" }) =>
    matchesQuery(normalizeSearchText(`${label} ${description}`)),
  )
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
      {matches.length === 0 && (
        <Text variant="secondary" className="px-4 py-3">
          {options.length === 0 ? emptyMessage : "Nothing matches your search."}
        </Text>
      )}
      {hiddenCount > 0 && (
        <Text variant="secondary" className="px-4 py-3">
          {`Search to find the other ${formatNumber(hiddenCount)}.`}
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
