import type { Role } from "@acrewatt/domain/accounts/user"
import type { DocumentStatus } from "@acrewatt/domain/documents/document"
import type { Discipline } from "@acrewatt/domain/forms/template"

export interface DemoDocument {
  id: string
  /** The default checklist item that links to this document. */
  checklistItemId?: string
  title: string
  discipline: Discipline
  author: Role
  /** Oldest first. */
  versions: [status: DocumentStatus, ageDays: number][]
  /** The text of a report. A document without it is a drawing. */
  summary?: string
  /** Links the project's first records of this template. */
  linkedTemplateId?: string
}

// oxfmt-ignore
export const DEMO_DOCUMENTS: Record<string, DemoDocument[]> = {
  "north-fork": [
    { id: "desktop-resource-study", checklistItemId: "resource", title: "Desktop resource study", discipline: "survey", author: "admin", versions: [["superseded", 38], ["approved", 27]], summary: "Modelled wind and irradiance both support a hybrid plant. A met mast on the northern ridge is recommended before any turbine layout is fixed." },
    { id: "grid-connection-options", checklistItemId: "grid-options", title: "Grid connection options", discipline: "electrical", author: "admin", versions: [["approved", 16]], summary: "Two points of interconnection were compared. A tap on the existing transmission line is the shorter route and crosses fewer landowners." },
    { id: "critical-issues-analysis", checklistItemId: "fatal-flaw-review", title: "Critical issues analysis", discipline: "environmental", author: "surveyor", versions: [["in_review", 3]], summary: "No fatal flaw was found outside the protected land. Wetlands along the creek and setbacks from homes limit the buildable area." },
  ],
  "cedar-ridge": [
    { id: "site-layout", title: "Turbine and access layout", discipline: "civil", author: "owner", versions: [["superseded", 150], ["approved", 64], ["in_review", 2]], linkedTemplateId: "site-survey" },
    { id: "lease-form", title: "Wind lease and easement form", discipline: "land", author: "landman", versions: [["superseded", 182], ["approved", 160]], summary: "The standard form grants a seven-year development term and a thirty-year operating term, with crop damage payments and a removal bond.", linkedTemplateId: "lease" },
    { id: "title-commitments", checklistItemId: "title", title: "Title commitments", discipline: "land", author: "landman", versions: [["draft", 5]], summary: "Commitments have been received for the signed parcels. Two mortgages need non-disturbance agreements, and one estate is in probate." },
    { id: "boundary-survey", title: "Boundary survey", discipline: "survey", author: "surveyor", versions: [["approved", 96]], linkedTemplateId: "site-survey" },
    { id: "avian-and-wetland-report", checklistItemId: "environmental-surveys", title: "Avian and wetland report", discipline: "environmental", author: "surveyor", versions: [["superseded", 58], ["approved", 24]], summary: "Point counts found low raptor use outside the creek corridor. All delineated wetlands can be avoided by the access roads.", linkedTemplateId: "environmental-observation" },
    { id: "geotechnical-report", checklistItemId: "geotechnical-survey", title: "Geotechnical report", discipline: "civil", author: "contractor", versions: [["in_review", 8]], summary: "Borings met stiff loess over sandstone, with no groundwater above twelve metres. Spread footings are suitable at every position tested." },
    { id: "interconnection-request", checklistItemId: "interconnection-application", title: "Interconnection request", discipline: "electrical", author: "admin", versions: [["approved", 128]], summary: "The request for 180 MW has been accepted into the current study cluster. The study deposit has been paid." },
  ],
  "sand-creek": [
    { id: "site-layout", title: "Array and grading plan", discipline: "civil", author: "admin", versions: [["superseded", 300], ["superseded", 190], ["approved", 75]] },
    { id: "conditional-use-permit", checklistItemId: "permits", title: "Conditional use permit", discipline: "land", author: "owner", versions: [["approved", 21]], summary: "The county board granted the permit on condition of a planted screen along the road and a road use agreement before construction." },
    { id: "wetland-delineation", checklistItemId: "environmental-surveys", title: "Wetland delineation", discipline: "environmental", author: "surveyor", versions: [["approved", 260]], summary: "Three wetlands were delineated along the creek. The array keeps a thirty-metre buffer from each.", linkedTemplateId: "environmental-observation" },
    { id: "generator-interconnection-agreement", checklistItemId: "interconnection-agreement", title: "Generator interconnection agreement", discipline: "electrical", author: "admin", versions: [["superseded", 44], ["in_review", 4]], summary: "The utility has returned the agreement with a revised schedule for network upgrades. The security amount is unchanged." },
    { id: "decommissioning-cost-estimate", checklistItemId: "decommissioning-plan", title: "Decommissioning cost estimate", discipline: "operations", author: "admin", versions: [["approved", 52]], summary: "All equipment is removed to a depth of one metre and the land returned to farming. The bond is reviewed every five years." },
  ],
  "willow-flats": [
    { id: "site-layout", title: "Site plan for construction", discipline: "civil", author: "admin", versions: [["superseded", 170], ["superseded", 118], ["approved", 41]] },
    { id: "cable-routes", title: "Collection cable routes", discipline: "electrical", author: "contractor", versions: [["approved", 110], ["in_review", 3]], linkedTemplateId: "electrical-test" },
    { id: "stormwater-plan", title: "Stormwater pollution prevention plan", discipline: "environmental", author: "contractor", versions: [["approved", 158]], summary: "Silt fence and sediment basins are inspected weekly and after heavy rain. Disturbed ground is seeded within fourteen days." },
    { id: "mechanical-completion-certificate", checklistItemId: "mechanical-completion", title: "Mechanical completion certificate", discipline: "civil", author: "contractor", versions: [["approved", 9]], summary: "Piles, trackers and modules are installed to the approved drawings, subject to the punch list.", linkedTemplateId: "daily-construction-report" },
    { id: "as-built-pile-survey", checklistItemId: "as-builts", title: "As-built pile survey", discipline: "survey", author: "surveyor", versions: [["draft", 6]] },
  ],
  "prairie-gate": [
    { id: "as-built-site-plan", checklistItemId: "as-builts", title: "As-built site plan", discipline: "civil", author: "contractor", versions: [["superseded", 530], ["approved", 492]] },
    { id: "commissioning-report", checklistItemId: "commissioning", title: "Commissioning report", discipline: "electrical", author: "contractor", versions: [["approved", 486]], summary: "All turbines passed their reliability runs, and the substation protection was tested with the utility present." },
    { id: "maintenance-plan", title: "Annual maintenance plan", discipline: "operations", author: "operator", versions: [["approved", 370], ["in_review", 7]], summary: "Scheduled service is planned for the low-wind months. Blades are inspected by drone twice a year.", linkedTemplateId: "turbine-inspection" },
    { id: "emergency-plan", title: "Emergency response plan", discipline: "operations", author: "operator", versions: [["superseded", 470], ["approved", 102]], summary: "Covers tower rescue, fire, ice throw and severe weather. The muster point is the operations building." },
  ],
}
