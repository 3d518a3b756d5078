import type { Project } from "@acrewatt/domain/projects/project"
import type { ReactNode } from "react"
import { Chip } from "@/components/ui/chip"
import { useDocuments, useLoadStatus } from "@/hooks/use-documents"
import { useLeaseCapacity } from "@/hooks/use-lease-capacity"
import { useSiteAssessments } from "@/hooks/use-site-assessments"
import { useUnitSystem } from "@/hooks/use-workspace"
import {
  type Evidence,
  getGridEvidence,
  getIssueEvidence,
  getLeaseEvidence,
  getRecordEvidence,
  getResourceEvidence,
  getShortlistEvidence,
} from "./evidence"

function renderEvidence(evidence: Evidence | null): ReactNode {
  return evidence && <Chip {...evidence} />
}

// The next three are components so that their geometry is computed only while their item is shown.

function ResourceChip({ project }: { project: Project }): ReactNode {
  return renderEvidence(
    getResourceEvidence(useSiteAssessments(project.id) ?? [], project.technology),
  )
}

function GridChip({ projectId }: { projectId: string }): ReactNode {
  return renderEvidence(getGridEvidence(useSiteAssessments(projectId) ?? [], useUnitSystem()))
}

function LeaseChip({ project }: { project: Project }): ReactNode {
  const parcels = useDocuments(project.id, "parcels")
  return renderEvidence(getLeaseEvidence(parcels, useLeaseCapacity(project.id), project.capacityMw))
}

/** Live evidence for the default checklist item `itemId`, if the project has any. */
export function EvidenceChip({ project, itemId }: { project: Project; itemId: string }): ReactNode {
  const sites = useDocuments(project.id, "sites")
  const issues = useDocuments(project.id, "issues")
  const records = useDocuments(project.id, "records")
  if (useLoadStatus(project.id) !== "ready") return null

  switch (itemId) {
    case "resource":
      return sites.length > 0 && <ResourceChip project={project} />
    case "grid-options":
      return sites.length > 0 && <GridChip projectId={project.id} />
    case "fatal-flaw-review":
      return renderEvidence(getShortlistEvidence(sites))
    case "site-visit":
      return renderEvidence(getRecordEvidence(records, "site-survey", "site survey"))
    case "site-control":
      return <LeaseChip project={project} />
    case "environmental-surveys":
      return renderEvidence(getRecordEvidence(records, "environmental-observation", "observation"))
    case "mechanical-completion":
      return renderEvidence(getRecordEvidence(records, "daily-construction-report", "daily report"))
    case "punch-items":
      return renderEvidence(getIssueEvidence(issues))
    case "commissioning":
      return renderEvidence(getRecordEvidence(records, "electrical-test", "electrical test"))
    default:
      return null
  }
}
