import { MAX_FILES_PER_RECORD, toAnswerList } from "@acrewatt/domain/forms/answers"
import { isFileFieldType, type TemplateField } from "@acrewatt/domain/forms/template"
import type { Project } from "@acrewatt/domain/projects/project"
import { without } from "es-toolkit"
import { useEffect, useEffectEvent, useState } from "react"
import type { FormFile, FormHost } from "@/components/form/inputs/input-props"
import { useAction } from "@/hooks/use-action"
import { useAttachFiles } from "@/hooks/use-attach-files"
import { useDocuments } from "@/hooks/use-documents"
import { useServices } from "@/hooks/use-services"
import { useWorkspace } from "@/hooks/use-workspace"
import { requestConfirmation } from "@/lib/confirmation"
import type { PickedFile } from "@/services/file-picker"
import { discardAttachments } from "@/sync/discards"
import type { DraftForm } from "./use-draft-form"

const FILE_LIMIT_MESSAGE = `A record holds at most ${MAX_FILES_PER_RECORD} files. Add the rest to another record.`

export interface DraftFiles extends Omit<FormHost, "openPinPicker"> {
  /** Why files of the latest pick were not added, by field key. */
  fileErrors: Record<string, string>
}

export function useDraftFiles(project: Project, form: DraftForm): DraftFiles {
  const { draft, template, getValues, setValue, autosave } = form
  const { filePicker } = useServices()
  const workspace = useWorkspace()
  const attachFiles = useAttachFiles(project)
  const mediaItems = useDocuments(project.id, "media")
  const [fileErrors, setFileErrors] = useState<Record<string, string>>({})

  function findFile(mediaId: string): FormFile | undefined {
    const ownAttachment = draft.attachments.find(({ id }) => id === mediaId)
    const attachment = ownAttachment ?? mediaItems.find(({ id }) => id === mediaId)
    return attachment && { attachment, isLocked: !ownAttachment }
  }

  /** Adds each file as soon as it is copied, and returns the messages of those that were refused. */
  async function appendFiles(
    { key, type }: TemplateField,
    pickedFiles: PickedFile[],
  ): Promise<string[]> {
    if (!isFileFieldType(type))
      throw new TypeError(`type of field ${key} must be a file type, received ${type}`)
    const messages: string[] = []
    for (const file of pickedFiles) {
      if (getValues().attachments.length >= MAX_FILES_PER_RECORD)
        return [...messages, FILE_LIMIT_MESSAGE]
      const { attachments, errorMessages } = await attachFiles([file], type)
      messages.push(...errorMessages)
      setValue("attachments", [...getValues().attachments, ...attachments])
      setValue(`answers.${key}`, [
        ...toAnswerList(getValues().answers[key]),
        ...attachments.map(({ id }) => id),
      ])
    }
    return messages
  }

  const addFiles = useAction(
    async (field: TemplateField, pickFiles: () => Promise<PickedFile[]>) => {
      try {
        setValue("pickerFieldKey", field.key)
        await autosave.saveNow()
        const messages = await appendFiles(field, await pickFiles())
        setFileErrors({ [field.key]: messages.join("\n") })
      } finally {
        setValue("pickerFieldKey", null)
      }
    },
  )

  const removeFile = useAction(async ({ key, type }: TemplateField, mediaId: string) => {
    const isConfirmed = await requestConfirmation({
      title: `Remove this ${type}?`,
      message: "It will not be part of this record.",
      confirmLabel: "Remove",
      isDestructive: true,
    })
    if (!isConfirmed) return
    const removed = getValues().attachments.filter(({ id }) => id === mediaId)
    await discardAttachments(workspace, project.id, removed, () => {
      const remaining = getValues().attachments.filter(({ id }) => id !== mediaId)
      setValue(`answers.${key}`, without(toAnswerList(getValues().answers[key]), mediaId))
      setValue("attachments", remaining)
      return autosave.saveNow()
    })
  })

  function setCaption(mediaId: string, caption: string): void {
    const index = getValues().attachments.findIndex(({ id }) => id === mediaId)
    setValue(`attachments.${index}.caption`, caption)
  }

  const recoverPendingFiles = useEffectEvent(() => {
    const field = template.fields.find(({ key }) => key === draft.pickerFieldKey)
    if (field) addFiles.run(field, filePicker.getPendingFiles)
  })
  useEffect(() => recoverPendingFiles(), [])

  return {
    projectId: project.id,
    attachingKey: draft.pickerFieldKey,
    fileErrors,
    findFile,
    addFiles: addFiles.run,
    removeFile: removeFile.run,
    setCaption,
  }
}
