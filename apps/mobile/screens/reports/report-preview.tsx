import type { Project } from "@acrewatt/domain/projects/project"
import FileX from "lucide-react-native/icons/file-x"
import ImageOff from "lucide-react-native/icons/image-off"
import Share from "lucide-react-native/icons/share"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { PagedPdfView } from "@/components/media/paged-pdf-view"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { BottomBar } from "@/components/ui/screen"
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton"
import { useAction } from "@/hooks/use-action"
import { useServices } from "@/hooks/use-services"
import { formatCount } from "@/lib/format-number"
import type { ReportRequest } from "./build-report"
import { useReportFile } from "./use-report-file"

export function ReportSkeleton(): ReactNode {
  return (
    <SkeletonGroup className="p-4">
      <Skeleton className="h-8 w-1/2" />
      <Skeleton className="h-4 w-3/4" />
      <View className="flex-row gap-3">
        <Skeleton className="h-16 flex-1" />
        <Skeleton className="h-16 flex-1" />
        <Skeleton className="h-16 flex-1" />
      </View>
      <Skeleton className="h-44" />
      <Skeleton className="h-4" />
      <Skeleton className="h-4 w-2/3" />
    </SkeletonGroup>
  )
}

interface ReportPreviewProps {
  project: Project
  request: ReportRequest
  onRetry: () => void
}

/** Shows and shares one rendering of the report. Change its `key` to render the report again. */
export function ReportPreview({ project, request, onRetry }: ReportPreviewProps): ReactNode {
  const { Preview, shareDocument, shareLabel } = useServices().printing
  const { file, errorMessage } = useReportFile(project, request)
  const [isUnreadable, setIsUnreadable] = useState(false)
  const share = useAction(shareDocument)

  if (errorMessage || isUnreadable) {
    return (
      <EmptyState
        icon={FileX}
        title="The report could not be made"
        message={
          errorMessage ?? "The PDF cannot be opened. Check that this phone has free storage."
        }
        action={{ label: "Try again", variant: "secondary", onPress: onRetry }}
      />
    )
  }
  if (!file) return <ReportSkeleton />

  return (
    <>
      {file.missingPhotoCount > 0 && (
        <Banner
          tone="warning"
          icon={ImageOff}
          message={`${formatCount(file.missingPhotoCount, "photo is", "photos are")} not on this phone yet. Tap to try again.`}
          onPress={onRetry}
          className="mx-4 mt-1"
        />
      )}
      <View className="mt-2 flex-1 border-t border-border bg-muted px-3 pt-3">
        <PagedPdfView PdfView={Preview} uri={file.uri} onError={() => setIsUnreadable(true)} />
      </View>
      <BottomBar>
        <Button
          label={shareLabel}
          icon={Share}
          isLoading={share.isPending}
          onPress={() => share.run(file.uri, file.baseName)}
          className="flex-1"
        />
      </BottomBar>
    </>
  )
}
