import type { StaticParamList } from "@react-navigation/native"
import type { TabName } from "@/navigation/project-home"
import type { RootStack } from "@/navigation/root-stack"
import { listDemoParcels } from "./land/demo-parcels"
import type { SeededOrganization } from "./seed-organization"

export type ScreenName = Exclude<keyof StaticParamList<typeof RootStack>, "ProjectHome"> | TabName

/** Returns a deep link to each screen that shows it with the demo data of `organization`. */
export function getDemoPaths(organization: SeededOrganization): Record<ScreenName, string> {
  const screening = "/projects/north-fork"
  const development = "/projects/cedar-ridge"
  const construction = "/projects/willow-flats"
  const operation = "/projects/prairie-gate"
  const parcelId = listDemoParcels(organization).find(
    ({ projectId, leaseStatus }) => projectId === "cedar-ridge" && leaseStatus === "negotiating",
  )?.id

  return {
    SignIn: "/sign-in",
    SignUp: "/sign-up",
    ResetPassword: "/reset-password",
    CodeSignIn: "/sign-in/code",
    Invitation: "/join/ABCD",
    Welcome: "/welcome",

    Projects: "/",
    ProjectEditor: "/project-editor/cedar-ridge",
    ImportBoundary: "/import-boundary",
    MyWork: "/my-work",
    Portfolio: "/portfolio",
    PortfolioList: "/portfolio/projects",
    PortfolioMap: "/portfolio/map",
    SyncQueue: "/sync",
    ExportUnsent: "/sync/export",
    Templates: "/templates",
    Template: "/templates/site-survey",
    TemplateEditor: "/template-editor?sourceId=site-survey",
    Settings: "/settings",
    Profile: "/settings/profile",
    Organization: "/settings/organization",
    OfflineStorage: "/settings/storage",
    Paywall: "/subscription",
    Members: "/members",
    Member: `/members/${organization.members.landman.id}`,
    InviteMember: "/invite",

    Overview: `${development}/overview`,
    Activity: `${development}/activity`,
    Checklist: `${development}/checklist`,
    ChecklistItem: `${development}/checklist/development/item`,
    RevertPhase: `${development}/move-back`,
    DeleteProject: `${development}/delete`,
    ProjectSearch: `${development}/search`,
    Import: `${development}/import/parcels`,
    Export: `${development}/export`,
    Map: `${development}/map`,
    OfflineDownload: `${development}/offline`,

    Sites: `${screening}/sites`,
    Site: `${screening}/sites/hollis-bench`,
    BuildableArea: `${screening}/sites/hollis-bench/buildable-area`,
    SiteEditor: `${screening}/site-editor?siteId=hollis-bench`,
    SiteWeights: `${screening}/weights`,
    SiteComparison: `${screening}/site-comparison`,
    ConstraintLayers: `${screening}/constraints`,
    ConstraintSketch: `${screening}/constraints/new/dwellings`,

    Parcels: `${development}/parcels`,
    Parcel: `${development}/parcels/${parcelId}`,
    ParcelContact: `${development}/parcels/${parcelId}/contact`,
    ParcelEditor: `${development}/parcel-editor`,

    Field: `${development}/field`,
    TemplatePicker: `${development}/new-record`,
    FormFill: `${development}/form?templateId=site-survey`,
    Record: `${development}/records/cedar-ridge-survey-0`,
    Issues: `${construction}/issues`,
    Issue: `${construction}/issues/issue-silt-fence`,
    IssueEditor: `${construction}/issues/issue-silt-fence/edit`,

    Documents: `${development}/documents`,
    Document: `${development}/documents/site-layout`,
    LinkRecords: `${development}/documents/site-layout/records`,
    Gallery: `${development}/gallery`,
    MediaViewer: `${development}/media/cedar-ridge-survey-0-photo-0`,

    Assets: `${operation}/assets`,
    Asset: `${operation}/assets/t17`,
    AssetEditor: `${operation}/edit-asset`,
    SiteTurbines: `${operation}/site-turbines`,
    ReadingEditor: `${operation}/assets/t17/new-reading`,
    ReadingImport: `${operation}/import-readings`,
    DroneFlights: `${operation}/flights`,
    DroneFlight: `${operation}/flights/warranty-flight`,
    FlightEditor: `${operation}/edit-flight`,
    FlightComparison: `${operation}/assets/t17/compare`,

    Dashboard: `${development}/dashboard`,
    WidgetPicker: `${development}/widgets/new`,
    WidgetPreview: `${development}/widgets/preview?kind=timeseries&source=records`,
    WidgetRecords: `${development}/widgets/records?kind=timeseries&source=records`,
    DocumentAnalytics: `${development}/document-analytics`,
    Reports: `${development}/reports`,
    Report: `${development}/reports/status`,
    ReportRecords: `${development}/report-records`,
  }
}
