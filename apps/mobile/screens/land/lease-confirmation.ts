import { LEASE_STATUS_LABELS, type LeaseFields } from "@acrewatt/domain/land/parcel"
import { isEqual } from "es-toolkit"
import { type Confirmation, requestConfirmation } from "@/lib/confirmation"
import { formatCount } from "@/lib/format-number"

/** The earlier values of more parcels are too many to restore after a mistaken tap. */
const MAX_UNCONFIRMED_COUNT = 5

/** Returns what to ask before `changes` are applied to several `parcels`, or null to ask nothing. */
export function getLeaseConfirmation(
  parcels: readonly LeaseFields[],
  changes: Partial<LeaseFields>,
): Confirmation | null {
  const { leaseStatus, contact, followUpDate } = changes
  const countReplaced = (name: keyof LeaseFields): number =>
    parcels.filter((parcel) => parcel[name] && !isEqual(parcel[name], changes[name])).length

  if (leaseStatus) {
    const signedCount = parcels.filter((parcel) => parcel.leaseStatus === "signed").length
    const replacesSigned = leaseStatus !== "signed" && signedCount > 0
    if (!replacesSigned && countReplaced("leaseStatus") <= MAX_UNCONFIRMED_COUNT) return null
    return {
      title: `Mark ${formatCount(parcels.length, "parcel")} as ${LEASE_STATUS_LABELS[leaseStatus].toLowerCase()}?`,
      message: replacesSigned
        ? `${formatCount(signedCount, "signed parcel")} will no longer count as signed, for everyone.`
        : "This replaces the lease status of each one, for everyone.",
      confirmLabel: "Change status",
      isDestructive: replacesSigned,
    }
  }
  if (contact && countReplaced("contact") > 0) {
    return {
      title: `Replace the contact of ${formatCount(countReplaced("contact"), "other parcel")}?`,
      message: "A different contact is saved there. This cannot be undone.",
      confirmLabel: "Replace",
      isDestructive: true,
    }
  }
  if (followUpDate !== undefined && countReplaced("followUpDate") > MAX_UNCONFIRMED_COUNT) {
    const confirmLabel = followUpDate ? "Replace" : "Remove"
    return {
      title: `${confirmLabel} ${formatCount(countReplaced("followUpDate"), "follow-up date")}?`,
      message: "The dates that these parcels have now are not kept. This cannot be undone.",
      confirmLabel,
      isDestructive: true,
    }
  }
  return null
}

export async function confirmLeaseChanges(
  parcels: readonly LeaseFields[],
  changes: Partial<LeaseFields>,
): Promise<boolean> {
  const confirmation = getLeaseConfirmation(parcels, changes)
  return confirmation === null || requestConfirmation(confirmation)
}
