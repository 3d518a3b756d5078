import { SUGGESTED_WIDGETS } from "@acrewatt/domain/dashboard/suggested-widgets"
import type { WidgetKey } from "@acrewatt/domain/dashboard/widget"
import { DEMO_PROJECTS } from "../demo-projects"
import type { SeededOrganization } from "../seed-organization"
import { seedWidgets } from "./seed-widgets"

const LANDMAN_WIDGETS: WidgetKey[] = [
  { kind: "counter", source: "secured-capacity" },
  { kind: "map_snapshot", source: "views/landman-leasing" },
  { kind: "status_breakdown", source: "parcels" },
  { kind: "status_breakdown", source: "answers/landowner-visit/interest" },
  { kind: "status_breakdown", source: "answers/landowner-visit/concerns" },
]

const SURVEYOR_WIDGETS: WidgetKey[] = [
  { kind: "counter", source: "answers/site-survey/surveyedHa/sum" },
  { kind: "counter", source: "answers/site-survey/roadWidthM/mean" },
  { kind: "timeseries", source: "records" },
  { kind: "status_breakdown", source: "answers/site-survey/groundCondition" },
]

/** The viewer gets no widgets, so that login shows the suggested set. */
export async function seedDashboardDemo({ orgId, members }: SeededOrganization): Promise<void> {
  const { cedarRidge, willowFlats, prairieGate } = DEMO_PROJECTS
  const dashboards = [
    ...Object.values(DEMO_PROJECTS).flatMap((project) =>
      [members.owner, members.admin].map((member) => ({
        project,
        member,
        keys: SUGGESTED_WIDGETS[project.phase],
      })),
    ),
    { project: cedarRidge, member: members.landman, keys: LANDMAN_WIDGETS },
    { project: cedarRidge, member: members.surveyor, keys: SURVEYOR_WIDGETS },
    { project: willowFlats, member: members.contractor, keys: SUGGESTED_WIDGETS.construction },
    { project: prairieGate, member: members.operator, keys: SUGGESTED_WIDGETS.operation },
  ]
  await Promise.all(
    dashboards.map(({ project, member, keys }) =>
      seedWidgets({ orgId, projectId: project.id }, member.id, keys),
    ),
  )
}
