import type { Issue } from "@acrewatt/domain/issues/issue"
import { canCloseIssue, CLOSE_ACCESS_MESSAGE } from "@acrewatt/domain/issues/set-issue-status"
import type { Project } from "@acrewatt/domain/projects/project"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { MissingItemScreen } from "@/components/load-states"
import { LocationCard } from "@/components/map/map-card"
import { StatusBanners } from "@/components/status-banners"
import { Banner } from "@/components/ui/banner"
import { Screen, ScreenScrollView } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { Section } from "@/components/ui/section"
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton"
import { Text } from "@/components/ui/text"
import { IssueChips } from "@/components/work/issue-row"
import { useAccess, useActor } from "@/hooks/use-access"
import { useDocument, useProject } from "@/hooks/use-documents"
import { useToday } from "@/hooks/use-today"
import { CommentField } from "./comment-field"
import { IssueActivity } from "./issue-activity"
import { IssueMenu } from "./issue-menu"
import { IssuePanel } from "./issue-panel"
import { IssuePhotos } from "./issue-photos"
import { IssueStatusBar } from "./issue-status-bar"

function IssueDetail({ project, issue }: { project: Project; issue: Issue }): ReactNode {
  const navigation = useNavigation()
  const today = useToday(project.timeZone)
  const canEdit = useAccess("editIssues").isAllowed
  const canClose = canCloseIssue(useActor(), issue)
  // Hides `IssueStatusBar`, whose buttons above the keyboard could be mistaken for "Post comment".
  const [hasCommentDraft, setHasCommentDraft] = useState(false)

  function openMap(): void {
    navigation.navigate("ProjectHome", {
      projectId: project.id,
      screen: "Map",
      params: { kind: "issue", id: issue.id },
    })
  }

  return (
    <Screen>
      <ScreenHeader title="Issue" subtitle={project.name} trailing={<IssueMenu issue={issue} />} />
      <StatusBanners className="mx-4 mb-2" />
      <ScreenScrollView>
        <View className="gap-2">
          <Text role="heading" variant="title">
            {issue.title}
          </Text>
          <IssueChips issue={issue} today={today} />
          {issue.description ? (
            <Text selectable className="pt-2">
              {issue.description}
            </Text>
          ) : null}
        </View>
        {issue.status === "ready_for_review" && canEdit && !canClose && (
          <Banner tone="info" message={`Waiting for sign-off. ${CLOSE_ACCESS_MESSAGE}`} />
        )}
        <IssuePanel issue={issue} today={today} />
        <IssuePhotos project={project} issue={issue} />
        {issue.location && (
          <Section title="Location">
            <LocationCard
              label="Show on the map"
              point={issue.location}
              onPress={openMap}
              className="h-36"
            />
          </Section>
        )}
        <Section title="Activity">
          <IssueActivity issue={issue} />
          {canEdit && <CommentField issue={issue} onDraftChange={setHasCommentDraft} />}
        </Section>
      </ScreenScrollView>
      {canEdit && !hasCommentDraft && <IssueStatusBar issue={issue} />}
    </Screen>
  )
}

function IssueSkeleton(): ReactNode {
  return (
    <SkeletonGroup className="px-4 pt-2">
      <Skeleton className="h-7 w-4/5" />
      <Skeleton className="h-6 w-1/2" />
      <Skeleton className="h-4" />
      <Skeleton className="h-4 w-2/3" />
      <Skeleton className="h-28" />
      <Skeleton className="h-36" />
    </SkeletonGroup>
  )
}

export function IssueScreen({
  route,
}: StaticScreenProps<{ projectId: string; issueId: string }>): ReactNode {
  const { projectId, issueId } = route.params
  const project = useProject(projectId)
  const issue = useDocument(projectId, "issues", issueId)

  if (!project || !issue)
    return <MissingItemScreen scopeId={projectId} noun="issue" skeleton={<IssueSkeleton />} />
  return <IssueDetail key={issueId} project={project} issue={issue} />
}
