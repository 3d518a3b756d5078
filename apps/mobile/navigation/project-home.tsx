import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs"
import type { StaticScreenProps } from "@react-navigation/native"
import ChartColumn from "lucide-react-native/icons/chart-column"
import ClipboardList from "lucide-react-native/icons/clipboard-list"
import Folder from "lucide-react-native/icons/folder"
import House from "lucide-react-native/icons/house"
import MapIcon from "lucide-react-native/icons/map"
import type { ReactNode } from "react"
import { useWindowDimensions } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { MissingItemScreen } from "@/components/load-states"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { useLoadStatus, useProject } from "@/hooks/use-documents"
import { cn } from "@/lib/cn"
import { DashboardTab } from "@/screens/dashboard/dashboard-tab"
import { DocumentsTab } from "@/screens/documents/documents-tab"
import { FieldTab } from "@/screens/field/field-tab"
import { MapTab } from "@/screens/map/map-tab"
import { OverviewTab } from "@/screens/overview/overview-tab"

const TAB_BAR_HEIGHT = 60
/** From this window width on, the tabs are a rail at the left. */
const RAIL_MIN_WIDTH = 900
/** Below this window width, "Documents" does not fit a fifth of the bar at 12 points. */
const FULL_LABEL_MIN_WIDTH = 375

const TABS = [
  { name: "Overview", icon: House, Content: OverviewTab },
  { name: "Map", icon: MapIcon, Content: MapTab },
  { name: "Field", icon: ClipboardList, Content: FieldTab },
  { name: "Documents", icon: Folder, Content: DocumentsTab },
  { name: "Dashboard", icon: ChartColumn, Content: DashboardTab },
] as const

type Tab = (typeof TABS)[number]

export type TabName = Tab["name"]

export const PROJECT_HOME_LINKING = {
  path: "projects/:projectId",
  screens: Object.fromEntries(TABS.map(({ name }) => [name, name.toLowerCase()])),
}

const Tabs = createBottomTabNavigator()

function getTabOptions({ name, icon }: Tab, windowWidth: number): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: name,
    tabBarIcon: ({ focused }) => (
      <Icon as={icon} size={22} className={focused ? "text-foreground" : "text-muted-foreground"} />
    ),
    tabBarLabel: ({ focused }) => (
      <Text
        variant="caption"
        allowFontScaling={false}
        className={cn(
          "-mx-2",
          windowWidth < FULL_LABEL_MIN_WIDTH && "text-[10px]",
          focused && "font-semibold text-foreground",
        )}
      >
        {name}
      </Text>
    ),
  }
}

/** A link with a new `linkId` remounts its tab, which discards the search text and other state. */
function getLinkId(params: { linkId?: string } | undefined): string | undefined {
  return params?.linkId
}

export function ProjectHome({
  route,
}: StaticScreenProps<{ projectId: string; screen?: TabName; params?: object }>): ReactNode {
  const { projectId } = route.params
  const project = useProject(projectId)
  const { width } = useWindowDimensions()
  const { bottom } = useSafeAreaInsets()
  // Starts the download of the project, whichever tab is open.
  useLoadStatus(projectId)

  if (!project) return <MissingItemScreen scopeId={ORG_SCOPE} noun="project" />

  const barOptions: BottomTabNavigationOptions =
    width >= RAIL_MIN_WIDTH
      ? {
          tabBarPosition: "left",
          tabBarVariant: "material",
          tabBarActiveBackgroundColor: "transparent",
          tabBarStyle: { width: 104 },
        }
      : { tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, paddingTop: 2 } }

  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false, tabBarLabelPosition: "below-icon", ...barOptions }}
    >
      {TABS.map((tab) => (
        <Tabs.Screen key={tab.name} name={tab.name} options={getTabOptions(tab, width)}>
          {({ route: tabRoute }) => (
            <tab.Content key={getLinkId(tabRoute.params)} project={project} />
          )}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  )
}
