import { getParcelTitle } from "@acrewatt/domain/land/parcel"
import { isPointInArea } from "@acrewatt/geo/point-in-area"
import { type ReactNode, useEffect, useEffectEvent, useMemo } from "react"
import { LocationField } from "@/components/form/location-field"
import { useDocument, useDocuments } from "@/hooks/use-documents"
import { useIsDraftStored } from "@/hooks/use-records"
import { isFixOutsideParcel } from "./is-fix-outside-parcel"
import type { DraftForm } from "./use-draft-form"

const OUTSIDE_PARCEL_HINT = "This position is outside the parcel. Tap it to drop a pin instead."

/** Links the draft to the parcel that contains its location, unless another parcel was chosen. */
function useParcelLink({ draft, setValue }: DraftForm): void {
  const parcels = useDocuments(draft.projectId, "parcels")
  const { latitude, longitude } = draft.location ?? {}
  const containingIds = useMemo(() => {
    if (latitude === undefined || longitude === undefined) return []
    return parcels
      .filter(({ geometry }) => isPointInArea({ latitude, longitude }, geometry))
      .map(({ id }) => id)
  }, [parcels, latitude, longitude])

  const updateLink = useEffectEvent(() => {
    // Parcels can overlap, so the linked one is kept while it contains the location.
    const parcelId = containingIds.find((id) => id === draft.parcelId) ?? containingIds[0] ?? null
    if (!draft.isParcelChosen && parcelId !== draft.parcelId) setValue("parcelId", parcelId)
  })
  useEffect(() => updateLink(), [containingIds])
}

export function RecordLocationField({
  form,
  onOpenPinPicker,
}: {
  form: DraftForm
  onOpenPinPicker: () => void
}): ReactNode {
  const { id, projectId, parcelId, assetId, location } = form.draft
  const parcel = useDocument(projectId, "parcels", parcelId)
  const asset = useDocument(projectId, "assets", assetId)
  const isStored = useIsDraftStored(id)
  useParcelLink(form)

  const hasSubjectField =
    form.template.purpose === "lease" || form.template.purpose === "inspection"
  const subject = asset?.label ?? (parcel && getParcelTitle(parcel))
  return (
    <LocationField
      label="Location"
      isRequired
      title={hasSubjectField ? undefined : subject}
      hint={isFixOutsideParcel(location, parcel) ? OUTSIDE_PARCEL_HINT : undefined}
      error={form.getError("location")}
      // A stored draft may be reopened far from the site.
      startsSearching={location === null && !isStored}
      value={location}
      onChange={(nextLocation) => form.setValue("location", nextLocation)}
      onOpenPinPicker={onOpenPinPicker}
    />
  )
}
