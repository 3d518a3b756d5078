import ChevronDown from "lucide-react-native/icons/chevron-down"
import { type ReactNode, useState } from "react"
import { Pressable } from "react-native"
import { type OptionListProps, SelectSheet } from "@/components/select-sheet"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { cn } from "@/lib/cn"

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
          "min-h-12 flex-row items-center gap-2 rounded-xl border border-input bg-card px-3.5 py-1.5 active:bg-muted",
          className,
        )}
      >
        <Text numberOfLines={2} className={cn("flex-1", !hasValue && "text-muted-foreground")}>
          {valueLabel}
        </Text>
        <Icon as={ChevronDown} size={18} className="text-muted-foreground" />
      </Pressable>
      <SelectSheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)} {...listProps} />
    </>
  )
}
