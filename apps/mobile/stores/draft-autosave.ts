import { isAnswered } from "@acrewatt/domain/forms/answers"
import { cloneDeep, isEqual, pickBy } from "es-toolkit"
import pLimit from "p-limit"
import type { Draft } from "./draft-store"
import type { ItemStore } from "./item-store"

/** Saves one open form. Its steps run in order, and each reads the form values when it starts. */
export interface DraftAutosave {
  /** Saves the draft, unless it is new and the user has not entered anything yet. */
  saveChanges: () => Promise<void>
  saveNow: () => Promise<void>
  /** Runs the step that submits or deletes the draft. After it succeeds, nothing is saved again. */
  finishWith: (step: (draft: Draft) => Promise<void>) => Promise<void>
}

/** A GPS `location` and its `parcelId` are set automatically, so they do not count as input. */
function getUserInput({ answers, assetId, recordDate, location }: Draft): unknown[] {
  const manualPin = location?.source === "manual" ? location : null
  return [pickBy(answers, isAnswered), assetId, recordDate, manualPin]
}

export function createDraftAutosave(
  drafts: ItemStore<Draft>,
  getFormValues: () => Draft,
): DraftAutosave {
  const runSerially = pLimit(1)
  // The form mutates its values in place.
  const getDraft = (): Draft => cloneDeep(getFormValues())
  const initialInput = getUserInput(getDraft())
  let isFinished = false

  async function saveDraft(draft: Draft): Promise<void> {
    if (!isFinished && !isEqual(draft, drafts.getItem(draft.id))) await drafts.saveItem(draft)
  }

  return {
    saveChanges: () =>
      runSerially(async () => {
        const draft = getDraft()
        if (drafts.getItem(draft.id) || !isEqual(getUserInput(draft), initialInput))
          await saveDraft(draft)
      }),

    saveNow: () => runSerially(() => saveDraft(getDraft())),

    finishWith: (step) =>
      runSerially(async () => {
        if (isFinished) return
        await step(getDraft())
        isFinished = true
      }),
  }
}
