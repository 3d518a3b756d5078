import { compact } from "es-toolkit"
import { formatCount } from "@/lib/format-number"
import { renderNotice } from "./blocks"
import { type Content, html, type Markup } from "./html"
import type { ReportData } from "./report-data"
import { formatCalendarDate, formatSiteDateTime } from "./report-dates"
import { STYLESHEET } from "./stylesheet"

const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'"

export const REPORT_TITLES = {
  status: "Project status",
  sites: "Site comparison",
  punchList: "Punch list",
  record: "Field record",
}

export type ReportKind = keyof typeof REPORT_TITLES

interface Page {
  kind: ReportKind
  heading: string
  subtitle: string
  content: Content
}

function renderSyncNotice({ copiedAt, unsentChangeCount, project }: ReportData): Content {
  const sentences = compact([
    copiedAt !== null &&
      `Based on data as of ${formatSiteDateTime(copiedAt, project.timeZone)}. Later changes by others may be missing.`,
    unsentChangeCount > 0 &&
      `The preparer has ${formatCount(unsentChangeCount, "change")} to this project waiting to sync, which this report takes into account.`,
  ])
  return sentences.length > 0 && renderNotice(sentences.join(" "), "warning")
}

function renderBody(data: ReportData, { kind, heading, subtitle, content }: Page): Markup {
  const { timeZone } = data.project
  const footerText = `Prepared by ${data.preparerName} on ${formatSiteDateTime(data.preparedAt, timeZone)}. Dates and times are local to the project (${timeZone.replaceAll("_", " ")}).`
  return html`
    <header class="masthead split">
      <h3>${data.organizationName}</h3>
      <span class="fixed"><b>${REPORT_TITLES[kind]}</b> · ${formatCalendarDate(data.today)}</span>
    </header>
    <h1>${heading}</h1>
    <p class="subtitle">${subtitle}</p>
    ${renderSyncNotice(data)} ${content}
    <footer class="caption split"><span>${footerText}</span><b class="fixed">Acrewatt</b></footer>
  `
}

/** Returns a complete HTML document that loads nothing and runs no script. */
export function renderPage(data: ReportData, page: Page): string {
  const title = html`<title>${data.project.name} · ${REPORT_TITLES[page.kind]}</title>`
  return `<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
        ${title.source}
        <style>${STYLESHEET}</style>
      </head>
      <body>${renderBody(data, page).source}</body>
    </html>`
}
