import type { Project } from "@acrewatt/domain/projects/project"
import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { SectionLink } from "@/components/section-link"
import { Panel, Section } from "@/components/ui/section"
import { ListSkeleton } from "@/components/ui/skeleton"
import { useLoadStatus } from "@/hooks/use-documents"
import { useNow } from "@/hooks/use-now"
import { formatRelativeTime } from "@/lib/format-date"
import { ActivityRow } from "./activity-row"
import { useActivity } from "./use-activity"

const RECENT_EVENT_COUNT = 4

function RecentEvents({ project }: { project: Project }): ReactNode {
  const events = useActivity(project, RECENT_EVENT_COUNT)
  const nowMs = useNow()
  return (
    <Panel>
      {events.map((event) => (
        <ActivityRow
          key={event.id}
          projectId={project.id}
          event={event}
          timeLabel={formatRelativeTime(event.at, nowMs)}
        />
      ))}
    </Panel>
  )
}

export function RecentActivity({ project }: { project: Project }): ReactNode {
  const navigation = useNavigation()
  const isLoading = useLoadStatus(project.id) === "loading"
  const link = (
    <SectionLink
      label="See all"
      accessibilityLabel="See all activity"
      onPress={() => navigation.navigate("Activity", { projectId: project.id })}
    />
  )

  return (
    <Section title="Recent activity" trailing={link}>
      {isLoading ? (
        <ListSkeleton rowCount={RECENT_EVENT_COUNT} />
      ) : (
        <RecentEvents project={project} />
      )}
    </Section>
  )
}
