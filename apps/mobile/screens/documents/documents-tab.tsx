import type { ReactNode } from "react"
import { ProjectTabHeader, type ProjectTabProps } from "@/components/project-tab-header"
import { Screen } from "@/components/ui/screen"

export function DocumentsTab({ project }: ProjectTabProps): ReactNode {
  return (
    <Screen>
      <ProjectTabHeader project={project} />
    </Screen>
  )
}
