import { DISCIPLINE_LABELS } from "@acrewatt/domain/forms/template"
import { format } from "date-fns"
import { range } from "es-toolkit"
import {
  grayscale,
  PageSizes,
  PDFDocument,
  type PDFFont,
  type PDFPage,
  rgb,
  StandardFonts,
} from "pdf-lib"
import { buildOutlinePath } from "../../../apps/mobile/lib/outline-path"
import { TEST_USER_NAMES } from "../../test-logins"
import type { DemoProject } from "../demo-projects"
import { getTimeDaysAgo } from "../demo-values"
import type { DemoDocument } from "./demo-documents"

const INK = grayscale(0.1)
const LAND = rgb(0.89, 0.94, 0.85)
const EQUIPMENT = rgb(0.16, 0.32, 0.62)
const ROAD = rgb(0.75, 0.45, 0.15)

interface PdfContent {
  pdf: PDFDocument
  regularFont: PDFFont
  boldFont: PDFFont
  project: DemoProject
  document: DemoDocument
  version: number
}

/** Draws the boundary with schematic equipment in a square whose top left corner is `x`, `y`. */
function drawSitePlan(
  page: PDFPage,
  { project, version }: PdfContent,
  x: number,
  y: number,
  size: number,
): void {
  const placement = { x, y, scale: size / 100 }
  page.drawSvgPath(buildOutlinePath(project.boundary, 100), {
    ...placement,
    color: LAND,
    borderColor: INK,
    borderWidth: 0.3,
  })
  const rowOffsets = range(3).map((rowIndex) => 36 + rowIndex * 13)
  const roads = `M50 36V74${rowOffsets.map((offset) => `M28 ${offset}H62`).join("")}`
  page.drawSvgPath(roads, { ...placement, borderColor: ROAD, borderWidth: 0.4 })

  const symbol =
    project.technology === "solar"
      ? "m-3 -5h6v4h-6z"
      : "m-1.3 0a1.3 1.3 0 1 0 2.6 0a1.3 1.3 0 1 0 -2.6 0z"
  const spacing = 34 / (version + 2)
  const symbols = rowOffsets.flatMap((offset) =>
    range(version + 3).map((index) => `M${28 + index * spacing} ${offset}${symbol}`),
  )
  page.drawSvgPath(symbols.join(""), { ...placement, color: EQUIPMENT })
}

function addDrawingPage(content: PdfContent): void {
  const { pdf, regularFont, boldFont, project, document, version } = content
  const page = pdf.addPage([792, 612])
  page.drawSvgPath("M20 20H772V592H20ZM600 20V592", {
    x: 0,
    y: 612,
    borderColor: INK,
    borderWidth: 1.5,
  })
  page.drawSvgPath("M60 44L72 88L60 78L48 88Z", { x: 0, y: 612, color: INK })
  drawSitePlan(page, content, -40, 656, 700)

  const titleBlock = {
    PROJECT: project.name,
    DRAWING: document.title,
    REVISION: String(version),
    "DRAWN BY": TEST_USER_NAMES[document.author],
    NOTE: "Fictional. Not to scale.",
  }
  for (const [index, [label, value]] of Object.entries(titleBlock).entries()) {
    const y = 560 - index * 104
    page.drawText(label, { x: 614, y, size: 10, font: regularFont })
    page.drawText(value, {
      x: 614,
      y: y - 24,
      size: 17,
      font: boldFont,
      maxWidth: 150,
      lineHeight: 20,
    })
  }
}

function addReportPage(content: PdfContent): void {
  const { pdf, regularFont, boldFont, project, document, version } = content
  const page = pdf.addPage(PageSizes.Letter)
  const subtitle = `${project.name} · ${DISCIPLINE_LABELS[document.discipline]} · Revision ${version}`
  page.drawRectangle({ x: 0, y: 732, width: 612, height: 60, color: EQUIPMENT })
  page.drawText("TALLGRASS RENEWABLES", {
    x: 56,
    y: 756,
    size: 14,
    font: boldFont,
    color: grayscale(1),
  })
  page.drawText(document.title, { x: 56, y: 664, size: 26, font: boldFont })
  page.drawText(subtitle, { x: 56, y: 636, size: 14, font: regularFont })
  page.drawText("Summary", { x: 56, y: 580, size: 16, font: boldFont })
  page.drawText(document.summary ?? "", {
    x: 56,
    y: 554,
    size: 14,
    font: regularFont,
    maxWidth: 500,
    lineHeight: 21,
  })
  drawSitePlan(page, content, 56, 510, 500)
}

function addRevisionPage({ pdf, regularFont, boldFont, document, version }: PdfContent): void {
  const { width, height } = pdf.getPage(0).getSize()
  const page = pdf.addPage([width, height])
  const lines = document.versions
    .slice(0, version)
    .map(
      ([, ageDays], index) =>
        `Revision ${index + 1}, issued on ${format(getTimeDaysAgo(ageDays), "d MMMM yyyy")} by ${TEST_USER_NAMES[document.author]}`,
    )
  page.drawText("Revision history", { x: 56, y: height - 80, size: 20, font: boldFont })
  page.drawText(lines.join("\n"), { x: 56, y: height - 116, size: 14, font: regularFont })
}

export async function renderDemoPdf(
  project: DemoProject,
  document: DemoDocument,
  version: number,
): Promise<Uint8Array> {
  const pdf = await PDFDocument.create()
  const regularFont = await pdf.embedFont(StandardFonts.Helvetica)
  const boldFont = await pdf.embedFont(StandardFonts.HelveticaBold)
  const content = { pdf, regularFont, boldFont, project, document, version }
  if (document.summary) addReportPage(content)
  else addDrawingPage(content)
  addRevisionPage(content)
  return pdf.save()
}
