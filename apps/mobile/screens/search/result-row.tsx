import type { CalendarDate } from "@acrewatt/domain/calendar-date"
import type { RecordEntry } from "@acrewatt/domain/forms/field-record"
import type { Issue } from "@acrewatt/domain/issues/issue"
import type { CandidateSite } from "@acrewatt/domain/screening/candidate-site"
import { compact, uniq } from "es-toolkit"
import type { ReactNode } from "react"
import { DocumentRow } from "@/components/documents/document-row"
import { RecordRow } from "@/components/form/record-row"
import { ParcelRow } from "@/components/land/parcel-row"
import { AssetRow } from "@/components/operation/asset-row"
import { SiteRow } from "@/components/screening/site-row"
import { IssueRow } from "@/components/work/issue-row"
import { useDocument } from "@/hooks/use-documents"
import { useSiteAssessment } from "@/hooks/use-site-assessments"
import { useTemplate } from "@/hooks/use-templates"
import { useUnitSystem } from "@/hooks/use-workspace"
import { formatAnswer } from "@/lib/format-answer"
import { isSearchableField } from "@/lib/record-search"
import { createSearchMatcher, normalizeSearchText } from "@/lib/search"
import { findExcerpt } from "./excerpt"
import type { SearchResult } from "./search-results"

function SiteResult({ site }: { site: CandidateSite }): ReactNode {
  return <SiteRow site={site} assessment={useSiteAssessment(site)} />
}

function RecordResult({ entry, query }: { entry: RecordEntry; query: string }): ReactNode {
  const { name = "", fields = [] } = useTemplate(entry) ?? {}
  const unitSystem = useUnitSystem()
  // If `query` matches the template name, the row keeps its default summary.
  if (createSearchMatcher(query)(normalizeSearchText(name))) return <RecordRow entry={entry} />

  const answers = fields.filter(isSearchableField).flatMap((field) => {
    const value = entry.values[field.key]
    return value === undefined ? [] : [formatAnswer(field, value, unitSystem)]
  })
  return <RecordRow entry={entry} excerpt={findExcerpt(answers, query)} />
}

interface IssueResultProps {
  issue: Issue
  query: string
  today: CalendarDate
}

function IssueResult({ issue, query, today }: IssueResultProps): ReactNode {
  const asset = useDocument(issue.projectId, "assets", issue.assetId)
  const details = compact([asset?.label, findExcerpt([issue.description], query)])
  return <IssueRow issue={issue} today={today} subtitle={details.join(" · ")} />
}

interface ResultRowProps {
  result: SearchResult
  query: string
  today: CalendarDate
}

export function ResultRow({ result: { kind, item }, query, today }: ResultRowProps): ReactNode {
  switch (kind) {
    case "sites":
      return <SiteResult site={item} />
    case "parcels": {
      const names = uniq(compact([item.ownerRef, item.contact?.name]))
      return <ParcelRow parcel={item} today={today} subtitle={names.join(" · ")} />
    }
    case "assets":
      return <AssetRow asset={item} />
    case "issues":
      return <IssueResult issue={item} query={query} today={today} />
    case "documents":
      return <DocumentRow entry={item} />
    case "records":
      return <RecordResult entry={item} query={query} />
  }
}
