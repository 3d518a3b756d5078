import { toCalendarDate } from "@acrewatt/domain/calendar-date"
import type { FieldValues } from "@acrewatt/domain/forms/field-record"
import { LEASE_STATUS_LABELS } from "@acrewatt/domain/land/parcel"
import { COUNTY_TIME_ZONE } from "../demo-projects"
import { createSeededRandom, getTimeDaysAgo, type SeededRandom } from "../demo-values"
import type { DemoParcel } from "../land/demo-parcels"
import { DEMO_SIGNATURE, type DemoRecord, getWorkingTime, pickParcelPosition } from "./demo-record"

const MAX_RECORD_AGE_DAYS = 200

type StatusChange = DemoParcel["statusChanges"][number]

// oxfmt-ignore
const VISITS: FieldValues[] = [
  { interest: "Supportive", concerns: ["Drain tile"], notes: "Has a tile map from 2014 and will share it. Asked for a repair clause." },
  { interest: "Undecided", concerns: ["Payment", "Neighbours"], notes: "Waiting to hear what the neighbours do. Left the term sheet." },
  { interest: "Supportive", concerns: ["Crop damage"], notes: "Happy with the terms if the access road follows the fence line." },
  { interest: "Undecided", concerns: ["Noise", "Views"], notes: "Would like to visit Prairie Gate to hear a turbine first." },
  { interest: "Undecided", concerns: ["Decommissioning"], notes: "The family's attorney is reading the removal bond." },
]

const DECLINING_VISIT = {
  interest: "Opposed",
  notes: "Plans to add a pivot and does not want roads across the field.",
}

function buildAnswers(
  parcel: DemoParcel,
  { leaseStatus, at }: StatusChange,
  random: SeededRandom,
): FieldValues {
  if (leaseStatus !== "signed") {
    return {
      contactMethod: random.pickItem(["In person", "In person", "Phone"]),
      contactName: parcel.contact?.name ?? parcel.ownerRef,
      ...(leaseStatus === "declined" ? DECLINING_VISIT : random.pickItem(VISITS)),
    }
  }
  return {
    agreementType: random.pickItem(["Option to lease", "Lease"]),
    lessorName: parcel.ownerRef,
    termYears: 35,
    annualPayment: random.getInteger(16, 48) * 500,
    escalatorPct: 2,
    signedOn: toCalendarDate(at, COUNTY_TIME_ZONE),
    signature: DEMO_SIGNATURE,
  }
}

/** Returns the lease of each recently signed parcel, and every visit to the others. */
export function listLandRecords(parcels: DemoParcel[]): DemoRecord[] {
  const random = createSeededRandom(61)
  return parcels.flatMap((parcel) => {
    const changes =
      parcel.leaseStatus === "signed" ? parcel.statusChanges.slice(-1) : parcel.statusChanges
    return changes
      .filter(({ at }) => at > getTimeDaysAgo(MAX_RECORD_AGE_DAYS))
      .map((change): DemoRecord => {
        const answers = buildAnswers(parcel, change, random)
        return {
          ...pickParcelPosition(parcel, random),
          id: `${parcel.id}-${change.leaseStatus}-record`,
          templateId: change.leaseStatus === "signed" ? "lease" : "landowner-visit",
          authorId: parcel.assigneeId ?? parcel.createdBy,
          createdAt: getWorkingTime(change.at, random),
          values: { ...answers, leaseStatus: LEASE_STATUS_LABELS[change.leaseStatus] },
          photos:
            answers.contactMethod === "In person"
              ? [{ scene: random.pickItem(["farmstead", "landscape"] as const) }]
              : [],
        }
      })
  })
}
