import { useAction } from "@/hooks/use-action"
import { useSession } from "@/hooks/use-services"
import { requestConfirmation } from "@/lib/confirmation"
import type { Workspace } from "@/sync/workspace"
import { describeUnsentWork } from "./unsent-work"

/** Returns null if `workspace` has no unsent work and the user can sign in again immediately. */
function findSignOutWarning(workspace: Workspace): { title: string; message: string } | null {
  const unsentWork = describeUnsentWork(workspace)
  if (unsentWork) {
    return {
      title: "Sign out with unsent work?",
      message: `This phone has ${unsentWork} that your team cannot see yet. Nothing is lost, but nothing is sent until you sign in on this phone again, which needs a connection.`,
    }
  }
  const { status, isRemoved } = workspace.connection.getState()
  if (status !== "offline" || isRemoved) return null
  return {
    title: "Sign out while offline?",
    message: "You cannot sign in again, or open your projects, until you have a connection.",
  }
}

/** Returns the handler of a "Sign out" button. */
export function useSignOut(): () => void {
  const session = useSession()
  return useAction(async () => {
    const { workspace } = session.getState()
    const warning = workspace && findSignOutWarning(workspace)
    const isConfirmed =
      !warning ||
      (await requestConfirmation({
        ...warning,
        confirmLabel: "Sign out",
        isDestructive: true,
      }))
    if (isConfirmed) await session.signOut()
  }).run
}
