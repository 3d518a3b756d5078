import {
  createStaticNavigation,
  DefaultTheme,
  type Theme,
  useNavigationContainerRef,
} from "@react-navigation/native"
import { type ReactNode, useEffect, useState } from "react"
import { Linking } from "react-native"
import { Uniwind } from "uniwind"
import { closeSheets } from "@/components/ui/open-sheets"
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

/** Passes a link to `openLink` once the sheets, which would cover its screen, have closed. */
function subscribeToLinks(prefix: string, openLink: (url: string) => void): () => void {
  const subscription = Linking.addEventListener("url", async ({ url }) => {
    // An identity provider's redirect has another prefix, and its sheet must stay open.
    if (url.startsWith(prefix) && (await closeSheets())) openLink(url)
  })
  return () => subscription.remove()
}

export function RootNavigator(): ReactNode {
  const { workspace } = useSessionState()
  const linkPrefix = `${useServices().linkScheme}://`
  const navigationRef = useNavigationContainerRef()
  // `Linking.getInitialURL` keeps returning the launch link, and each new navigator asks for it.
  const [isLaunchLinkHandled, setIsLaunchLinkHandled] = useState(false)
  const theme = useNavigationTheme()
  const canOpenProjects = useCanOpenProjects()

  useEffect(() => {
    Uniwind.setTheme(workspace?.preferences.getState().theme ?? "system")
    return workspace?.preferences.subscribe((preferences) => Uniwind.setTheme(preferences.theme))
  }, [workspace])

  /** A link that a signed-out user cannot open is kept for the first workspace. */
  function handleReady(): void {
    if (workspace || navigationRef.getCurrentRoute()?.path) setIsLaunchLinkHandled(true)
  }

  return (
    <Navigation
      // No screen or its state outlives a change of user or organisation.
      key={workspace && `${workspace.userId}/${workspace.orgId}`}
      ref={navigationRef}
      theme={theme}
      onReady={handleReady}
      linking={{
        enabled: "auto",
        prefixes: [linkPrefix],
        getInitialURL: isLaunchLinkHandled ? () => null : undefined,
        subscribe: (openLink) => subscribeToLinks(linkPrefix, openLink),
        // A link is ignored if the route to put beneath it is not mounted.
        config: { initialRouteName: canOpenProjects ? "Projects" : undefined },
      }}
      documentTitle={{ enabled: false }}
    />
  )
}
