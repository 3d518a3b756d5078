import type { LucideIcon } from "lucide-react-native"
import { type ReactNode, useState } from "react"
import { type SelectOption, SelectSheet } from "@/components/select-sheet"
import { FormField, type FormFieldProps } from "@/components/ui/form-field"
import { IconTile } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { Panel } from "@/components/ui/section"

interface LinkFieldProps extends FormFieldProps {
  noun: "parcel" | "asset"
  icon: LucideIcon
  options: SelectOption<string>[]
  value: string | null
  onChange: (id: string) => void
}

/** Chooses the parcel or asset that a record is about. */
export function LinkField({
  noun,
  icon,
  options,
  value,
  onChange,
  ...fieldProps
}: LinkFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  const selectedOption = options.find((option) => option.value === value)

  return (
    <FormField {...fieldProps}>
      <Panel className={fieldProps.error && "border-danger-text"}>
        <ListRow
          title={selectedOption?.label ?? `Choose the ${noun}`}
          subtitle={selectedOption?.description}
          leading={<IconTile icon={icon} />}
          onPress={() => setIsOpen(true)}
          className="px-3"
        />
      </Panel>
      <SelectSheet
        title={`Choose the ${noun}`}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        listOptions={() => options}
        value={selectedOption?.value}
        onChange={onChange}
        emptyMessage={`This project has no ${noun}s on this phone yet. You can save the form as a draft.`}
      />
    </FormField>
  )
}
