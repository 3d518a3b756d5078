import type { Issue } from "@acrewatt/domain/issues/issue"
import { buildMediaCreate } from "@acrewatt/domain/media/media-writes"
import type { Project } from "@acrewatt/domain/projects/project"
import { useNavigation } from "@react-navigation/native"
import { useEffect, useEffectEvent, useState } from "react"
import { useAction } from "@/hooks/use-action"
import { useAttachFiles } from "@/hooks/use-attach-files"
import { useServices } from "@/hooks/use-services"
import { useWorkspace } from "@/hooks/use-workspace"
import { showErrorToast } from "@/lib/toast"
import type { PickedFile } from "@/services/file-picker"

interface AddPhotosAction {
  run: (pickFiles: () => Promise<PickedFile[]>) => void
  isPending: boolean
  /** One message for each refused file of the latest selection. */
  errorMessages: string[]
}

export function useAddIssuePhotos(project: Project, issue: Issue): AddPhotosAction {
  const { projectId } = issue
  const navigation = useNavigation()
  const { writer, clock, userId, preferences } = useWorkspace()
  const { filePicker } = useServices()
  const attachFiles = useAttachFiles(project)
  const [errorMessages, setErrorMessages] = useState<string[]>([])

  async function savePhotos(pickedFiles: PickedFile[]): Promise<void> {
    const result = await attachFiles(pickedFiles, "photo")
    setErrorMessages(result.errorMessages)
    if (result.errorMessages.length > 0 && !navigation.isFocused())
      showErrorToast(result.errorMessages.join("\n"))
    const writes = result.attachments.map((attachment) =>
      buildMediaCreate(attachment, {
        projectId,
        ownerType: "issue",
        ownerId: issue.id,
        createdBy: userId,
        createdAt: clock.getTimeMs(),
      }),
    )
    if (writes.length > 0)
      await writer.saveWrites({ projectId, label: `Photos of “${issue.title}”`, writes })
  }

  const addPhotos = useAction(async (pickFiles: () => Promise<PickedFile[]>) => {
    await preferences.saveChanges({ pickerIssueId: issue.id })
    try {
      await savePhotos(await pickFiles())
    } finally {
      await preferences.saveChanges({ pickerIssueId: null })
    }
  })

  // Android can terminate the app while the camera is open, and delivers the photo after the restart.
  const recoverPendingFiles = useEffectEvent(() => {
    if (preferences.getState().pickerIssueId === issue.id) addPhotos.run(filePicker.getPendingFiles)
  })
  useEffect(() => recoverPendingFiles(), [])

  return { ...addPhotos, errorMessages }
}
