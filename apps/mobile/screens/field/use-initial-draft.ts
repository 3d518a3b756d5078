import { getCorrectionAnswers } from "@acrewatt/domain/forms/copy-answers"
import { toManualLocation } from "@acrewatt/domain/forms/field-record"
import { isPointInArea } from "@acrewatt/geo/point-in-area"
import { pick } from "es-toolkit"
import { useState } from "react"
import { useDocument, useProject } from "@/hooks/use-documents"
import { useActiveTemplates, useTemplate } from "@/hooks/use-templates"
import { useUnitSystem, useWorkspace } from "@/hooks/use-workspace"
import { createDraft } from "@/lib/drafts"
import type { Draft } from "@/stores/draft-store"

export type NewRecordParams = {
  projectId: string
  parcelId?: string
  assetId?: string
  latitude?: number
  longitude?: number
}

/** One of `draftId`, `correctsRecordId` and `templateId` selects the form, in this order. */
export type FormFillParams = NewRecordParams & {
  draftId?: string
  correctsRecordId?: string
  templateId?: string
}

/** Returns the stored or new draft that the form starts from. Undefined until its sources have loaded. */
export function useInitialDraft(params: FormFillParams): Draft | undefined {
  const { projectId, draftId, correctsRecordId, latitude = NaN, longitude = NaN } = params
  const { drafts, services, clock, userId } = useWorkspace()
  const unitSystem = useUnitSystem()
  const project = useProject(projectId)
  const original = useDocument(projectId, "records", correctsRecordId)
  const originalTemplate = useTemplate(original)
  const originalParcel = useDocument(projectId, "parcels", original?.parcelId)
  const template = useActiveTemplates().find(({ templateId }) => templateId === params.templateId)
  const [resolved, setResolved] = useState<{ params: FormFillParams; draft: Draft }>()

  function resolveDraft(): Draft | undefined {
    const storedDraft = drafts
      .listItems()
      .find((draft) => draft.id === draftId || draft.correctsRecordId === correctsRecordId)
    if (storedDraft || !project) return storedDraft

    const identity = { id: services.createId(), authorId: userId, createdAt: clock.getTimeMs() }
    if (original && originalTemplate) {
      const { location, parcelId } = original
      const isLinkedByLocation =
        location && originalParcel && isPointInArea(location, originalParcel.geometry)
      return createDraft(project, originalTemplate, {
        ...identity,
        ...pick(original, ["parcelId", "assetId", "location", "recordDate"]),
        isParcelChosen: parcelId !== null && !isLinkedByLocation,
        correctsRecordId: original.id,
        unitSystem,
        answers: getCorrectionAnswers(originalTemplate, original.values),
      })
    }
    if (correctsRecordId || !template) return undefined
    const hasPoint = Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180
    return createDraft(project, template, {
      ...identity,
      unitSystem,
      parcelId: params.parcelId ?? null,
      assetId: params.assetId ?? null,
      location: hasPoint ? toManualLocation({ latitude, longitude }) : null,
    })
  }

  if (resolved && (resolved.params === params || resolved.draft.id === draftId))
    return resolved.draft
  const draft = resolveDraft()
  if (draft) setResolved({ params, draft })
  return draft
}
