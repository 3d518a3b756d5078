import { isLocationAnswer } from "@acrewatt/domain/forms/answers"
import { toManualLocation } from "@acrewatt/domain/forms/field-record"
import type { GeoPoint } from "@acrewatt/domain/geometry"
import type { Project } from "@acrewatt/domain/projects/project"
import { getInteriorPoint } from "@acrewatt/geo/point-in-area"
import { type ReactNode, useEffect, useMemo } from "react"
import { Keyboard } from "react-native"
import { createParcelOverlay } from "@/components/map/overlays/parcel-overlay"
import { PinPicker } from "@/components/map/pin-picker"
import { useDocument, useDocuments } from "@/hooks/use-documents"
import { useThemeColors } from "@/hooks/use-theme-colors"
import { isFixOutsideParcel } from "./is-fix-outside-parcel"
import type { DraftForm } from "./use-draft-form"

export type LocationPath = "location" | `answers.${string}`

interface FormPinPickerProps {
  project: Project
  form: DraftForm
  path: LocationPath
  onClose: () => void
}

/** Starts at the best known position: the current value, the record, its asset or its parcel. */
export function FormPinPicker({ project, form, path, onClose }: FormPinPickerProps): ReactNode {
  const { draft } = form
  const colors = useThemeColors()
  const parcels = useDocuments(project.id, "parcels")
  const parcel = useDocument(project.id, "parcels", draft.parcelId)
  const asset = useDocument(project.id, "assets", draft.assetId)
  const parcelOverlay = useMemo(() => createParcelOverlay(parcels, colors), [parcels, colors])
  useEffect(() => Keyboard.dismiss(), [])

  const value = form.getValues(path)
  const subjectPoint = asset?.location ?? (parcel ? getInteriorPoint(parcel.geometry) : null)
  const currentPoint = isLocationAnswer(value) ? value : draft.location
  const startsOnSubject = !currentPoint || isFixOutsideParcel(currentPoint, parcel)

  function confirmPin(point: GeoPoint): void {
    form.setValue(path, toManualLocation(point))
    onClose()
  }

  return (
    <PinPicker
      boundary={project.boundary}
      initialPoint={startsOnSubject ? subjectPoint : currentPoint}
      overlays={[parcelOverlay]}
      onConfirm={confirmPin}
      onCancel={onClose}
    />
  )
}
