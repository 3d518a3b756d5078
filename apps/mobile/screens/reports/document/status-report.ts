import { findTemplate } from "@acrewatt/domain/forms/template-catalog"
import type { MediaItem } from "@acrewatt/domain/media/media-item"
import { getFleetOutput } from "@acrewatt/domain/operation/fleet-output"
import { TECHNOLOGY_LABELS } from "@acrewatt/domain/projects/project"
import {
  getScreeningSettings,
  listGenerationTypes,
} from "@acrewatt/domain/screening/default-settings"
import { getBoundingBox, getBoundingBoxCenter } from "@acrewatt/geo/bounding-box"
import { getAreaHa } from "@acrewatt/geo/measurement"
import { compact } from "es-toolkit"
import { describeLeaseRule } from "@/lib/lease-rule"
import { formatArea, formatCapacity, formatCoordinates } from "@/lib/units"
import type { LeaseEstimate } from "@/sync/lease-calculator"
import { joinUnits, renderAssumptions } from "./assumptions"
import {
  renderColumns,
  renderFigures,
  renderOmission,
  renderProperty,
  renderSection,
} from "./blocks"
import type { Content } from "./html"
import { renderPage } from "./page"
import { type LoadPreviews, renderPhotoRows } from "./photos"
import type { ReportData } from "./report-data"
import { renderSiteTable, renderSparseSlopesNotice, type Screening } from "./site-parts"
import { listDevelopmentFigures, listOperationFigures } from "./status-figures"
import { renderAssetHealth, renderProduction } from "./status-operation"
import { renderPhases, renderProjectPlan } from "./status-overview"
import {
  renderChecklist,
  renderDocuments,
  renderFieldWork,
  renderIssues,
  renderLand,
} from "./status-sections"

const MAX_SITE_COUNT = 10
const PHOTO_COUNT = 3

interface StatusOptions {
  screening: Screening
  estimate: LeaseEstimate
  includesPhotos: boolean
}

/** Photos of documents and of land forms can show leases and landowners, so they stay internal. */
function isShareable(
  { records, templates }: ReportData,
  { ownerType, ownerId }: MediaItem,
): boolean {
  if (ownerType !== "record") return ownerType !== "document"
  const record = records.find(({ id }) => id === ownerId)
  const template = record && findTemplate(templates, record)
  return template !== undefined && template.discipline !== "land" && template.purpose !== "lease"
}

function listLatestPhotos(data: ReportData): MediaItem[] {
  const candidates = data.media
    .filter(({ kind, hasPreview }) => hasPreview && (kind === "photo" || kind === "drone"))
    .sort((first, second) => second.capturedAt - first.capturedAt)
  const photos: MediaItem[] = []
  for (const candidate of candidates) {
    if (photos.length === PHOTO_COUNT) break
    if (isShareable(data, candidate)) photos.push(candidate)
  }
  return photos
}

async function renderLatestPhotos(data: ReportData, loadPreviews: LoadPreviews): Promise<Content> {
  const latestPhotos = listLatestPhotos(data)
  const previews = await loadPreviews(latestPhotos)
  const photos = latestPhotos.filter(({ id }) => previews.has(id))
  const options = { previews, timeZone: data.project.timeZone, columnCount: PHOTO_COUNT }
  return (
    photos.length > 0 && renderSection("Latest from the site", "", renderPhotoRows(photos, options))
  )
}

function renderLeaseRules({ project, parcels, unitSystem }: ReportData): Content {
  const rules = listGenerationTypes(project.technology).map((type) =>
    describeLeaseRule(type, getScreeningSettings(project), unitSystem),
  )
  return [
    renderProperty(
      "Capacity of the sites",
      "Rejected sites are left out. Land in two sites counts once.",
    ),
    parcels.length > 0 && renderProperty("Under signed lease", joinUnits(rules.join(" "))),
  ]
}

function describeProject({ project, unitSystem }: ReportData): string {
  return [
    TECHNOLOGY_LABELS[project.technology],
    `${formatCapacity(project.capacityMw)} target`,
    formatArea(getAreaHa(project.boundary), unitSystem),
    formatCoordinates(getBoundingBoxCenter(getBoundingBox(project.boundary))),
  ].join(" · ")
}

/** The blocks before and after those that the report has in every phase. */
interface PhaseContent {
  opening: Content
  closing?: Content
}

function renderDevelopment(data: ReportData, { screening, estimate }: StatusOptions): PhaseContent {
  const activeSites = screening.assessments.filter(({ site }) => site.status !== "rejected")
  const listedSites = activeSites.slice(0, MAX_SITE_COUNT)
  const sitesNote = `${estimate.isUpperBound ? "Up to" : "An estimated"} ${formatCapacity(estimate.estimatedMw)} in all`
  return {
    opening: [
      renderFigures(listDevelopmentFigures(data, estimate)),
      renderProjectPlan(data, { ...screening, assessments: listedSites }),
      renderColumns(compact([renderLand(data), renderChecklist(data)])),
      listedSites.length > 0 &&
        renderSection("Sites", sitesNote, [
          renderSiteTable(listedSites, data.unitSystem),
          renderOmission(listedSites.length, activeSites.length, "sites"),
          renderSparseSlopesNotice(activeSites),
        ]),
      renderAssetHealth(data),
    ],
    closing: listedSites.length > 0 && renderAssumptions(data, screening, renderLeaseRules(data)),
  }
}

/** A built plant is described by its assets and readings, which replace the screening estimates. */
function renderOperation(data: ReportData, { screening }: StatusOptions): PhaseContent {
  const output = getFleetOutput(data.assets, data.project.timeZone)
  return {
    opening: [
      renderFigures(listOperationFigures(data, output)),
      renderProjectPlan({ ...data, parcels: [] }, { ...screening, assessments: [] }),
      output && renderProduction(output),
      renderAssetHealth(data),
      renderLand(data),
    ],
  }
}

export async function renderStatusReport(
  data: ReportData,
  options: StatusOptions,
  loadPreviews: LoadPreviews,
): Promise<string> {
  const { name, phase } = data.project
  const isBuilt = phase === "operation" || phase === "decommissioned"
  const { opening, closing } = isBuilt
    ? renderOperation(data, options)
    : renderDevelopment(data, options)

  return renderPage(data, {
    kind: "status",
    heading: name,
    subtitle: describeProject(data),
    content: [
      renderPhases(data.project),
      opening,
      renderIssues(data),
      renderColumns(compact([renderDocuments(data), renderFieldWork(data)])),
      options.includesPhotos && (await renderLatestPhotos(data, loadPreviews)),
      closing,
    ],
  })
}
