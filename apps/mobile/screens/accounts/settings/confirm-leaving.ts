import { describeLocalOnlyWork } from "@/components/accounts/unsent-work"
import { requestConfirmation } from "@/lib/confirmation"
import type { Workspace } from "@/sync/workspace"

export function confirmLeaving(workspace: Workspace): Promise<boolean> {
  const localOnlyWork = describeLocalOnlyWork(workspace)
  const inaccessibleData = localOnlyWork
    ? `its projects, or the ${localOnlyWork} that only this phone has,`
    : "its projects"
  return requestConfirmation({
    title: "Leave this organisation?",
    message: `You will not be able to open ${inaccessibleData} unless you are invited back.`,
    confirmLabel: "Leave",
    isDestructive: true,
  })
}
