import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { noop } from "es-toolkit"
import { useSyncExternalStore } from "react"
import { useSessionState } from "@/hooks/use-services"

const subscribeNoop = (): (() => void) => noop

export function useIsSignedOut(): boolean {
  return useSessionState().user === null
}

export function useIsOnboarding(): boolean {
  const { user, workspace } = useSessionState()
  return user !== null && workspace === null
}

export function useHasWorkspace(): boolean {
  return useSessionState().workspace !== null
}

/** False for an organisation that has never had a plan. An expired plan can still read. */
export function useCanOpenProjects(): boolean {
  const { workspace } = useSessionState()
  return useSyncExternalStore(
    workspace?.view.subscribe ?? subscribeNoop,
    () =>
      workspace !== null &&
      workspace.view.getDocument(ORG_SCOPE, "orgs", workspace.orgId)?.planExpiresAt !== null,
  )
}
