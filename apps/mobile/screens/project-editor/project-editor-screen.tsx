import { NEW_PROJECT_STATE, type Project } from "@acrewatt/domain/projects/project"
import type { ProjectDetails } from "@acrewatt/domain/projects/project-schema"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { buildCreate, buildUpdate } from "@acrewatt/domain/sync/document-write"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import type { StaticScreenProps } from "@react-navigation/native"
import { isEqual, pickBy } from "es-toolkit"
import Lock from "lucide-react-native/icons/lock"
import { type ReactNode, useState } from "react"
import { MissingItemScreen } from "@/components/load-states"
import { EmptyState } from "@/components/ui/empty-state"
import { Screen } from "@/components/ui/screen"
import { CloseButton, ScreenHeader } from "@/components/ui/screen-header"
import { useAccess, useActor } from "@/hooks/use-access"
import { useDocuments, useLoadStatus, useMemberName, useProject } from "@/hooks/use-documents"
import { useWorkspace } from "@/hooks/use-workspace"
import { ProjectForm } from "./project-form"

function LockedScreen({ reason }: { reason: string }): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Project" leading={<CloseButton />} />
      <EmptyState icon={Lock} title="Editing is not available" message={reason} />
    </Screen>
  )
}

function NewProject(): ReactNode {
  const { writer, services, clock, orgId, userId } = useWorkspace()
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

  return <ProjectForm initialDetails={null} sites={[]} onSave={createProject} />
}

function EditProject({ project }: { project: Project }): ReactNode {
  const { writer } = useWorkspace()
  const actor = useActor()
  const creatorName = useMemberName(project.createdBy)
  const sites = useDocuments(project.id, "sites")
  const loadStatus = useLoadStatus(project.id)
  // Compared with the values on opening, so that a change made meanwhile elsewhere is kept.
  const [initialDetails] = useState<ProjectDetails>(project)

  async function updateProject(details: ProjectDetails): Promise<string> {
    const changes = pickBy(details, (value, key) => !isEqual(value, initialDetails[key]))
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

  if (actor.id !== project.createdBy) {
    return <LockedScreen reason={`Only ${creatorName}, who created this project, can edit it.`} />
  }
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
  const access = useAccess("editProjects")
  if (!access.isAllowed) return <LockedScreen reason={access.reason} />
  return projectId ? <ExistingProject key={projectId} projectId={projectId} /> : <NewProject />
}
