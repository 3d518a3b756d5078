import { isAnswered } from "@acrewatt/domain/forms/answers"
import { findPreviousRecord, getRepeatableAnswers } from "@acrewatt/domain/forms/copy-answers"
import { ASSET_HEALTH_LABELS } from "@acrewatt/domain/operation/asset"
import { getAssetHealth } from "@acrewatt/domain/operation/asset-health"
import Copy from "lucide-react-native/icons/copy"
import MessageSquareWarning from "lucide-react-native/icons/message-square-warning"
import { type ReactNode, useMemo, useState } from "react"
import { Banner } from "@/components/ui/banner"
import { useDocument, useDocuments, useMemberName } from "@/hooks/use-documents"
import { formatDate } from "@/lib/format-date"
import type { DraftForm } from "./use-draft-form"

/** Offers the answers of the user's previous record of this template. It never replaces an answer. */
export function PreviousReportBanner({ form }: { form: DraftForm }): ReactNode {
  const { projectId, authorId, parcelId, assetId, recordDate, answers } = form.draft
  const records = useDocuments(projectId, "records")
  const [copiedDate, setCopiedDate] = useState<string | null>(null)
  const previous = useMemo(
    () => findPreviousRecord(records, form.template, { authorId, parcelId, assetId, recordDate }),
    [records, form.template, authorId, parcelId, assetId, recordDate],
  )
  if (copiedDate)
    return (
      <Banner tone="info" icon={Copy} message={`Copied from ${copiedDate}. Check each answer.`} />
    )
  if (!previous) return null

  const date = formatDate(previous.recordDate)
  const copyAnswers = (): void => {
    const previousAnswers = getRepeatableAnswers(form.template, previous.values)
    for (const [key, value] of Object.entries(previousAnswers)) {
      if (!isAnswered(answers[key])) form.setValue(`answers.${key}`, value)
    }
    setCopiedDate(date)
  }

  return (
    <Banner icon={Copy} message={`Start from my previous report (${date})`} onPress={copyAnswers} />
  )
}

/** Says so if another inspection, not this one, will set the asset's health. */
export function NewerInspectionBanner({
  form,
  timeZone,
}: {
  form: DraftForm
  timeZone: string
}): ReactNode {
  const { id, projectId, assetId, createdAt, recordDate, correctsRecordId } = form.draft
  const records = useDocuments(projectId, "records")
  const result = useMemo(() => {
    // The order of inspections does not depend on `condition`, which may not be answered yet.
    const values = { condition: ASSET_HEALTH_LABELS.ok }
    const inspection = { id, assetId, createdAt, recordDate, correctsRecordId, values }
    return assetId ? getAssetHealth(assetId, [...records, inspection], timeZone) : null
  }, [records, id, assetId, createdAt, recordDate, correctsRecordId, timeZone])
  const newer = useDocument(projectId, "records", result?.healthSource?.recordId)
  if (!result || !newer || newer.id === id) return null

  const reason =
    newer.recordDate === recordDate
      ? "another inspection of that day counts as the later one"
      : `the inspection on ${formatDate(newer.recordDate)} is newer`
  return (
    <Banner
      tone="info"
      message={`This goes into the history only. The asset's health will be ${ASSET_HEALTH_LABELS[result.health]}, because ${reason}.`}
    />
  )
}

export function CorrectionBanner({ form }: { form: DraftForm }): ReactNode {
  const { projectId, correctsRecordId } = form.draft
  const review = useDocument(projectId, "records", correctsRecordId)?.review
  const reviewerName = useMemberName(review?.reviewerId ?? form.draft.authorId)

  return review?.outcome === "correction_requested" ? (
    <Banner
      tone="warning"
      icon={MessageSquareWarning}
      message={`${reviewerName}: ${review.comment}`}
    />
  ) : (
    <Banner message="This is a correction. The original record stays as it was submitted." />
  )
}
