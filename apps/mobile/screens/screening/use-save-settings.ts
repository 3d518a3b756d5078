import type { Access } from "@acrewatt/domain/accounts/access"
import type { Project } from "@acrewatt/domain/projects/project"
import { getScreeningSettings } from "@acrewatt/domain/screening/default-settings"
import type { ScreeningSettings } from "@acrewatt/domain/screening/screening-settings"
import { buildUpdate } from "@acrewatt/domain/sync/document-write"
import { useAccess, useActor } from "@/hooks/use-access"
import { useMemberName } from "@/hooks/use-documents"
import { useWorkspace } from "@/hooks/use-workspace"

interface SettingsSaver {
  access: Access
  saveSettings: (changes: Partial<ScreeningSettings>) => Promise<void>
}

/** The screening settings are part of the project, which only its creator edits. */
export function useSaveSettings(project: Project): SettingsSaver {
  const { writer } = useWorkspace()
  const access = useAccess("editProjects")
  const isCreator = useActor().id === project.createdBy
  const creatorName = useMemberName(project.createdBy)

  return {
    access: isCreator
      ? access
      : { isAllowed: false, cause: "role", reason: `${creatorName} sets the project's defaults.` },
    async saveSettings(changes) {
      const screening = { ...getScreeningSettings(project), ...changes }
      await writer.saveWrites({
        projectId: project.id,
        label: `Screening settings of ${project.name}`,
        writes: [buildUpdate("projects", project.id, { screening })],
      })
    },
  }
}
