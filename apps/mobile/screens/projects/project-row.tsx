import { PHASE_LABELS, type Project } from "@acrewatt/domain/projects/project"
import { useNavigation } from "@react-navigation/native"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactNode } from "react"
import { Pressable, View } from "react-native"
import { useStore } from "zustand"
import { OutlineThumbnail } from "@/components/outline-thumbnail"
import { describeProject } from "@/components/project-tab-header"
import { SyncBadge } from "@/components/sync-badge"
import { TECHNOLOGY_ICONS } from "@/components/technology-icons"
import { Chip } from "@/components/ui/chip"
import { guardAgainstDoubleTap } from "@/components/ui/double-tap-guard"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { useIsPending } from "@/hooks/use-documents"
import { useWorkspace } from "@/hooks/use-workspace"
import { formatRelativeTime } from "@/lib/format-date"
import { formatCount } from "@/lib/format-number"

function useLastSyncText(projectId: string, nowMs: number): string {
  const cursor = useStore(useWorkspace().cursors, (state) => state.items.get(projectId))
  const isPending = useIsPending(projectId, "projects", projectId)
  if (cursor?.lastSyncedAt) return formatRelativeTime(cursor.lastSyncedAt, nowMs)
  return cursor || isPending ? "Not synced yet" : "Not downloaded"
}

export function ProjectRow({ project, nowMs }: { project: Project; nowMs: number }): ReactNode {
  const navigation = useNavigation()
  const lastSyncText = useLastSyncText(project.id, nowMs)

  return (
    <Pressable
      role="button"
      onPress={guardAgainstDoubleTap(() =>
        navigation.navigate("ProjectHome", { projectId: project.id }),
      )}
      className="flex-row items-center gap-3.5 px-4 py-3.5 active:bg-muted"
    >
      <OutlineThumbnail geometry={project.boundary} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="heading" numberOfLines={2} className="max-w-full leading-6">
            {project.name}
          </Text>
          <Text variant="caption">{lastSyncText}</Text>
        </View>
        <View className="flex-row items-center gap-1.5">
          <Icon
            as={TECHNOLOGY_ICONS[project.technology]}
            size={15}
            className="text-muted-foreground"
          />
          <Text variant="secondary" className="shrink">
            {describeProject(project)}
          </Text>
        </View>
        <View className="mt-2 flex-row flex-wrap gap-1.5">
          <Chip label={PHASE_LABELS[project.phase]} />
          {project.openIssueCount > 0 && (
            <Chip
              label={formatCount(project.openIssueCount, "open issue")}
              tone="warning"
              icon={TriangleAlert}
            />
          )}
          <SyncBadge projectId={project.id} collection="projects" id={project.id} />
        </View>
      </View>
    </Pressable>
  )
}
