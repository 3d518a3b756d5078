import { LEASE_STATUS_LABELS } from "../../land/parcel"
import { SHORT_TEXT_LENGTH, type TemplateDefinition } from "../template"

const { contacted, negotiating, signed, declined } = LEASE_STATUS_LABELS

export const LEASE_STATUS_OPTIONS = [contacted, negotiating, signed, declined]

export const NO_CONTACT_OPTION = "Nobody home"

const WHEN_SIGNED = { key: "leaseStatus", value: signed }

export const LAND_TEMPLATES: TemplateDefinition[] = [
  {
    templateId: "landowner-visit",
    version: 1,
    name: "Landowner visit",
    discipline: "land",
    purpose: "lease",
    fields: [
      {
        key: "contactMethod",
        label: "Contact",
        type: "choice",
        required: true,
        options: ["In person", "Phone", "Email", NO_CONTACT_OPTION],
      },
      {
        key: "contactName",
        label: "Spoke with",
        type: "text",
        required: false,
        max: SHORT_TEXT_LENGTH,
      },
      {
        key: "interest",
        label: "Attitude to the project",
        type: "choice",
        required: false,
        options: ["Supportive", "Undecided", "Opposed"],
      },
      {
        key: "concerns",
        label: "Concerns raised",
        type: "multi_choice",
        required: false,
        options: [
          "Payment",
          "Drain tile",
          "Crop damage",
          "Noise",
          "Views",
          "Neighbours",
          "Decommissioning",
        ],
      },
      { key: "notes", label: "Visit notes", type: "text", required: false },
      {
        key: "leaseStatus",
        label: "Lease status",
        type: "choice",
        required: false,
        options: LEASE_STATUS_OPTIONS,
        hint: "Leave this empty to keep the parcel's status.",
      },
      { key: "followUpDate", label: "Follow-up date", type: "date", required: false },
      {
        key: "accessNotes",
        label: "Access notes",
        type: "text",
        required: false,
        hint: "Gates, dogs, whom to call first. This replaces the parcel's access notes.",
      },
      { key: "photos", label: "Photos", type: "photo", required: false },
      { key: "documents", label: "Documents", type: "document", required: false },
    ],
  },
  {
    templateId: "lease",
    version: 1,
    name: "Lease",
    discipline: "land",
    purpose: "lease",
    fields: [
      {
        key: "leaseStatus",
        label: "Lease status",
        type: "choice",
        required: true,
        options: LEASE_STATUS_OPTIONS,
      },
      {
        key: "declineReason",
        label: "Reason for declining",
        type: "text",
        required: true,
        visibleWhen: { key: "leaseStatus", value: declined },
      },
      {
        key: "agreementType",
        label: "Agreement",
        type: "choice",
        required: false,
        options: ["Option to lease", "Lease", "Easement", "Neighbour agreement"],
      },
      {
        key: "lessorName",
        label: "Lessor",
        type: "text",
        required: false,
        max: SHORT_TEXT_LENGTH,
        hint: "As named on the deed.",
      },
      {
        key: "termYears",
        label: "Term",
        type: "number",
        required: false,
        min: 1,
        max: 99,
        unit: "years",
      },
      {
        key: "annualPayment",
        label: "Annual payment",
        type: "number",
        required: false,
        min: 0,
        hint: "In the currency of the agreement.",
      },
      {
        key: "escalatorPct",
        label: "Annual escalator",
        type: "number",
        required: false,
        min: 0,
        max: 20,
        unit: "%",
      },
      { key: "specialTerms", label: "Special terms", type: "text", required: false },
      {
        key: "signedOn",
        label: "Date signed",
        type: "date",
        required: false,
        visibleWhen: WHEN_SIGNED,
      },
      {
        key: "documents",
        label: "Signed agreement",
        type: "document",
        required: false,
        visibleWhen: WHEN_SIGNED,
      },
      { key: "photos", label: "Photos of the paperwork", type: "photo", required: false },
      {
        key: "signature",
        label: "Landowner's signature",
        type: "signature",
        required: false,
        visibleWhen: WHEN_SIGNED,
      },
      { key: "followUpDate", label: "Follow-up date", type: "date", required: false },
    ],
  },
]
