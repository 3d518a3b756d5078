import {
  LEASE_STATUS_LABELS,
  type LeaseStatus,
  matchesLeaseStatus,
  type Parcel,
} from "@acrewatt/domain/land/parcel"
import {
  type CandidateSite,
  matchesSiteStatus,
  SITE_STATUS_LABELS,
  type SiteStatus,
} from "@acrewatt/domain/screening/candidate-site"
import { LEASE_STATUS_TONES, SITE_STATUS_TONES } from "@/lib/tones"
import { buildBreakdown, buildProgressCounter, type StatusScheme } from "./widget-content"
import { defineWidget } from "./widget-definition"

const GROUP = "Sites and land"

const PARCEL_SCHEME: StatusScheme<LeaseStatus> = {
  statuses: ["signed", "negotiating", "contacted", "declined", "unknown"],
  labels: LEASE_STATUS_LABELS,
  tones: LEASE_STATUS_TONES,
  getLink: (leaseStatus) => ({ route: "Parcels", leaseStatus }),
  emptyMessage: "Leases are counted here once parcels are imported or drawn.",
}

const SITE_SCHEME: StatusScheme<SiteStatus> = {
  statuses: ["shortlisted", "candidate", "rejected"],
  labels: SITE_STATUS_LABELS,
  tones: SITE_STATUS_TONES,
  getLink: (status) => ({ route: "Sites", status }),
  emptyMessage: "Candidate sites are counted here once they are imported or drawn.",
}

function countParcels(parcels: readonly Parcel[], leaseStatus: LeaseStatus): number {
  return parcels.filter((parcel) => matchesLeaseStatus(parcel, leaseStatus)).length
}

function countSites(sites: readonly CandidateSite[], status: SiteStatus): number {
  return sites.filter((site) => matchesSiteStatus(site, status)).length
}

export const LAND_WIDGETS = [
  defineWidget({
    kind: "counter",
    source: "secured-capacity",
    title: "Capacity under signed lease",
    group: GROUP,
    inputNames: [],
    computeContent: () => ({ type: "capacity", link: PARCEL_SCHEME.getLink("signed") }),
  }),
  defineWidget({
    kind: "counter",
    source: "parcels/signed",
    title: "Parcels signed",
    group: GROUP,
    inputNames: ["parcels"],
    computeContent: ({ parcels }) =>
      buildProgressCounter(
        countParcels(parcels, "signed"),
        parcels.length,
        PARCEL_SCHEME.getLink("signed"),
      ),
  }),
  defineWidget({
    kind: "status_breakdown",
    source: "parcels",
    title: "Parcels by lease status",
    group: GROUP,
    inputNames: ["parcels"],
    computeContent: ({ parcels }) =>
      buildBreakdown(PARCEL_SCHEME, parcels.length, (status) => countParcels(parcels, status)),
  }),
  defineWidget({
    kind: "counter",
    source: "sites/shortlisted",
    title: "Sites shortlisted",
    group: GROUP,
    inputNames: ["sites"],
    computeContent: ({ sites }) =>
      buildProgressCounter(
        countSites(sites, "shortlisted"),
        sites.length,
        SITE_SCHEME.getLink("shortlisted"),
      ),
  }),
  defineWidget({
    kind: "status_breakdown",
    source: "sites",
    title: "Sites by status",
    group: GROUP,
    inputNames: ["sites"],
    computeContent: ({ sites }) =>
      buildBreakdown(SITE_SCHEME, sites.length, (status) => countSites(sites, status)),
  }),
]
