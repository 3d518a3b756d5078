// The texts that both a list and the project search match. Each is already normalized.
import type { Issue } from "@acrewatt/domain/issues/issue"
import type { Parcel } from "@acrewatt/domain/land/parcel"
import { type Asset, ASSET_TYPE_LABELS } from "@acrewatt/domain/operation/asset"
import { normalizeSearchText } from "./search"

export function getParcelSearchText({ parcelNumber, ownerRef, contact }: Parcel): string {
  return normalizeSearchText(`parcel ${parcelNumber} ${ownerRef} ${contact?.name ?? ""}`)
}

export function getIssueSearchText({ title, description }: Issue): string {
  return normalizeSearchText(`${title} ${description}`)
}

export function getAssetSearchText({ label, type }: Asset): string {
  return normalizeSearchText(`${label} ${ASSET_TYPE_LABELS[type]}`)
}
