import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular"
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium"
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold"
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold"
import { noop, once } from "es-toolkit"
import * as Font from "expo-font"
import * as SplashScreen from "expo-splash-screen"
import { StatusBar } from "expo-status-bar"
import { type ComponentType, type ReactNode, useEffect, useState } from "react"
import { ErrorBoundary, useErrorBoundary } from "react-error-boundary"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context"
import { AppContext, type AppContextValue } from "@/hooks/use-services"
import { RootNavigator } from "@/navigation/root-navigator"
import { CrashScreen } from "@/screens/crash/crash-screen"
import type { Services } from "@/services/services"
import { openSession } from "@/sync/session"

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold }

/** `createServices` runs inside the error boundary, so a configuration error is shown on screen. */
export function createApp(createServices: () => Services): ComponentType {
  void SplashScreen.preventAutoHideAsync()
  const getServices = once(async () => createServices())

  async function startApp(): Promise<AppContextValue> {
    const services = await getServices()
    const [session] = await Promise.all([openSession(services), Font.loadAsync(FONTS)])
    return { services, session }
  }

  function StartedApp(): ReactNode {
    const [app, setApp] = useState<AppContextValue>()
    const { showBoundary } = useErrorBoundary()

    useEffect(() => {
      const startup = startApp()
      void startup.then(setApp, showBoundary).finally(SplashScreen.hide)
      return () => void startup.then(({ session }) => session.close(), noop)
    }, [showBoundary])

    if (!app) return null
    return (
      <AppContext value={app}>
        <RootNavigator />
      </AppContext>
    )
  }

  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <StatusBar style="auto" />
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <StartedApp />
            </ErrorBoundary>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    )
  }
}
