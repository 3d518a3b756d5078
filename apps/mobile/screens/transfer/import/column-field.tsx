import type { Column } from "@acrewatt/formats/features/feature-layer"
import { uniq } from "es-toolkit"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import { type ReactNode, useState } from "react"
import { Pressable, View } from "react-native"
import { type SelectOption, SelectSheet } from "@/components/select-sheet"
import { FormField } from "@/components/ui/form-field"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"

const SAMPLE_VALUE_COUNT = 3
const MAX_SAMPLE_LENGTH = 80

interface ColumnFieldProps {
  label: string
  columns: Column[]
  value: string | null
  onChange: (columnName: string | null) => void
  /** What happens without a column. Leave it out where one is required. */
  noneDescription?: string
  error?: string
}

function formatSample({ sampleValues }: Column): string {
  return uniq(sampleValues).slice(0, SAMPLE_VALUE_COUNT).join(" · ").slice(0, MAX_SAMPLE_LENGTH)
}

/** Shows the chosen column with some of its values, and opens a sheet of all columns. */
export function ColumnField({
  label,
  columns,
  value,
  onChange,
  noneDescription,
  error,
}: ColumnFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  const selectedColumn = columns.find((column) => column.name === value)
  const title = selectedColumn?.name ?? (noneDescription ? "None" : "Choose a column")
  const subtitle = selectedColumn ? formatSample(selectedColumn) : noneDescription

  function listOptions(): SelectOption<string | null>[] {
    const options = columns.map((column) => ({
      value: column.name,
      label: column.name,
      description: formatSample(column),
    }))
    return noneDescription
      ? [{ value: null, label: "None", description: noneDescription }, ...options]
      : options
  }

  return (
    <FormField label={label} error={error}>
      <Pressable
        role="button"
        aria-label={`${label}: ${title}`}
        onPress={() => setIsOpen(true)}
        className="min-h-13 flex-row items-center gap-3 rounded-xl border border-input bg-card px-4 py-2.5 active:bg-muted"
      >
        <View className="flex-1">
          <Text numberOfLines={1} className="font-medium">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <Icon as={ChevronDown} className="text-muted-foreground" />
      </Pressable>
      <SelectSheet
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        listOptions={listOptions}
        value={selectedColumn?.name ?? null}
        onChange={onChange}
      />
    </FormField>
  )
}
