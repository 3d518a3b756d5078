import { toManualLocation } from "@acrewatt/domain/forms/field-record"
import { isFollowUpCompleted } from "@acrewatt/domain/land/lease-form"
import { LEASE_STATUS_LABELS, type Parcel } from "@acrewatt/domain/land/parcel"
import { canUpdateLease, LEASE_ACCESS_MESSAGE } from "@acrewatt/domain/land/update-lease"
import { ASSET_TYPE_LABELS } from "@acrewatt/domain/operation/asset"
import { sortByLabel } from "@acrewatt/domain/sort-by-keys"
import { isEqual } from "es-toolkit"
import CalendarCheck from "lucide-react-native/icons/calendar-check"
import Grid2x2 from "lucide-react-native/icons/grid-2x2"
import Wrench from "lucide-react-native/icons/wrench"
import { type ReactNode, useMemo } from "react"
import { Banner } from "@/components/ui/banner"
import { useAccess, useActor } from "@/hooks/use-access"
import { useDocument, useDocuments } from "@/hooks/use-documents"
import { formatDate } from "@/lib/format-date"
import { listRequiredLinks } from "./draft-errors"
import { LinkField } from "./link-field"
import type { DraftForm } from "./use-draft-form"

/** Says what submitting does to the parcel's follow-up, if one is due. */
function FollowUpBanner({
  form: { draft },
  parcel,
}: {
  form: DraftForm
  parcel: Parcel
}): ReactNode {
  if (!parcel.followUpDate || !isFollowUpCompleted(parcel, draft, {})) return null
  const date = formatDate(parcel.followUpDate)
  const message = isFollowUpCompleted(parcel, draft, draft.answers)
    ? `This completes the follow-up of ${date}. You can set the next one below.`
    : `The follow-up of ${date} stays due, unless you set a new date below.`
  return <Banner tone="info" icon={CalendarCheck} message={message} className="mt-2" />
}

export function ParcelField({ form }: { form: DraftForm }): ReactNode {
  const { projectId, parcelId, correctsRecordId } = form.draft
  const parcels = useDocuments(projectId, "parcels")
  const parcel = useDocument(projectId, "parcels", parcelId)
  const original = useDocument(projectId, "records", correctsRecordId)
  const originalParcel = useDocument(projectId, "parcels", original?.parcelId)
  const actor = useActor()
  const access = useAccess("updateLeases")
  const options = useMemo(
    () =>
      sortByLabel(parcels, ({ parcelNumber }) => parcelNumber).map(
        ({ id, parcelNumber, ownerRef, leaseStatus }) => ({
          value: id,
          label: `Parcel ${parcelNumber}`,
          description: [ownerRef, LEASE_STATUS_LABELS[leaseStatus]].filter(Boolean).join(" · "),
        }),
      ),
    [parcels],
  )

  function chooseParcel(id: string): void {
    form.setValue("isParcelChosen", true)
    form.setValue("parcelId", id)
  }

  return (
    <>
      <LinkField
        label="Parcel"
        noun="parcel"
        icon={Grid2x2}
        isRequired={listRequiredLinks(form.draft, form.template).includes("parcelId")}
        error={form.getError("parcelId")}
        options={options}
        value={parcelId}
        onChange={chooseParcel}
      />
      {parcel && canUpdateLease(actor, parcel) && <FollowUpBanner form={form} parcel={parcel} />}
      {parcel && !canUpdateLease(actor, parcel) && (
        <Banner
          tone="warning"
          message={`This record will not change the parcel. ${access.isAllowed ? LEASE_ACCESS_MESSAGE : access.reason}`}
          className="mt-2"
        />
      )}
      {originalParcel && originalParcel.id !== parcelId && (
        <Banner
          tone="warning"
          message={`This does not undo any change to parcel ${originalParcel.parcelNumber}. Check its lease status.`}
          className="mt-2"
        />
      )}
    </>
  )
}

export function AssetField({ form }: { form: DraftForm }): ReactNode {
  const assets = useDocuments(form.draft.projectId, "assets")
  const options = useMemo(
    () =>
      sortByLabel(assets, ({ label }) => label).map(({ id, label, type }) => ({
        value: id,
        label,
        description: ASSET_TYPE_LABELS[type],
      })),
    [assets],
  )

  function chooseAsset(id: string): void {
    // A form that is opened from an asset starts with a pin on it, which follows the choice.
    const isPinOnAsset = assets.some(({ location }) =>
      isEqual(toManualLocation(location), form.draft.location),
    )
    const chosenAsset = assets.find((asset) => asset.id === id)
    form.setValue("assetId", id)
    if (isPinOnAsset && chosenAsset)
      form.setValue("location", toManualLocation(chosenAsset.location))
  }

  return (
    <LinkField
      label="Asset"
      noun="asset"
      icon={Wrench}
      isRequired
      error={form.getError("assetId")}
      options={options}
      value={form.draft.assetId}
      onChange={chooseAsset}
    />
  )
}
