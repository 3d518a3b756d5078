import { createNativeStackNavigator } from "@react-navigation/native-stack"
import {
  INVITATION_SCREENS,
  ONBOARDING_SCREENS,
  SETTINGS_SCREENS,
  SIGNED_OUT_SCREENS,
} from "@/screens/accounts/routes"
import { DASHBOARD_SCREENS } from "@/screens/dashboard/routes"
import { DOCUMENT_SCREENS } from "@/screens/documents/routes"
import { FIELD_SCREENS } from "@/screens/field/routes"
import { ISSUE_SCREENS } from "@/screens/issues/routes"
import { LAND_SCREENS } from "@/screens/land/routes"
import { MAP_SCREENS } from "@/screens/map/routes"
import { MEDIA_SCREENS } from "@/screens/media/routes"
import { MY_WORK_SCREENS } from "@/screens/my-work/routes"
import { OPERATION_SCREENS } from "@/screens/operation/routes"
import { OVERVIEW_SCREENS } from "@/screens/overview/routes"
import { PORTFOLIO_SCREENS } from "@/screens/portfolio/routes"
import { PROJECT_EDITOR_SCREENS } from "@/screens/project-editor/routes"
import { ProjectListScreen } from "@/screens/projects/project-list-screen"
import { REPORT_SCREENS } from "@/screens/reports/routes"
import { SCREENING_SCREENS } from "@/screens/screening/routes"
import { SEARCH_SCREENS } from "@/screens/search/routes"
import { SyncQueueScreen } from "@/screens/sync-queue/sync-queue-screen"
import { TEMPLATE_SCREENS } from "@/screens/templates/routes"
import { TRANSFER_SCREENS } from "@/screens/transfer/routes"
import { PROJECT_HOME_LINKING, ProjectHome } from "./project-home"
import { renderRootLayout } from "./root-layout"
import {
  useCanOpenProjects,
  useHasWorkspace,
  useIsOnboarding,
  useIsSignedOut,
} from "./use-route-guards"

export const RootStack = createNativeStackNavigator({
  layout: renderRootLayout,
  // From iOS 26 on, a back swipe starts anywhere by default, so it competes with maps and charts.
  screenOptions: { headerShown: false, fullScreenGestureEnabled: false },
  groups: {
    SignedOut: { if: useIsSignedOut, screens: SIGNED_OUT_SCREENS },
    Onboarding: { if: useIsOnboarding, screens: ONBOARDING_SCREENS },
    Projects: {
      if: useCanOpenProjects,
      screens: {
        Projects: { screen: ProjectListScreen, linking: "" },
        ProjectHome: { screen: ProjectHome, linking: PROJECT_HOME_LINKING },
        SyncQueue: { screen: SyncQueueScreen, linking: "sync" },
        ...PROJECT_EDITOR_SCREENS,
        ...OVERVIEW_SCREENS,
        ...MAP_SCREENS,
        ...SCREENING_SCREENS,
        ...LAND_SCREENS,
        ...FIELD_SCREENS,
        ...TEMPLATE_SCREENS,
        ...ISSUE_SCREENS,
        ...MY_WORK_SCREENS,
        ...DOCUMENT_SCREENS,
        ...MEDIA_SCREENS,
        ...OPERATION_SCREENS,
        ...DASHBOARD_SCREENS,
        ...PORTFOLIO_SCREENS,
        ...SEARCH_SCREENS,
        ...REPORT_SCREENS,
        ...TRANSFER_SCREENS,
      },
    },
    // Its first screen is the paywall, on which an organisation without a plan therefore starts.
    Settings: { if: useHasWorkspace, screens: SETTINGS_SCREENS },
    Invitation: { screens: INVITATION_SCREENS },
  },
})

type RootStackType = typeof RootStack

declare module "@react-navigation/core" {
  interface RootNavigator extends RootStackType {}
}
