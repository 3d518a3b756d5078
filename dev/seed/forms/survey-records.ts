import type { FieldValues } from "@acrewatt/domain/forms/field-record"
import { range } from "es-toolkit"
import { DEMO_PROJECTS } from "../demo-projects"
import { createSeededRandom, getTimeDaysAgo, type SeededRandom } from "../demo-values"
import type { DemoParcel } from "../land/demo-parcels"
import { DEMO_SIGNATURE, type DemoRecord, getWorkingTime, pickParcelPosition } from "./demo-record"

type RecordContent = Pick<DemoRecord, "templateId" | "values" | "photos">

const RECORD_COUNTS = {
  [DEMO_PROJECTS.northFork.id]: 6,
  [DEMO_PROJECTS.cedarRidge.id]: 15,
  [DEMO_PROJECTS.sandCreek.id]: 6,
}
const SURVEY_INTERVAL_DAYS = 2

// oxfmt-ignore
const SURVEYS: FieldValues[] = [
  { groundCondition: "Firm", landUse: ["Cropland"], hasObstructions: false, notes: "Corn stubble. Room for a laydown yard by the county road." },
  { groundCondition: "Soft", landUse: ["Pasture"], hasObstructions: true, obstructions: ["Well"], notes: "The culvert at the gate needs widening for blade trucks." },
  { groundCondition: "Firm", landUse: ["Cropland"], hasObstructions: true, obstructions: ["Irrigation pivot", "Drain tile"], notes: "The pivot covers all but the north-east corner." },
  { groundCondition: "Rocky", landUse: ["Pasture", "Woodland"], hasObstructions: true, obstructions: ["Overhead line"], notes: "Limestone shows along the ridge. Plan a boring here." },
  { groundCondition: "Wet", landUse: ["Pasture", "Wetland"], hasObstructions: false, notes: "Water stands in the draw. Cross it further north." },
]

// oxfmt-ignore
const OBSERVATIONS: FieldValues[] = [
  { category: "Wetland or stream", subject: "Prairie pothole", wetlandIndicators: ["Standing water", "Wetland plants"], bufferM: 30, needsAgencyNotice: false },
  { category: "Wildlife", subject: "Sandhill crane", animalCount: 46, flightHeightM: 180, notes: "Passing north to south. None landed." },
  { category: "Nest or roost", subject: "Red-tailed hawk", isNestActive: true, bufferM: 400, needsAgencyNotice: true },
]

function buildSurvey(random: SeededRandom): RecordContent {
  return {
    templateId: "site-survey",
    values: {
      ...random.pickItem(SURVEYS),
      roadWidthM: random.getInteger(8, 16) / 2,
      surveyedHa: random.getInteger(28, 64),
      signature: DEMO_SIGNATURE,
    },
    photos: [
      { scene: "survey", caption: "Control point" },
      { scene: "landscape", caption: "Field access" },
    ],
  }
}

function buildObservation(random: SeededRandom): RecordContent {
  return {
    templateId: "environmental-observation",
    values: random.pickItem(OBSERVATIONS),
    photos: [{ scene: "wetland" }],
  }
}

export function listSurveyRecords(parcels: DemoParcel[], surveyorId: string): DemoRecord[] {
  const random = createSeededRandom(62)
  return Object.entries(RECORD_COUNTS).flatMap(([projectId, recordCount]) => {
    const projectParcels = parcels.filter((parcel) => parcel.projectId === projectId)
    return range(recordCount).map((index) => ({
      ...pickParcelPosition(random.pickItem(projectParcels), random),
      ...(index % 3 === 1 ? buildObservation(random) : buildSurvey(random)),
      id: `${projectId}-survey-${index}`,
      authorId: surveyorId,
      createdAt: getWorkingTime(getTimeDaysAgo(1 + index * SURVEY_INTERVAL_DAYS), random),
    }))
  })
}
