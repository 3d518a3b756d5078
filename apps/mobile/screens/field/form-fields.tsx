import { listVisibleFields } from "@acrewatt/domain/forms/answers"
import type { ReactNode, RefCallback } from "react"
import { View } from "react-native"
import { AnswerInput } from "@/components/form/answer-input"
import type { FormHost } from "@/components/form/inputs/input-props"
import type { DraftPath } from "./draft-errors"
import { CorrectionBanner, NewerInspectionBanner, PreviousReportBanner } from "./form-banners"
import type { LocationPath } from "./form-pin-picker"
import { RecordDateField } from "./record-date-field"
import { RecordLocationField } from "./record-location-field"
import { AssetField, ParcelField } from "./subject-fields"
import type { DraftFiles } from "./use-draft-files"
import type { DraftForm } from "./use-draft-form"

interface FormFieldsProps {
  form: DraftForm
  files: DraftFiles
  timeZone: string
  registerField: (path: DraftPath) => RefCallback<View>
  onOpenPinPicker: (path: LocationPath) => void
}

export function FormFields({
  form,
  files,
  timeZone,
  registerField,
  onOpenPinPicker,
}: FormFieldsProps): ReactNode {
  const { answers, correctsRecordId, unitSystem } = form.draft
  const { purpose, fields } = form.template
  const host: FormHost = { ...files, openPinPicker: ({ key }) => onOpenPinPicker(`answers.${key}`) }

  return (
    <>
      {correctsRecordId ? (
        <CorrectionBanner form={form} />
      ) : (
        purpose !== "issue" && <PreviousReportBanner form={form} />
      )}
      {purpose === "lease" && (
        <View ref={registerField("parcelId")} collapsable={false}>
          <ParcelField form={form} />
        </View>
      )}
      {purpose === "inspection" && (
        <View ref={registerField("assetId")} collapsable={false}>
          <AssetField form={form} />
        </View>
      )}
      {/* An issue has only a `createdAt`, so its form cannot be backdated. */}
      {purpose !== "issue" && <RecordDateField form={form} timeZone={timeZone} />}
      {purpose === "inspection" && <NewerInspectionBanner form={form} timeZone={timeZone} />}
      <View ref={registerField("location")} collapsable={false}>
        <RecordLocationField form={form} onOpenPinPicker={() => onOpenPinPicker("location")} />
      </View>
      {listVisibleFields(fields, answers).map((field) => (
        <View key={field.key} ref={registerField(`answers.${field.key}`)} collapsable={false}>
          <AnswerInput
            field={field}
            value={answers[field.key]}
            unitSystem={unitSystem}
            error={files.fileErrors[field.key] || form.getError(`answers.${field.key}`)}
            onChange={(value) => form.setValue(`answers.${field.key}`, value)}
            host={host}
          />
        </View>
      ))}
    </>
  )
}
