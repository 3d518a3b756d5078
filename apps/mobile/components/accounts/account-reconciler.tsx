import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { noop } from "es-toolkit"
import { type ReactNode, useEffect } from "react"
import { useStore } from "zustand"
import { useDocument } from "@/hooks/use-documents"
import { useServices, useSession, useSessionState } from "@/hooks/use-services"
import { useWorkspace } from "@/hooks/use-workspace"
import type { AuthUser } from "@/services/auth"

function MemberReconciler({ email }: { email: string }): null {
  const { services, connection, pull, userId } = useWorkspace()
  const status = useStore(connection, (state) => state.status)
  const pullStatus = useStore(pull, (state) => state.statuses[ORG_SCOPE])
  const member = useDocument(ORG_SCOPE, "users", userId)

  const hasEmailChanged = pullStatus === "live" && member?.email !== email.toLowerCase()
  // The rules refuse every pull of a user whose claims differ from their user document.
  const mayHaveWrongClaims = status === "online" && pullStatus === "stalled"

  useEffect(() => {
    if (!hasEmailChanged && !mayHaveWrongClaims) return
    // After a failure, the next reconnection restarts the pull and runs this again.
    services.functions.call("reconcileAccount", {}).then(connection.checkMembership, noop)
  }, [hasEmailChanged, mayHaveWrongClaims, services, connection])

  return null
}

/** An interrupted removal leaves a member without claims. Each token refresh replaces `user`. */
function MissingClaimsReconciler({ user }: { user: AuthUser }): null {
  const { functions } = useServices()
  const session = useSession()

  useEffect(() => {
    if (!user.isEmailVerified) return
    functions
      .call<{ isMember: boolean }>("reconcileAccount", {})
      .then(({ isMember }) => (isMember ? session.refreshUser() : undefined))
      .catch(noop)
  }, [user, functions, session])

  return null
}

/** Calls `reconcileAccount` when the user's Auth account and user document may disagree. */
export function AccountReconciler(): ReactNode {
  const { user, workspace } = useSessionState()
  if (!user) return null
  if (!user.membership) return <MissingClaimsReconciler user={user} />
  return workspace && <MemberReconciler email={user.email} />
}
