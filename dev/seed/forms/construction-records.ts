import type { TemplateDefinition } from "@acrewatt/domain/forms/template"
import { tz } from "@date-fns/tz"
import { subBusinessDays } from "date-fns"
import { range } from "es-toolkit"
import { COUNTY_TIME_ZONE, DEMO_PROJECTS } from "../demo-projects"
import { createSeededRandom, type SeededRandom } from "../demo-values"
import type { DemoParcel } from "../land/demo-parcels"
import type { PhotoScene } from "../photos/scenes"
import { DEMO_SIGNATURE, type DemoRecord, getWorkingTime, pickParcelPosition } from "./demo-record"

interface SiteRecord extends Pick<
  DemoRecord,
  "templateId" | "values" | "photos" | "correctionRequest"
> {
  ageWorkdays: number
}

interface Stage {
  activities: string[]
  equipment: string[]
  scene: PhotoScene
  /** Follows the day's quantity. */
  output: string
}

const WORKDAYS_PER_STAGE = 14

/** Newest first. */
// oxfmt-ignore
const STAGES: Stage[] = [
  { activities: ["Racking", "Modules", "Cabling"], equipment: ["Telehandler", "Trencher"], scene: "solarRows", output: "modules mounted" },
  { activities: ["Piles", "Racking"], equipment: ["Pile driver", "Telehandler"], scene: "piles", output: "piles driven" },
  { activities: ["Grading", "Roads", "Fencing"], equipment: ["Excavator", "Dozer", "Grader"], scene: "construction", output: "m of road graded" },
]

// oxfmt-ignore
export const DEMO_TEMPLATE: TemplateDefinition = {
  templateId: "toolbox-talk",
  version: 1,
  name: "Toolbox talk",
  discipline: "civil",
  purpose: "general",
  fields: [
    { key: "topic", label: "Topic", type: "choice", required: true, options: ["Cold stress", "Lifting", "Trenches", "Lockout"] },
    { key: "attendeeCount", label: "Attendees", type: "number", required: true, min: 1, max: 500, unit: "people" },
    { key: "hasConcerns", label: "Were concerns raised?", type: "boolean", required: true },
    { key: "concerns", label: "Concerns", type: "text", required: true, visibleWhen: { key: "hasConcerns", value: true } },
    { key: "photos", label: "Sign-in sheet", type: "photo", required: false },
  ],
}

function buildDailyReport(
  { activities, equipment, scene, output }: Stage,
  ageWorkdays: number,
  random: SeededRandom,
): SiteRecord {
  const weather = random.pickItem(["Clear", "Clear", "Cloudy", "Cloudy", "High wind"])
  const hadDelay = weather === "High wind"
  const block = `Block ${random.getInteger(4, 6)}`
  return {
    ageWorkdays,
    templateId: "daily-construction-report",
    values: {
      activities,
      equipment,
      weather,
      crewCount: random.getInteger(38, 64),
      shiftHours: 10,
      workCompleted: `${block}: ${random.getInteger(18, 46) * 10} ${output}.`,
      hadDelay,
      ...(hadDelay && { delayHours: 2.5, delayCause: "Gusts over 15 m/s stopped lifting." }),
      hadIncident: false,
    },
    photos: [{ scene, caption: block }],
    correctionRequest:
      ageWorkdays === 3
        ? "The crew count leaves out the six electricians. Please add them."
        : undefined,
  }
}

function buildElectricalTest(index: number, random: SeededRandom): SiteRecord {
  return {
    ageWorkdays: 1 + index * 3,
    templateId: "electrical-test",
    values: {
      circuit: `Feeder ${5 - index}`,
      testType: "Insulation resistance",
      testVoltageV: 5000,
      insulationMegohms: random.getInteger(22, 90) * 100,
      hasPassed: true,
      signature: DEMO_SIGNATURE,
    },
    photos: [{ scene: "electrical" }],
  }
}

function buildToolboxTalk(topic: string, index: number): SiteRecord {
  const values = { topic, attendeeCount: 52 - index * 3, hasConcerns: false }
  return { ageWorkdays: 2 + index * 5, templateId: DEMO_TEMPLATE.templateId, values, photos: [] }
}

export function listConstructionRecords(parcels: DemoParcel[], contractorId: string): DemoRecord[] {
  const random = createSeededRandom(63)
  const projectId = DEMO_PROJECTS.willowFlats.id
  const projectParcels = parcels.filter((parcel) => parcel.projectId === projectId)
  const siteRecords = [
    ...STAGES.flatMap((stage, stageIndex) =>
      range(WORKDAYS_PER_STAGE).map((index) =>
        buildDailyReport(stage, 1 + stageIndex * WORKDAYS_PER_STAGE + index, random),
      ),
    ),
    ...range(5).map((index) => buildElectricalTest(index, random)),
    ...["Cold stress", "Lifting", "Trenches"].map(buildToolboxTalk),
  ]
  return siteRecords.map(({ ageWorkdays, ...content }) => ({
    ...content,
    ...pickParcelPosition(random.pickItem(projectParcels), random),
    id: `${projectId}-${content.templateId}-${ageWorkdays}`,
    authorId: contractorId,
    createdAt: getWorkingTime(
      subBusinessDays(Date.now(), ageWorkdays, { in: tz(COUNTY_TIME_ZONE) }).getTime(),
      random,
    ),
  }))
}
