import type { Project } from "@acrewatt/domain/projects/project"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import type { StaticScreenProps } from "@react-navigation/native"
import { isSameDay, isToday, isYesterday } from "date-fns"
import Activity from "lucide-react-native/icons/activity"
import { type ReactNode, useState } from "react"
import { MissingItemScreen, WhenLoaded } from "@/components/load-states"
import { StatusBanners } from "@/components/status-banners"
import { EmptyState } from "@/components/ui/empty-state"
import { List } from "@/components/ui/list"
import { FilterPills, toPillOptions } from "@/components/ui/pills"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { Text } from "@/components/ui/text"
import { useProject } from "@/hooks/use-documents"
import { useWorkspace } from "@/hooks/use-workspace"
import { formatDate, formatTime } from "@/lib/format-date"
import { type ActivityEvent, hasTopic, type Topic, TOPIC_LABELS } from "./activity-events"
import { ActivityRow } from "./activity-row"
import { useActivity } from "./use-activity"

const TOPIC_OPTIONS = toPillOptions({ all: "All", ...TOPIC_LABELS })

function formatDay(epochMs: number): string {
  if (isToday(epochMs)) return "Today"
  return isYesterday(epochMs) ? "Yesterday" : formatDate(epochMs)
}

function EventList({
  projectId,
  events,
}: {
  projectId: string
  events: ActivityEvent[]
}): ReactNode {
  return (
    <List
      data={events}
      keyExtractor={(event) => event.id}
      renderItem={({ item, index }) => (
        <>
          {!isSameDay(item.at, events[index - 1]?.at ?? 0) && (
            <Text role="heading" variant="heading" className="px-4 pt-4">
              {formatDay(item.at)}
            </Text>
          )}
          <ActivityRow projectId={projectId} event={item} timeLabel={formatTime(item.at)} />
        </>
      )}
    />
  )
}

function ProjectActivity({ project }: { project: Project }): ReactNode {
  const { view } = useWorkspace()
  const [topic, setTopic] = useState<Topic | "all">("all")
  const allEvents = useActivity(project)
  const events =
    topic === "all"
      ? allEvents
      : allEvents.filter((event) => hasTopic(view, project.id, event, topic))

  return (
    <Screen>
      <ScreenHeader title="Activity" subtitle={project.name} />
      <StatusBanners className="mx-4 mb-2" />
      <FilterPills label="Topic" options={TOPIC_OPTIONS} value={topic} onChange={setTopic} />
      <WhenLoaded scopeId={project.id}>
        {events.length > 0 ? (
          <EventList key={topic} projectId={project.id} events={events} />
        ) : (
          <EmptyState
            icon={Activity}
            title="Nothing on this topic yet"
            message="Changes appear here with who made them and when."
            action={{
              label: "Show all activity",
              variant: "secondary",
              onPress: () => setTopic("all"),
            }}
          />
        )}
      </WhenLoaded>
    </Screen>
  )
}

export function ActivityScreen({ route }: StaticScreenProps<{ projectId: string }>): ReactNode {
  const project = useProject(route.params.projectId)
  if (!project) return <MissingItemScreen scopeId={ORG_SCOPE} noun="project" />
  return <ProjectActivity project={project} />
}
