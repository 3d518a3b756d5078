import { isOpenIssue, type Issue, ISSUE_STATUS_LABELS } from "@acrewatt/domain/issues/issue"
import { sortIssues } from "@acrewatt/domain/issues/issue-order"
import type { MediaItem } from "@acrewatt/domain/media/media-item"
import type { Constraints } from "@acrewatt/domain/screening/constraints"
import { getBoundingBox } from "@acrewatt/geo/bounding-box"
import { compact, groupBy, sortBy, uniq } from "es-toolkit"
import { formatCount, formatNumber } from "@/lib/format-number"
import { ISSUE_PRIORITY_TONES } from "@/lib/tones"
import { formatCoordinates } from "@/lib/units"
import { renderCaption, renderFigures, renderNotice, renderOmission, renderSection } from "./blocks"
import { type Content, html, type Markup, renderUserText } from "./html"
import {
  isOverdue,
  isUrgent,
  renderDueDate,
  renderIssueStatus,
  renderPriority,
} from "./issue-parts"
import { renderPage } from "./page"
import { type LoadPreviews, type Previews, renderPhotoRows } from "./photos"
import { createBoundaryLayer, createContextLayers, renderPlan } from "./plan"
import type { ReportData } from "./report-data"
import { formatSiteDate } from "./report-dates"

const MAX_ITEM_COUNT = 500
const MAX_PHOTO_COUNT = 120
const PHOTOS_PER_ITEM = 4

export interface PunchListFilter {
  includesClosed: boolean
  /** Null lists the items of everyone. */
  assigneeId: string | null
}

interface PunchItem {
  number: number
  issue: Issue
  photos: MediaItem[]
  omittedPhotoCount: number
}

/** Numbers `issues` and gives them photos in order, until `MAX_PHOTO_COUNT` is reached. */
function listItems(issues: Issue[], media: readonly MediaItem[]): PunchItem[] {
  const photosByOwnerId = groupBy(
    media.filter(({ kind }) => kind === "photo"),
    (photo) => photo.ownerId,
  )
  let remainingPhotoCount = MAX_PHOTO_COUNT
  return issues.map((issue, index) => {
    const ownerIds = uniq(compact([issue.recordId, issue.id]))
    const allPhotos = ownerIds.flatMap((ownerId) => photosByOwnerId[ownerId] ?? [])
    const photoCount = Math.min(PHOTOS_PER_ITEM, remainingPhotoCount)
    const photos = sortBy(allPhotos, ["createdAt", "capturedAt"]).slice(0, photoCount)
    remainingPhotoCount -= photos.length
    return { number: index + 1, issue, photos, omittedPhotoCount: allPhotos.length - photos.length }
  })
}

function renderDetail(label: string, value: Content): Markup {
  return html`<div>${renderCaption(label)} ${value}</div>`
}

function renderDetails(data: ReportData, issue: Issue): Markup[] {
  const { assigneeId, closedAt, location } = issue
  const { timeZone } = data.project
  const asset = data.assets.find(({ id }) => id === issue.assetId)
  const position = compact([asset?.label, location && formatCoordinates(location)]).join(" · ")
  return [
    renderDetail("Assigned to", assigneeId ? data.getMemberName(assigneeId) : "Unassigned"),
    isOpenIssue(issue) || closedAt === null
      ? renderDetail("Due", renderDueDate(issue, data.today))
      : renderDetail("Closed", formatSiteDate(closedAt, timeZone)),
    renderDetail("Location", position || "Not recorded"),
    renderDetail(
      `Raised ${formatSiteDate(issue.createdAt, timeZone)} by`,
      data.getMemberName(issue.createdBy),
    ),
  ]
}

function renderItem(data: ReportData, item: PunchItem, previews: Previews): Markup {
  const { number, issue, photos, omittedPhotoCount } = item
  const photoOptions = { previews, timeZone: data.project.timeZone, columnCount: PHOTOS_PER_ITEM }
  return html`<div class="item unbroken stack">
    <div class="split">
      <h3>${number}. ${issue.title}</h3>
      <div class="fixed">${renderPriority(issue)}${renderIssueStatus(issue)}</div>
    </div>
    <div class="columns narrow">${renderDetails(data, issue)}</div>
    ${issue.description && renderUserText(issue.description)}
    ${renderPhotoRows(photos, photoOptions)}
    ${omittedPhotoCount > 0 && renderCaption(`${formatCount(omittedPhotoCount, "photo")} not shown.`)}
  </div>`
}

function renderItemPlan(data: ReportData, constraints: Constraints, items: PunchItem[]): Content {
  const { project, assets, unitSystem } = data
  const markers = items.flatMap(({ number, issue: { location, priority } }) =>
    location ? [{ point: location, number, tone: ISSUE_PRIORITY_TONES[priority] }] : [],
  )
  if (markers.length === 0) return null
  const points = assets.map((asset) => asset.location)
  const plan = renderPlan({
    bounds: getBoundingBox(project.boundary),
    height: 260,
    unitSystem,
    markers,
    layers: [
      ...createContextLayers(constraints),
      createBoundaryLayer(project.boundary),
      { label: "Assets", className: "point", symbol: "point", points },
    ],
  })
  const caption = renderCaption("Each pin has its item's number and the colour of its priority.")
  return html`<div class="spaced">${plan} ${caption}</div>`
}

function renderCounts({ today }: ReportData, issues: readonly Issue[]): Markup {
  const countIssues = (isMatch: (issue: Issue) => boolean): string =>
    formatNumber(issues.filter(isMatch).length)
  const reviewCount = countIssues(({ status }) => status === "ready_for_review")
  return renderFigures([
    {
      label: "Open",
      value: countIssues(isOpenIssue),
      note: `${reviewCount} of them ready for review`,
    },
    { label: "High or critical", value: countIssues(isUrgent), note: "Of the open items" },
    {
      label: "Overdue",
      value: countIssues((issue) => isOverdue(issue, today)),
      note: "Of the open items",
    },
    {
      label: ISSUE_STATUS_LABELS.closed,
      value: countIssues((issue) => !isOpenIssue(issue)),
      note: `Of ${formatCount(issues.length, "item")} in all`,
    },
  ])
}

export async function renderPunchListReport(
  data: ReportData,
  constraints: Constraints,
  { includesClosed, assigneeId }: PunchListFilter,
  loadPreviews: LoadPreviews,
): Promise<string> {
  const issues = data.issues.filter((issue) => !assigneeId || issue.assigneeId === assigneeId)
  const listedIssues = sortIssues(includesClosed ? issues : issues.filter(isOpenIssue))
  const items = listItems(listedIssues.slice(0, MAX_ITEM_COUNT), data.media)
  const previews = await loadPreviews(items.flatMap((item) => item.photos))
  const scope = includesClosed ? "Open and closed items" : "Open items"

  return renderPage(data, {
    kind: "punchList",
    heading: data.project.name,
    subtitle: assigneeId ? `${scope} assigned to ${data.getMemberName(assigneeId)}` : scope,
    content: [
      renderCounts(data, issues),
      renderItemPlan(data, constraints, items),
      items.length === 0
        ? renderNotice("No item is open.", "success")
        : renderSection("Items", "Numbered for this list, by priority and due date", [
            ...compact([renderOmission(items.length, listedIssues.length, "items")]),
            ...items.map((item) => renderItem(data, item, previews)),
          ]),
    ],
  })
}
