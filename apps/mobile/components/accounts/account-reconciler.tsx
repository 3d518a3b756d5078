import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { noop } from "es-toolkit"
import { type ReactNode, useEffect } from "react"
import { useStore } from "zustand"
import { useDocument } from "@/hooks/use-documents"
import { useSessionState } from "@/hooks/use-services"
import { useWorkspace } from "@/hooks/use-workspace"

function MemberReconciler({ email }: { email: string }): null {
  const { services, connection, pull, userId } = useWorkspace()
  const { status, isRemoved } = useStore(connection)
  const pullStatus = useStore(pull, (state) => state.statuses[ORG_SCOPE])
  const member = useDocument(ORG_SCOPE, "users", userId)

  const hasEmailChanged = pullStatus === "live" && member?.email !== email.toLowerCase()
  // The rules refuse every pull of a user whose claims differ from their user document.
  const mayHaveWrongClaims = isRemoved || (status === "online" && pullStatus === "stalled")

  useEffect(() => {
    if (!hasEmailChanged && !mayHaveWrongClaims) return
    // After a failure, the next pull runs this again.
    services.functions.call("reconcileAccount", {}).then(connection.checkMembership, noop)
  }, [hasEmailChanged, mayHaveWrongClaims, services, connection])

  return null
}

/** Calls `reconcileAccount` when the user's Auth account and user document may disagree. */
export function AccountReconciler(): ReactNode {
  const { user, workspace } = useSessionState()
  return user && workspace && <MemberReconciler email={user.email} />
}
