import type { CalendarDate } from "@acrewatt/domain/calendar-date"
import { format, parseISO } from "date-fns"
import Calendar from "lucide-react-native/icons/calendar"
import X from "lucide-react-native/icons/x"
import type { ReactNode } from "react"
import { View } from "react-native"
import { FormField, type FormFieldProps } from "@/components/ui/form-field"
import { Icon } from "@/components/ui/icon"
import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"
import { useServices } from "@/hooks/use-services"
import { cn } from "@/lib/cn"

interface DateFieldProps extends FormFieldProps {
  value: CalendarDate | null
  /** Receives null when the user clears the date. */
  onChange: (date: CalendarDate | null) => void
  maxDate?: CalendarDate
  /** A required date is never clearable. */
  isClearable?: boolean
}

export function DateField({
  value,
  onChange,
  maxDate,
  isClearable = true,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const { DateInput } = useServices()
  const { label, error, isRequired } = fieldProps

  return (
    <FormField {...fieldProps}>
      <View>
        <DateInput label={label} value={value} maxDate={maxDate} onChange={onChange}>
          <View
            className={cn(
              "min-h-13 flex-row items-center gap-3 rounded-xl border border-input bg-card py-3 pr-12 pl-4",
              error && "border-danger-text",
            )}
          >
            <Icon as={Calendar} className="text-muted-foreground" />
            <Text className={cn("flex-1", !value && "text-muted-foreground")}>
              {value ? format(parseISO(value), "EEE d MMM yyyy") : "Choose a date"}
            </Text>
          </View>
        </DateInput>
        {value !== null && isClearable && !isRequired && (
          <IconButton
            icon={X}
            label={`Clear ${label}`}
            onPress={() => onChange(null)}
            className="absolute top-0.5 right-0.5"
          />
        )}
      </View>
    </FormField>
  )
}
