import { createStaticNavigation, DefaultTheme, type Theme } from "@react-navigation/native"
import { type ReactNode, useEffect } from "react"
import { Uniwind } from "uniwind"
import { useServices, useSessionState } from "@/hooks/use-services"
import { useIsDarkTheme, useThemeColors } from "@/hooks/use-theme-colors"
import { RootStack } from "./root-stack"
import { useCanOpenProjects } from "./use-route-guards"

const Navigation = createStaticNavigation(RootStack)

function useNavigationTheme(): Theme {
  const { background, foreground, border, danger } = useThemeColors()
  return {
    dark: useIsDarkTheme(),
    colors: {
      background,
      card: background,
      primary: foreground,
      text: foreground,
      border,
      notification: danger,
    },
    fonts: DefaultTheme.fonts,
  }
}

export function RootNavigator(): ReactNode {
  const { workspace } = useSessionState()
  const { linkScheme } = useServices()
  const theme = useNavigationTheme()
  const canOpenProjects = useCanOpenProjects()

  useEffect(() => {
    Uniwind.setTheme(workspace?.preferences.getState().theme ?? "system")
    return workspace?.preferences.subscribe((preferences) => Uniwind.setTheme(preferences.theme))
  }, [workspace])

  return (
    <Navigation
      // No screen or its state outlives a change of user or organisation.
      key={workspace && `${workspace.userId}/${workspace.orgId}`}
      theme={theme}
      linking={{
        enabled: "auto",
        prefixes: [`${linkScheme}://`],
        // A link is ignored if the route to put beneath it is not mounted.
        config: { initialRouteName: canOpenProjects ? "Projects" : undefined },
      }}
      documentTitle={{ enabled: false }}
    />
  )
}
