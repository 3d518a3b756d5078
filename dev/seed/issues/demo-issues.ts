import { toCalendarDate } from "@acrewatt/domain/calendar-date"
import type { DocumentFields } from "@acrewatt/domain/sync/document-write"
import { toGeoPoint } from "@acrewatt/geo/positions"
import { tz } from "@date-fns/tz"
import { addMinutes, startOfDay } from "date-fns"
import { pick } from "es-toolkit"
import { COUNTY_TIME_ZONE, toCountyPosition } from "../demo-projects"
import { getTimeDaysAgo } from "../demo-values"
import { PRAIRIE_GATE_TURBINES } from "../operation/demo-assets"
import type { SeededOrganization } from "../seed-organization"
import type { IssueDefinition } from "./demo-issue-definitions"

const MAX_WORK_DURATION_DAYS = 14
const WORKDAY_START_MINUTE = 8 * 60
const WORK_SPAN_MINUTES = 7 * 60

type DemoIssue = DocumentFields<"issues"> & { id: string }

/** Returns the instant at `fraction` (0 to 1) of the work on an issue. */
export function getWorkTime({ ageDays }: IssueDefinition, fraction: number): number {
  const elapsedDays = Math.floor(fraction * Math.min(ageDays, MAX_WORK_DURATION_DAYS))
  const dayStart = startOfDay(getTimeDaysAgo(ageDays - elapsedDays), { in: tz(COUNTY_TIME_ZONE) })
  const minuteOfDay = WORKDAY_START_MINUTE + ((ageDays * 37) % 120) + fraction * WORK_SPAN_MINUTES
  return addMinutes(dayStart, Math.round(minuteOfDay)).getTime()
}

function resolvePosition(
  position: IssueDefinition["position"],
): Pick<DemoIssue, "location" | "assetId"> {
  if (typeof position !== "string")
    return { location: toGeoPoint(toCountyPosition(position)), assetId: null }
  const turbine = PRAIRIE_GATE_TURBINES.find(({ id }) => id === position)
  return { location: turbine?.location ?? null, assetId: position }
}

export function buildDemoIssue(
  { members }: SeededOrganization,
  definition: IssueDefinition,
): DemoIssue {
  const { position, reporter, assignee, dueInDays, status } = definition
  return {
    ...pick(definition, ["id", "projectId", "title", "description", "priority", "status"]),
    createdBy: members[reporter].id,
    createdAt: getWorkTime(definition, 0),
    ...resolvePosition(position),
    recordId: null,
    assigneeId: assignee ? members[assignee].id : null,
    dueDate:
      dueInDays === undefined ? null : toCalendarDate(getTimeDaysAgo(-dueInDays), COUNTY_TIME_ZONE),
    closedAt: status === "closed" ? getWorkTime(definition, 1) : null,
    fieldEdits: {},
  }
}
