import { createContext, use } from "react"
import { useStore } from "zustand"
import type { Services } from "@/services/services"
import type { Session, SessionState } from "@/sync/session"

export interface AppContextValue {
  services: Services
  session: Session
}

export const AppContext = createContext<AppContextValue | null>(null)

function useAppContext(): AppContextValue {
  const app = use(AppContext)
  if (!app) throw new Error("AppContext is null: render this component inside createApp")
  return app
}

export function useServices(): Services {
  return useAppContext().services
}

export function useSession(): Session {
  return useAppContext().session
}

export function useSessionState(): SessionState {
  return useStore(useSession())
}
