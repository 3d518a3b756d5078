import { useNavigation } from "@react-navigation/native"
import { useEffect } from "react"
import { useWorkspace } from "./use-workspace"

/** Reopens, at start, the form whose picker was open when the system terminated the app. */
export function useInterruptedDraft(): void {
  const navigation = useNavigation()
  const { drafts, view } = useWorkspace()

  useEffect(() => {
    const draft = drafts
      .listItems()
      .find(
        ({ pickerFieldKey, projectId }) =>
          pickerFieldKey !== null &&
          view.getDocument(projectId, "projects", projectId)?.deletedAt === null,
      )
    if (draft) navigation.navigate("FormFill", { projectId: draft.projectId, draftId: draft.id })
  }, [drafts, view, navigation])
}
