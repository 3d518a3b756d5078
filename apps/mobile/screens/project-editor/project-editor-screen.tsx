import { NEW_PROJECT_STATE, type Project } from "@acrewatt/domain/projects/project"
import type { ProjectDetails } from "@acrewatt/domain/projects/project-schema"
import { pickChangedFields } from "@acrewatt/domain/sync/changed-fields"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { buildCreate, buildUpdate } from "@acrewatt/domain/sync/document-write"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import type { StaticScreenProps } from "@react-navigation/native"
import { type ReactNode, useState } from "react"
import { MissingItemScreen } from "@/components/load-states"
import { NoAccessScreen } from "@/components/no-access-screen"
import { useAccess } from "@/hooks/use-access"
import { useCreatorAccess } from "@/hooks/use-creator-access"
import { useDocuments, useLoadStatus, useProject } from "@/hooks/use-documents"
import { useWorkspace } from "@/hooks/use-workspace"
import { ProjectForm } from "./project-form"

function NewProject(): ReactNode {
  const { writer, services, clock, orgId, userId } = useWorkspace()
  const access = useAccess("editProjects")
  const [projectId] = useState(services.createId)

  async function createProject(details: ProjectDetails): Promise<string> {
    const fields = {
      ...NEW_PROJECT_STATE,
      ...details,
      orgId,
      screening: null,
      createdBy: userId,
      createdAt: clock.getTimeMs(),
    }
    await writer.saveWrites({
      projectId,
      label: `New project ${details.name}`,
      writes: [buildCreate("projects", projectId, fields)],
    })
    return projectId
  }

  if (!access.isAllowed) return <NoAccessScreen title="New project" reason={access.reason} />
  return <ProjectForm initialDetails={null} sites={[]} onSave={createProject} />
}

function EditProject({ project }: { project: Project }): ReactNode {
  const { writer } = useWorkspace()
  const access = useCreatorAccess("editProjects", project.createdBy)
  const sites = useDocuments(project.id, "sites")
  const loadStatus = useLoadStatus(project.id)
  // Compared with the values on opening, so that a change made meanwhile elsewhere is kept.
  const [initialDetails] = useState<ProjectDetails>(project)

  async function updateProject(details: ProjectDetails): Promise<string> {
    const changes = pickChangedFields(initialDetails, details)
    if (changes.boundary && loadStatus !== "ready") {
      throw new UserFacingError(
        "The boundary can change once the project's sites have downloaded to this phone.",
      )
    }
    if (Object.keys(changes).length > 0) {
      await writer.saveWrites({
        projectId: project.id,
        label: `Changes to ${details.name}`,
        writes: [buildUpdate("projects", project.id, changes)],
      })
    }
    return project.id
  }

  if (!access.isAllowed) return <NoAccessScreen title="Edit project" reason={access.reason} />
  return <ProjectForm initialDetails={initialDetails} sites={sites} onSave={updateProject} />
}

function ExistingProject({ projectId }: { projectId: string }): ReactNode {
  const project = useProject(projectId)
  return project ? (
    <EditProject project={project} />
  ) : (
    <MissingItemScreen scopeId={ORG_SCOPE} noun="project" />
  )
}

export function ProjectEditorScreen({
  route,
}: StaticScreenProps<{ projectId?: string } | undefined>): ReactNode {
  const projectId = route.params?.projectId
  return projectId ? <ExistingProject key={projectId} projectId={projectId} /> : <NewProject />
}
