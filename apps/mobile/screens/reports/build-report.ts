import { findTemplate } from "@acrewatt/domain/forms/template-catalog"
import type { Project } from "@acrewatt/domain/projects/project"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { runInSlices } from "@acrewatt/geo/computation"
import type { PrintDocument } from "@/services/printing"
import { computeLeaseEstimate } from "@/sync/lease-calculator"
import { getRegionDataStore } from "@/sync/region-data"
import { combineConstraints, readSiteAssessments } from "@/sync/site-assessments"
import type { Workspace } from "@/sync/workspace"
import { REPORT_TITLES, type ReportKind } from "./document/page"
import type { LoadPreviews } from "./document/photos"
import { type PunchListFilter, renderPunchListReport } from "./document/punch-list-report"
import { renderRecordReport } from "./document/record-report"
import { getReportData, type ReportData } from "./document/report-data"
import { renderSitesReport, type SiteFilter } from "./document/sites-report"
import { renderStatusReport } from "./document/status-report"
import { readPreviews } from "./read-previews"

/** Android's WebView loads the page as a base64 data URL of at most 20 MiB. */
const MAX_HTML_LENGTH = 14_000_000
/** Leaves room for the kind and the date in a file name. */
const MAX_FILE_PREFIX_LENGTH = 32

export interface ReportOptions extends PunchListFilter, SiteFilter {
  /** Applies to the status report. */
  includesPhotos: boolean
}

export const DEFAULT_REPORT_OPTIONS: ReportOptions = {
  includesPhotos: true,
  includesClosed: false,
  assigneeId: null,
  isShortlistOnly: false,
}

export interface ReportRequest extends ReportOptions {
  kind: ReportKind
  recordId?: string
}

export interface Report extends PrintDocument {
  /** The file name without an extension. */
  baseName: string
  missingPhotoCount: number
}

async function renderReport(
  workspace: Workspace,
  data: ReportData,
  request: ReportRequest,
  loadPreviews: LoadPreviews,
): Promise<string> {
  const { project, parcels } = data
  const regionData = await getRegionDataStore(workspace, project.id).readData()
  const layers = workspace.view.listDocuments(project.id, "constraintLayers")
  const constraints = combineConstraints(layers, regionData?.constraints)

  if (request.kind === "punchList") {
    return renderPunchListReport(data, constraints, request, loadPreviews)
  }
  if (request.kind === "record") {
    const record = data.records.find(({ id }) => id === request.recordId)
    const template = record && findTemplate(data.templates, record)
    if (!record || !template)
      throw new UserFacingError("This record's form is not on this phone yet.")
    return renderRecordReport(data, constraints, { record, template }, loadPreviews)
  }

  const screening = { constraints, assessments: await readSiteAssessments(workspace, project) }
  if (request.kind === "sites") return renderSitesReport(data, screening, request)

  const sites = screening.assessments.map(({ site }) => site)
  const estimate = await runInSlices(computeLeaseEstimate({ project, sites, parcels, constraints }))
  const { includesPhotos } = request
  return renderStatusReport(data, { screening, estimate, includesPhotos }, loadPreviews)
}

/** Builds a report from the local copy of `project`, whose scope must be loaded. */
export async function buildReport(
  workspace: Workspace,
  project: Project,
  request: ReportRequest,
): Promise<Report> {
  const data = getReportData(workspace, project)
  let missingPhotoCount = 0
  const html = await renderReport(workspace, data, request, async (photos) => {
    const previews = await readPreviews(workspace, photos)
    missingPhotoCount = photos.filter(({ id }) => !previews.has(id)).length
    return previews
  })
  if (html.length > MAX_HTML_LENGTH) {
    throw new UserFacingError("This report is too large for a PDF. Export the project instead.")
  }

  const projectName = Array.from(project.name).slice(0, MAX_FILE_PREFIX_LENGTH).join("").trim()
  const isShortlist = request.kind === "sites" && request.isShortlistOnly
  const title = isShortlist ? "site shortlist" : REPORT_TITLES[request.kind].toLowerCase()
  return {
    html,
    paper: data.unitSystem === "us" ? "letter" : "a4",
    baseName: `${projectName} ${title} ${data.today}`,
    missingPhotoCount,
  }
}
