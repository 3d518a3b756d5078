import { toCalendarDate } from "@acrewatt/domain/calendar-date"
import { type LeaseStatus, NEW_PARCEL_STATE } from "@acrewatt/domain/land/parcel"
import type { DocumentFields } from "@acrewatt/domain/sync/document-write"
import { clamp } from "es-toolkit"
import { COUNTY_TIME_ZONE, DEMO_PROJECTS, type DemoProject } from "../demo-projects"
import { createSeededRandom, getTimeDaysAgo, type SeededRandom } from "../demo-values"
import { getWorkingTime } from "../forms/demo-record"
import type { SeededOrganization } from "../seed-organization"
import { buildLandowner } from "./demo-landowners"
import { listParcelOutlines } from "./demo-parcel-outlines"

interface StatusChange {
  leaseStatus: LeaseStatus
  at: number
}

export interface DemoParcel extends DocumentFields<"parcels"> {
  id: string
  /** Oldest first. */
  statusChanges: StatusChange[]
}

interface LeaseCampaign {
  project: DemoProject
  cellSizeKm: number
  /** The prevailing status from west to east. */
  statuses: LeaseStatus[]
  /** No lease was signed or declined more recently than this. */
  minAgeDays: number
}

// oxfmt-ignore
const CAMPAIGNS: LeaseCampaign[] = [
  { project: DEMO_PROJECTS.northFork, cellSizeKm: 1.6, minAgeDays: 2, statuses: ["unknown", "unknown", "contacted"] },
  {
    project: DEMO_PROJECTS.cedarRidge, cellSizeKm: 0.8, minAgeDays: 2,
    statuses: [
      "signed", "signed", "signed", "signed", "signed", "signed", "signed", "signed", "negotiating",
      "signed", "negotiating", "contacted", "declined", "contacted", "unknown",
    ],
  },
  { project: DEMO_PROJECTS.sandCreek, cellSizeKm: 0.8, minAgeDays: 150, statuses: ["signed", "signed", "signed", "signed", "signed", "signed", "negotiating"] },
  { project: DEMO_PROJECTS.willowFlats, cellSizeKm: 0.8, minAgeDays: 500, statuses: ["signed"] },
  { project: DEMO_PROJECTS.prairieGate, cellSizeKm: 1.6, minAgeDays: 1350, statuses: ["signed"] },
]

const STATUS_SEQUENCES: Record<LeaseStatus, LeaseStatus[]> = {
  unknown: [],
  contacted: ["contacted"],
  negotiating: ["contacted", "negotiating"],
  signed: ["contacted", "negotiating", "signed"],
  declined: ["contacted", "declined"],
}

function getWorkingTimeDaysAgo(dayCount: number): number {
  return getWorkingTime(getTimeDaysAgo(dayCount), createSeededRandom(dayCount * 1000))
}

function buildStatusChanges(
  status: LeaseStatus,
  ageDays: number,
  random: SeededRandom,
): StatusChange[] {
  const intervalDays = random.getInteger(12, 35)
  return STATUS_SEQUENCES[status].map((leaseStatus, index, { length }) => ({
    leaseStatus,
    at: getWorkingTimeDaysAgo(ageDays + (length - 1 - index) * intervalDays),
  }))
}

function listCampaignParcels(
  { members }: SeededOrganization,
  campaign: LeaseCampaign,
): DemoParcel[] {
  const { project, cellSizeKm, statuses, minAgeDays } = campaign
  const { owner, admin, landman, surveyor } = members
  const random = createSeededRandom(project.capacityMw)

  return listParcelOutlines(project.boundary, cellSizeKm, random).map(
    (geometry, index, { length }) => {
      const eastFraction = clamp(index / length + random.getNumber(-0.1, 0.1), 0, 0.999)
      const leaseStatus = statuses[Math.floor(eastFraction * statuses.length)] ?? "unknown"
      const isInProgress = leaseStatus === "contacted" || leaseStatus === "negotiating"
      const ageDays = isInProgress
        ? random.getInteger(1, 24)
        : minAgeDays + random.getInteger(0, 100)
      const { ownerRef, contact, accessNotes } = buildLandowner(random)
      const assignee = random.pickItem([
        landman,
        landman,
        landman,
        landman,
        landman,
        surveyor,
        owner,
      ])
      const followUpAt = getTimeDaysAgo(random.getInteger(-12, 3))
      const parcelNumber = `${Math.floor(index / 4) + 10}-${(index % 4) + 1}${random.getInteger(1, 4)}0`
      return {
        ...NEW_PARCEL_STATE,
        ...(leaseStatus !== "unknown" && { contact, accessNotes, assigneeId: assignee.id }),
        id: `${project.id}-${parcelNumber}`,
        projectId: project.id,
        createdBy: admin.id,
        createdAt: getWorkingTimeDaysAgo((project.phaseAgesDays[0] ?? 0) - 10),
        parcelNumber,
        ownerRef,
        geometry,
        leaseStatus,
        followUpDate: isInProgress ? toCalendarDate(followUpAt, COUNTY_TIME_ZONE) : null,
        statusChanges: buildStatusChanges(leaseStatus, ageDays, random),
      }
    },
  )
}

/** Returns the parcels of all demo projects. Their ids are the same on every call. */
export function listDemoParcels(organization: SeededOrganization): DemoParcel[] {
  return CAMPAIGNS.flatMap((campaign) => listCampaignParcels(organization, campaign))
}
