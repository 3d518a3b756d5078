import type { LucideIcon } from "lucide-react-native"
import { type ReactNode, useState } from "react"
import { FormField, type FormFieldProps } from "@/components/ui/form-field"
import { IconTile } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { SearchField } from "@/components/ui/search-field"
import { Panel } from "@/components/ui/section"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import { CheckRow } from "@/components/ui/toggle-rows"
import { formatCount } from "@/lib/format-number"
import { createSearchMatcher, normalizeSearchText } from "@/lib/search"

const MAX_VISIBLE_OPTION_COUNT = 30

interface LinkOption {
  id: string
  title: string
  subtitle: string
}

interface OptionListProps {
  noun: "parcel" | "asset"
  options: LinkOption[]
  value: string | null
  onChange: (id: string) => void
}

function OptionList({ noun, options, value, onChange }: OptionListProps): ReactNode {
  const [query, setQuery] = useState("")
  const matchesQuery = createSearchMatcher(query)
  const matches = options.filter(({ title, subtitle }) =>
    matchesQuery(normalizeSearchText(`${title} ${subtitle}`)),
  )
  const hiddenCount = matches.length - MAX_VISIBLE_OPTION_COUNT

  return (
    <>
      <SearchField
        label={`Search ${noun}s`}
        value={query}
        onChangeText={setQuery}
        className="mx-4 mb-2"
      />
      {matches.slice(0, MAX_VISIBLE_OPTION_COUNT).map(({ id, title, subtitle }) => (
        <CheckRow
          key={id}
          role="radio"
          title={title}
          subtitle={subtitle}
          isChecked={id === value}
          onChange={() => onChange(id)}
        />
      ))}
      {matches.length === 0 && (
        <Text variant="secondary" className="p-4">
          {options.length === 0
            ? `This project has no ${noun}s on this phone yet. You can save the form as a draft.`
            : `No ${noun} matches this search.`}
        </Text>
      )}
      {hiddenCount > 0 && (
        <Text variant="secondary" className="p-4">
          {`Search to find ${formatCount(hiddenCount, `more ${noun}`)}.`}
        </Text>
      )}
    </>
  )
}

/** Chooses the parcel or asset that a record is about. */
export function LinkField({
  noun,
  options,
  value,
  onChange,
  icon,
  ...fieldProps
}: OptionListProps & FormFieldProps & { icon: LucideIcon }): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  const selected = options.find(({ id }) => id === value)

  function selectOption(id: string): void {
    setIsOpen(false)
    onChange(id)
  }

  return (
    <FormField {...fieldProps}>
      <Panel className={fieldProps.error && "border-danger-text"}>
        <ListRow
          title={selected?.title ?? `Choose the ${noun}`}
          subtitle={selected?.subtitle}
          leading={<IconTile icon={icon} />}
          onPress={() => setIsOpen(true)}
          className="px-3"
        />
      </Panel>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={`Choose the ${noun}`}
        className="gap-0 px-0"
      >
        <OptionList noun={noun} options={options} value={value} onChange={selectOption} />
      </Sheet>
    </FormField>
  )
}
