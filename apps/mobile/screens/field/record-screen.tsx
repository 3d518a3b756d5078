import type { RecordEntry, RecordReview } from "@acrewatt/domain/forms/field-record"
import { getSubmitAction, type TemplateDefinition } from "@acrewatt/domain/forms/template"
import type { Project } from "@acrewatt/domain/projects/project"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { range } from "es-toolkit"
import CircleCheck from "lucide-react-native/icons/circle-check"
import FilePen from "lucide-react-native/icons/file-pen"
import FileText from "lucide-react-native/icons/file-text"
import MessageSquareWarning from "lucide-react-native/icons/message-square-warning"
import Undo2 from "lucide-react-native/icons/undo-2"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { AccuracyChip } from "@/components/form/accuracy-chip"
import { RecordStatusChip } from "@/components/form/record-status-chip"
import { MissingItemScreen } from "@/components/load-states"
import { LocationCard } from "@/components/map/map-card"
import { UploadPanel } from "@/components/media/upload-status"
import { ReadOnlyBanner } from "@/components/status-banners"
import { MenuButton } from "@/components/ui/action-sheet"
import { Avatar } from "@/components/ui/avatar"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { ListRow } from "@/components/ui/list-row"
import { BottomBar, Screen, ScreenScrollView } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { Section } from "@/components/ui/section"
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton"
import { Text } from "@/components/ui/text"
import { useIsTextLarge } from "@/components/ui/use-is-text-large"
import { useAccess, useActor } from "@/hooks/use-access"
import { useMemberName, useProject } from "@/hooks/use-documents"
import { useRecordEntries, useRecordMedia } from "@/hooks/use-records"
import { useTemplate } from "@/hooks/use-templates"
import { formatDate } from "@/lib/format-date"
import { formatCoordinates } from "@/lib/units"
import { formatFilingTime } from "./day-groups"
import { RecordAnswers } from "./record-answers"
import { RecordLinks } from "./record-links"
import { NextReviewBar, ReviewBar } from "./review-bar"

function ReviewBanner({ review }: { review: RecordReview }): ReactNode {
  const reviewerName = useMemberName(review.reviewerId)
  const date = formatDate(review.reviewedAt)
  return review.outcome === "accepted" ? (
    <Banner tone="success" icon={CircleCheck} message={`Reviewed by ${reviewerName} on ${date}`} />
  ) : (
    <Banner
      tone="warning"
      icon={MessageSquareWarning}
      message={`${reviewerName}, ${date}: ${review.comment}`}
    />
  )
}

interface RecordDetailProps {
  project: Project
  record: RecordEntry
  template: TemplateDefinition
  correction: RecordEntry | undefined
}

function RecordDetail({ project, record, template, correction }: RecordDetailProps): ReactNode {
  const { id: recordId, projectId, location, review } = record
  const navigation = useNavigation()
  const isTextLarge = useIsTextLarge()
  const authorName = useMemberName(record.authorId)
  const mediaItems = useRecordMedia(record)
  const isAuthor = useActor().id === record.authorId
  const canSubmit = useAccess(getSubmitAction(template.purpose)).isAllowed
  const canReview = useAccess("reviewRecords").isAllowed
  const canCorrect = isAuthor && canSubmit && !correction
  const [isChangingReview, setIsChangingReview] = useState(false)
  const isReviewing = canReview && (record.status === "submitted" || isChangingReview)
  const needsCorrection = canCorrect && review?.outcome === "correction_requested"

  const correctAction = {
    label: "File a correction",
    icon: FilePen,
    onPress: () => navigation.navigate("FormFill", { projectId, correctsRecordId: recordId }),
  }
  const changeReviewAction = {
    label: "Change the review",
    icon: Undo2,
    onPress: () => setIsChangingReview(true),
  }
  const reportAction = {
    label: "PDF report",
    icon: FileText,
    onPress: () => navigation.navigate("Report", { projectId, kind: "record", recordId }),
  }

  function showOnMap(): void {
    navigation.navigate("ProjectHome", {
      projectId,
      screen: "Map",
      params: { kind: "record", id: recordId },
    })
  }

  return (
    <Screen>
      <ScreenHeader
        title={template.name}
        subtitle={project.name}
        trailing={
          <MenuButton
            title={template.name}
            actions={[
              reportAction,
              canCorrect && correctAction,
              canReview && review && !correction && changeReviewAction,
            ]}
          />
        }
      />
      <ReadOnlyBanner className="mx-4 mb-2" />
      <ScreenScrollView>
        <View className="gap-3">
          <View className="flex-row flex-wrap items-center gap-2">
            <ListRow
              title={authorName}
              subtitle={`${formatDate(record.recordDate)} · ${formatFilingTime(record, project.timeZone)}`}
              leading={<Avatar name={authorName} />}
              className={isTextLarge ? "w-full p-0" : "min-w-44 flex-1 p-0"}
            />
            <View className="items-end gap-1">
              <RecordStatusChip entry={record} />
            </View>
          </View>
          {review && <ReviewBanner review={review} />}
          <RecordLinks record={record} correction={correction} timeZone={project.timeZone} />
          <UploadPanel mediaItems={mediaItems} />
        </View>
        <Section title="Answers">
          <RecordAnswers fields={template.fields} values={record.values} mediaItems={mediaItems} />
        </Section>
        {location && (
          <Section title="Location" trailing={<AccuracyChip location={location} />}>
            <LocationCard label="Show on the map" point={location} onPress={showOnMap} />
            <Text selectable variant="secondary" className="tabular-nums">
              {formatCoordinates(location)}
            </Text>
          </Section>
        )}
        <Text variant="caption">
          {`Version ${template.version} of this form. A submitted record is locked: an admin reviews it, and its author can file a correction.`}
        </Text>
      </ScreenScrollView>
      {isReviewing && <ReviewBar record={record} onReviewed={() => setIsChangingReview(false)} />}
      {!isReviewing && !needsCorrection && canReview && review && <NextReviewBar record={record} />}
      {!isReviewing && needsCorrection && (
        <BottomBar>
          <Button {...correctAction} className="flex-1" />
        </BottomBar>
      )}
    </Screen>
  )
}

function RecordSkeleton(): ReactNode {
  return (
    <SkeletonGroup className="gap-6 px-4 pt-2">
      <View className="flex-row items-center gap-3">
        <Skeleton className="size-11 rounded-full" />
        <Skeleton className="h-4 w-2/5" />
      </View>
      <Skeleton className="h-17" />
      {range(5).map((index) => (
        <View key={index} className="flex-row justify-between">
          <Skeleton className="h-5 w-2/5" />
          <Skeleton className="h-5 w-1/5" />
        </View>
      ))}
      <Skeleton className="h-36" />
    </SkeletonGroup>
  )
}

export function RecordScreen({
  route,
}: StaticScreenProps<{ projectId: string; recordId: string }>): ReactNode {
  const { projectId, recordId } = route.params
  const project = useProject(projectId)
  const records = useRecordEntries(projectId).filter((entry) => entry.status !== "draft")
  const record = records.find(({ id }) => id === recordId)
  const correction = records.find(({ correctsRecordId }) => correctsRecordId === recordId)
  const template = useTemplate(record)

  if (!project || !record || !template)
    return <MissingItemScreen scopeId={projectId} noun="record" skeleton={<RecordSkeleton />} />
  return (
    <RecordDetail
      key={recordId}
      project={project}
      record={record}
      template={template}
      correction={correction}
    />
  )
}
