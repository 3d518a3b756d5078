import { getZoneClock } from "@acrewatt/domain/operation/zone-clock"
import type { Project } from "@acrewatt/domain/projects/project"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import type { StaticScreenProps } from "@react-navigation/native"
import Activity from "lucide-react-native/icons/activity"
import { type ReactNode, useState } from "react"
import { DayHeading } from "@/components/day-heading"
import { MissingItemScreen, WhenLoaded } from "@/components/load-states"
import { StatusBanners } from "@/components/status-banners"
import { EmptyState } from "@/components/ui/empty-state"
import { List } from "@/components/ui/list"
import { FilterPills, toPillOptions } from "@/components/ui/pills"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { useProject } from "@/hooks/use-documents"
import { useToday } from "@/hooks/use-today"
import { useWorkspace } from "@/hooks/use-workspace"
import { formatSiteTime } from "@/lib/format-date"
import { type ActivityEvent, hasTopic, type Topic, TOPIC_LABELS } from "./activity-events"
import { ActivityRow } from "./activity-row"
import { useActivity } from "./use-activity"

const TOPIC_OPTIONS = toPillOptions({ all: "All", ...TOPIC_LABELS })

function EventList({ project, events }: { project: Project; events: ActivityEvent[] }): ReactNode {
  const clock = getZoneClock(project.timeZone)
  const today = useToday(project.timeZone)
  return (
    <List
      data={events}
      keyExtractor={(event) => event.id}
      renderItem={({ item, index }) => (
        <>
          {clock.getDate(item.at) !== clock.getDate(events[index - 1]?.at ?? 0) && (
            <DayHeading date={clock.getDate(item.at)} today={today} />
          )}
          <ActivityRow
            projectId={project.id}
            event={item}
            timeLabel={formatSiteTime(item.at, project.timeZone)}
          />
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
          <EventList key={topic} project={project} events={events} />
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
