import { isAnswered } from "@acrewatt/domain/forms/answers"
import { findPreviousRecord, getRepeatableAnswers } from "@acrewatt/domain/forms/copy-answers"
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
