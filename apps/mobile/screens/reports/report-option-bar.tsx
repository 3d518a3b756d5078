import { sortBy } from "es-toolkit"
import type { ReactNode } from "react"
import { FilterPills, Pill } from "@/components/ui/pills"
import { useDocuments, useMembers } from "@/hooks/use-documents"
import type { ReportOptions, ReportRequest } from "./build-report"

const PHOTO_OPTIONS = [
  { value: true, label: "With photos" },
  { value: false, label: "Without photos" },
]

const SITE_OPTIONS = [
  { value: false, label: "All sites" },
  { value: true, label: "Shortlisted only" },
]

interface ReportOptionBarProps {
  projectId: string
  request: ReportRequest
  onChange: (changes: Partial<ReportOptions>) => void
}

function PunchListOptionBar({ projectId, request, onChange }: ReportOptionBarProps): ReactNode {
  const assigneeIds = new Set(useDocuments(projectId, "issues").map((issue) => issue.assigneeId))
  const assigneeOptions = useMembers()
    .filter(({ id }) => assigneeIds.has(id))
    .map(({ id, displayName }) => ({ value: id, label: displayName }))

  return (
    <FilterPills<string | null>
      label="Assigned to"
      options={[{ value: null, label: "Everyone" }, ...sortBy(assigneeOptions, ["label"])]}
      value={request.assigneeId}
      onChange={(assigneeId) => onChange({ assigneeId })}
      leading={
        <Pill
          role="checkbox"
          label="Include closed"
          isSelected={request.includesClosed}
          onPress={() => onChange({ includesClosed: !request.includesClosed })}
        />
      }
    />
  )
}

export function ReportOptionBar(props: ReportOptionBarProps): ReactNode {
  const { request, onChange } = props
  if (request.kind === "punchList") return <PunchListOptionBar {...props} />
  if (request.kind === "sites") {
    return (
      <FilterPills
        label="Sites"
        options={SITE_OPTIONS}
        value={request.isShortlistOnly}
        onChange={(isShortlistOnly) => onChange({ isShortlistOnly })}
      />
    )
  }
  if (request.kind !== "status") return null
  return (
    <FilterPills
      label="Photos"
      options={PHOTO_OPTIONS}
      value={request.includesPhotos}
      onChange={(includesPhotos) => onChange({ includesPhotos })}
    />
  )
}
