import { shiftDate } from "@acrewatt/domain/calendar-date"
import { type FieldRecord, getMaxCorrectionDate } from "@acrewatt/domain/forms/field-record"
import type { ReactNode } from "react"
import { DateField } from "@/components/form/date-field"
import { FormField } from "@/components/ui/form-field"
import { ChoicePills } from "@/components/ui/pills"
import { useDocuments } from "@/hooks/use-documents"
import { useToday } from "@/hooks/use-today"
import type { DraftForm } from "./use-draft-form"

interface RecordDateFieldProps {
  form: DraftForm
  timeZone: string
}

/** Follows `correctsRecordId` from `recordId` to the first record. */
function findOriginal(
  records: readonly FieldRecord[],
  recordId: string | null,
): FieldRecord | undefined {
  const record = recordId === null ? undefined : records.find(({ id }) => id === recordId)
  return record && (findOriginal(records, record.correctsRecordId) ?? record)
}

/** Sets the day that a record counts for. */
export function RecordDateField({ form, timeZone }: RecordDateFieldProps): ReactNode {
  const { projectId, recordDate, correctsRecordId } = form.draft
  const original = findOriginal(useDocuments(projectId, "records"), correctsRecordId)
  const today = useToday(timeZone)
  const yesterday = shiftDate(today, -1)

  if (original || recordDate < yesterday || recordDate > today) {
    return (
      <DateField
        label="Date"
        value={recordDate}
        maxDate={original ? getMaxCorrectionDate(original, timeZone) : today}
        isClearable={false}
        onChange={(date) => form.setValue("recordDate", date ?? recordDate)}
      />
    )
  }
  return (
    <FormField label="Date" className="gap-1">
      <ChoicePills
        label="Date"
        options={[
          { label: "Today", value: today },
          { label: "Yesterday", value: yesterday },
          { label: "Earlier", value: shiftDate(today, -2) },
        ]}
        value={recordDate}
        onChange={(date) => form.setValue("recordDate", date)}
      />
    </FormField>
  )
}
