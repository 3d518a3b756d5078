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
import { joiResolver } from "@hookform/resolvers/joi"
import { StackActions, useNavigation } from "@react-navigation/native"
import Joi from "joi"
import { type ReactNode, useState } from "react"
import { useForm } from "react-hook-form"
import { Button } from "@/components/ui/button"
import { ControlledTextField } from "@/components/ui/controlled-fields"
import { BottomBar } from "@/components/ui/screen"
import { Sheet } from "@/components/ui/sheet"
import { useAction } from "@/hooks/use-action"
import { useMemberName } from "@/hooks/use-documents"
import { useRecordEntries } from "@/hooks/use-records"
import { useWorkspace } from "@/hooks/use-workspace"
import { formatNumber } from "@/lib/format-number"
import { playSuccessHaptic } from "@/lib/haptics"

const correctionSchema = Joi.object({ comment: reviewCommentSchema })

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
  const { control, handleSubmit, reset } = useForm({
    defaultValues: { comment: "" },
    resolver: joiResolver(correctionSchema),
  })

  async function saveReview(outcome: RecordReview["outcome"], comment: string): Promise<void> {
    const input = { recordId: record.id, templateId: record.templateId, outcome, comment }
    await writer.saveTransition(reviewRecord, record.projectId, input)
    playSuccessHaptic()
    onReviewed()
  }

  function closeSheet(): void {
    setIsSheetOpen(false)
    reset()
  }

  const accept = useAction(() => saveReview("accepted", ""))
  const requestCorrection = useAction(() =>
    handleSubmit(({ comment }) => saveReview("correction_requested", comment))(),
  )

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
        onClose={closeSheet}
        title="Ask for a correction"
        footer={
          <Button
            label="Send request"
            isLoading={requestCorrection.isPending}
            onPress={requestCorrection.run}
            className="flex-1"
          />
        }
      >
        <ControlledTextField
          control={control}
          name="comment"
          label="What needs correcting?"
          hint={`${authorName} files the correction as a new record. This one stays as it is.`}
          multiline
        />
      </Sheet>
    </BottomBar>
  )
}
