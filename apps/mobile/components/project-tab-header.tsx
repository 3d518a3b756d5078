import { type Project, TECHNOLOGY_LABELS } from "@acrewatt/domain/projects/project"
import type { ReactNode } from "react"
import { StatusBanners } from "@/components/status-banners"
import { ScreenHeader } from "@/components/ui/screen-header"
import { formatCapacity } from "@/lib/units"

/** The props of each tab of Project home. */
export interface ProjectTabProps {
  project: Project
}

/** Returns "Wind · 180 MW". */
export function describeProject({ technology, capacityMw }: Project): string {
  return `${TECHNOLOGY_LABELS[technology]} · ${formatCapacity(capacityMw)}`
}

export function ProjectTabHeader({
  project,
  trailing,
}: ProjectTabProps & { trailing?: ReactNode }): ReactNode {
  return (
    <>
      <ScreenHeader title={project.name} subtitle={describeProject(project)} trailing={trailing} />
      <StatusBanners className="mx-4 mb-2" />
    </>
  )
}
