import {
  compareRecordRecency,
  type RecordEntry,
  type RecordReview,
} from "@acrewatt/domain/forms/field-record"
import {
  listRecordsAwaitingReview,
  reviewCommentSchema,
  reviewRecord,
} from "@acrewatt/domain/forms/review-record"
import { StackActions, useNavigation } from "@react-navigation/native"
import { type ReactNode, useState } from "react"
import { SingleFieldForm } from "@/components/single-field-form"
import { Button } from "@/components/ui/button"
import { BottomBar } from "@/components/ui/screen"
import { Sheet } from "@/components/ui/sheet"
import { useAction } from "@/hooks/use-action"
import { useMemberName } from "@/hooks/use-documents"
import { useRecordEntries } from "@/hooks/use-records"
import { useWorkspace } from "@/hooks/use-workspace"
import { formatNumber } from "@/lib/format-number"
import { playSuccessHaptic } from "@/lib/haptics"

/** Opens the unreviewed record that follows `record` in the Field tab, or else the newest one. */
export function NextReviewBar({ record }: { record: RecordEntry }): ReactNode {
  const { projectId } = record
  const navigation = useNavigation()
  const unreviewed = listRecordsAwaitingReview(useRecordEntries(projectId))
  const next = unreviewed.find((entry) => compareRecordRecency(record, entry) < 0) ?? unreviewed[0]
  if (!next) return null

  return (
    <BottomBar>
      <Button
        label={`Review next · ${formatNumber(unreviewed.length)} left`}
        onPress={() =>
          navigation.dispatch(StackActions.replace("Record", { projectId, recordId: next.id }))
        }
        className="flex-1"
      />
    </BottomBar>
  )
}

interface ReviewBarProps {
  record: RecordEntry
  onReviewed: () => void
}

/** A reviewer's two actions on a record. */
export function ReviewBar({ record, onReviewed }: ReviewBarProps): ReactNode {
  const { writer } = useWorkspace()
  const authorName = useMemberName(record.authorId)
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  async function saveReview(outcome: RecordReview["outcome"], comment: string): Promise<void> {
    const input = { recordId: record.id, templateId: record.templateId, outcome, comment }
    await writer.saveTransition(reviewRecord, record.projectId, input)
    playSuccessHaptic()
    onReviewed()
  }

  const accept = useAction(() => saveReview("accepted", ""))

  return (
    <BottomBar>
      <Button
        label="Ask for correction"
        variant="secondary"
        onPress={() => setIsSheetOpen(true)}
        className="shrink grow px-1.5"
      />
      <Button
        label="Mark reviewed"
        isLoading={accept.isPending}
        onPress={accept.run}
        className="shrink grow px-1.5"
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Ask for a correction"
      >
        <SingleFieldForm
          field={{
            label: "What needs correcting?",
            hint: `${authorName} files the correction as a new record. This one stays as it is.`,
            multiline: true,
          }}
          schema={reviewCommentSchema}
          submitLabel="Send request"
          onSubmit={(comment) => saveReview("correction_requested", comment)}
        />
      </Sheet>
    </BottomBar>
  )
}
