import type { Project } from "@acrewatt/domain/projects/project"
import CloudOff from "lucide-react-native/icons/cloud-off"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Banner } from "@/components/ui/banner"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Panel } from "@/components/ui/section"
import { ListSkeleton } from "@/components/ui/skeleton"
import { Text } from "@/components/ui/text"
import { useLoadStatus } from "@/hooks/use-documents"
import { useIsOffline } from "@/hooks/use-workspace"
import { ChecklistRow } from "./checklist-row"
import { MarkAllDoneButton } from "./mark-all-done-button"
import type { Checklist } from "./use-checklist"

export function ChecklistPanel({
  project,
  checklist,
}: {
  project: Project
  checklist: Checklist
}): ReactNode {
  const { items, openItems, isAvailable } = checklist
  const isOffline = useIsOffline()
  const isStalled = useLoadStatus(project.id) === "unavailable"
  const doneCount = items.length - openItems.length

  if (!isAvailable && (isOffline || isStalled)) {
    return <Banner icon={CloudOff} message="The checklist is not on this phone yet." />
  }
  if (!isAvailable) {
    return (
      <Panel>
        <ListSkeleton rowCount={3} />
      </Panel>
    )
  }
  if (items.length === 0) return <Banner message="This phase has no checklist items." />

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <ProgressBar
          label="Checklist progress"
          fraction={doneCount / items.length}
          tone="success"
          className="flex-1"
        />
        <Text variant="secondary">{`${doneCount} of ${items.length} done`}</Text>
      </View>
      <Panel className="py-0.5">
        {items.map((item) => (
          <ChecklistRow key={item.id} project={project} item={item} />
        ))}
      </Panel>
      <MarkAllDoneButton projectId={project.id} openItems={openItems} />
    </View>
  )
}
