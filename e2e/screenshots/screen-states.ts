import type { ScreenName } from "../../dev/seed/demo-paths"

/** The first download of the organisation is pending, has no connection or fails. */
const FIRST_SYNC = ["first-loading", "first-offline", "first-error"]
/** The same for the first download of a project. */
const DOWNLOAD = ["loading", "offline", "error"]
const READ_ONLY = ["viewer", "expired"]
const WIDE = ["tablet", "desktop"]

const LIST = [...DOWNLOAD, "narrow"]
const DETAIL = [...DOWNLOAD, ...READ_ONLY, "deleted", "narrow"]
const EDITOR = [...READ_ONLY, "narrow"]
const ITEM_EDITOR = [...EDITOR, "loading", "deleted"]

/**
 * The states in which all-screens.spec.ts captures each screen. It also captures every screen at
 * 200% text. The specs of the features capture the usual look and the other empty states.
 */
export const SCREEN_STATES: Record<ScreenName, string[]> = {
  SignIn: ["narrow", ...WIDE],
  SignUp: ["narrow"],
  ResetPassword: [],
  CodeSignIn: [],
  Invitation: [],
  Welcome: ["narrow"],

  Projects: [...FIRST_SYNC, ...READ_ONLY, "narrow", ...WIDE],
  ProjectEditor: [...EDITOR, "no-projects"],
  ImportBoundary: READ_ONLY,
  MyWork: [...LIST, ...WIDE, "many-rows"],
  Portfolio: [...FIRST_SYNC, "narrow", ...WIDE],
  PortfolioList: [...FIRST_SYNC, "narrow", "no-projects"],
  PortfolioMap: ["narrow", "no-projects"],
  SyncQueue: ["narrow"],
  ExportUnsent: [],
  Templates: [...FIRST_SYNC, ...EDITOR],
  Template: EDITOR,
  TemplateEditor: EDITOR,
  Settings: ["first-loading", ...READ_ONLY, "narrow", ...WIDE],
  Profile: ["narrow"],
  Organization: [...FIRST_SYNC, ...EDITOR],
  OfflineStorage: [...FIRST_SYNC, "narrow"],
  Paywall: [...FIRST_SYNC, "narrow"],
  Members: [...FIRST_SYNC, ...EDITOR],
  Member: [...FIRST_SYNC, ...EDITOR],
  InviteMember: EDITOR,

  Overview: [...LIST, ...READ_ONLY, ...WIDE, "no-projects", "many-rows"],
  Activity: [...LIST, "empty"],
  Checklist: [...LIST, ...READ_ONLY],
  ChecklistItem: EDITOR,
  RevertPhase: EDITOR,
  DeleteProject: EDITOR,
  ProjectSearch: ["narrow"],
  Import: [...DOWNLOAD, ...EDITOR],
  Export: [...LIST, "empty"],
  Map: [...LIST, ...READ_ONLY, ...WIDE, "empty", "many-rows"],
  OfflineDownload: ["offline", "narrow"],

  Sites: [...LIST, ...READ_ONLY],
  Site: [...DETAIL, ...WIDE],
  BuildableArea: [...LIST, "deleted"],
  SiteEditor: ITEM_EDITOR,
  SiteWeights: EDITOR,
  SiteComparison: [...LIST, "empty"],
  ConstraintLayers: [...LIST, ...READ_ONLY, "empty"],
  ConstraintSketch: EDITOR,

  Parcels: [...LIST, ...READ_ONLY, ...WIDE, "many-rows"],
  Parcel: [...DETAIL, ...WIDE],
  ParcelContact: ITEM_EDITOR,
  ParcelEditor: EDITOR,

  Field: [...LIST, ...READ_ONLY, ...WIDE, "empty", "many-rows"],
  TemplatePicker: EDITOR,
  FormFill: [...EDITOR, ...WIDE],
  Record: [...DETAIL, ...WIDE],
  Issues: [...LIST, ...READ_ONLY],
  Issue: [...DETAIL, ...WIDE],
  IssueEditor: ITEM_EDITOR,

  Documents: [...LIST, ...READ_ONLY, ...WIDE],
  Document: DETAIL,
  LinkRecords: ITEM_EDITOR,
  Gallery: [...LIST, ...READ_ONLY, ...WIDE],
  MediaViewer: [...LIST, "deleted"],

  Assets: [...LIST, ...READ_ONLY],
  Asset: [...DETAIL, ...WIDE],
  AssetEditor: EDITOR,
  SiteTurbines: [...LIST, ...READ_ONLY, "empty"],
  ReadingEditor: ITEM_EDITOR,
  ReadingImport: [...LIST, ...READ_ONLY, "empty"],
  DroneFlights: [...LIST, ...READ_ONLY],
  DroneFlight: DETAIL,
  FlightEditor: EDITOR,
  FlightComparison: [...LIST, "deleted"],

  Dashboard: [...LIST, ...READ_ONLY, ...WIDE],
  WidgetPicker: ["narrow"],
  WidgetPreview: [...LIST, "expired", "empty"],
  WidgetRecords: [...LIST, "empty"],
  DocumentAnalytics: [...LIST, "empty"],
  Reports: ["narrow"],
  Report: [...LIST, ...WIDE],
  ReportRecords: [...LIST, "empty"],
}
