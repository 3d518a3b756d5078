import { useNavigation } from "@react-navigation/native"
import { AccessibilityInfo } from "react-native"
import { KeyboardController } from "react-native-keyboard-controller"
import { useAction } from "@/hooks/use-action"
import { useDiscardPrompt } from "@/hooks/use-discard-prompt"
import { useIsOffline, useWorkspace } from "@/hooks/use-workspace"
import { confirmDraftDeletion } from "@/lib/drafts"
import { formatCount } from "@/lib/format-number"
import { playSuccessHaptic } from "@/lib/haptics"
import { showToast } from "@/lib/toast"
import { deleteDraft, submitDraft } from "@/sync/submit-draft"
import { type DraftPath, listDraftErrors } from "./draft-errors"
import type { DraftForm } from "./use-draft-form"

type DraftActions = Record<"submit" | "save" | "remove", ReturnType<typeof useAction<[]>>>

/** The three actions that close a form. */
export function useDraftActions(
  form: DraftForm,
  scrollToField: (path: DraftPath) => void,
): DraftActions {
  const { template, autosave } = form
  const navigation = useNavigation()
  const workspace = useWorkspace()
  const isOffline = useIsOffline()
  const markSaved = useDiscardPrompt(form.saveError !== null || form.draft.pickerFieldKey !== null)

  function closeForm(message: string): void {
    markSaved()
    showToast(message)
    // A second tap can arrive during the screen's exit transition.
    if (navigation.isFocused()) navigation.goBack()
  }

  async function submitValidDraft(): Promise<void> {
    await autosave.finishWith((draft) => submitDraft(workspace, draft, template))
    playSuccessHaptic()
    closeForm(isOffline ? "Saved. It will sync when you have signal." : "Record saved")
  }

  async function showFirstError(): Promise<void> {
    const errors = listDraftErrors(form.getValues(), template)
    // The scroll view restores its offset while the keyboard closes, which would undo the scroll.
    await KeyboardController.dismiss()
    AccessibilityInfo.announceForAccessibility(
      `${formatCount(errors.length, "answer needs", "answers need")} attention`,
    )
    if (errors[0]) scrollToField(errors[0].path)
  }

  async function saveAndClose(): Promise<void> {
    await autosave.saveNow()
    closeForm("Draft saved")
  }

  async function deleteAndClose(): Promise<void> {
    const areFilesKept =
      isOffline && form.draft.attachments.some(({ id }) => workspace.initialDraftMediaIds.has(id))
    if (!(await confirmDraftDeletion(areFilesKept))) return
    await autosave.finishWith((draft) => deleteDraft(workspace, draft))
    closeForm("Draft deleted")
  }

  return {
    submit: useAction(() => form.handleSubmit(submitValidDraft, showFirstError)()),
    save: useAction(saveAndClose),
    remove: useAction(deleteAndClose),
  }
}
