import { addCalendarDays } from "@acrewatt/domain/calendar-date"
import type { ReactNode } from "react"
import { DateField } from "@/components/form/date-field"
import { FormField } from "@/components/ui/form-field"
import { ChoicePills } from "@/components/ui/pills"
import { useDocument } from "@/hooks/use-documents"
import { useToday } from "@/hooks/use-today"
import type { DraftForm } from "./use-draft-form"

interface RecordDateFieldProps {
  form: DraftForm
  timeZone: string
}

/** Sets the day that a record counts for. A correction cannot be dated after its original. */
export function RecordDateField({ form, timeZone }: RecordDateFieldProps): ReactNode {
  const { projectId, recordDate, correctsRecordId } = form.draft
  const original = useDocument(projectId, "records", correctsRecordId)
  const today = useToday(timeZone)
  const yesterday = addCalendarDays(today, -1)

  if (original || recordDate < yesterday || recordDate > today) {
    return (
      <DateField
        label="Date"
        value={recordDate}
        maxDate={original?.recordDate ?? today}
        isClearable={false}
        onChange={(date) => form.setValue("recordDate", date ?? recordDate)}
      />
    )
  }
  return (
    <FormField label="Date">
      <ChoicePills
        label="Date"
        options={[
          { label: "Today", value: today },
          { label: "Yesterday", value: yesterday },
          { label: "Earlier", value: addCalendarDays(today, -2) },
        ]}
        value={recordDate}
        onChange={(date) => form.setValue("recordDate", date)}
      />
    </FormField>
  )
}
