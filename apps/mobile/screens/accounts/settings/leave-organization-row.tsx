import { findOwnerLeavingProblem } from "@acrewatt/domain/accounts/membership"
import type { Organization } from "@acrewatt/domain/accounts/organization"
import DoorOpen from "lucide-react-native/icons/door-open"
import type { ReactNode } from "react"
import { useActor } from "@/hooks/use-access"
import { useAction } from "@/hooks/use-action"
import { useMembers } from "@/hooks/use-documents"
import { useServices, useSession } from "@/hooks/use-services"
import { useWorkspace } from "@/hooks/use-workspace"
import { requestConfirmation } from "@/lib/confirmation"
import { LONG_CALL_TIMEOUT_MS } from "@/services/cloud-functions"
import { confirmLeaving } from "./confirm-leaving"
import { SettingsRow } from "./settings-row"

function confirmDeletion({ name }: Organization): Promise<boolean> {
  return requestConfirmation({
    title: `Leave and delete ${name}?`,
    message: "It has no projects or other members. Your account stays, and can join another.",
    confirmLabel: "Leave",
    isDestructive: true,
  })
}

export function LeaveOrganizationRow({ organization }: { organization: Organization }): ReactNode {
  const { functions } = useServices()
  const session = useSession()
  const workspace = useWorkspace()
  const memberCount = useMembers().length
  const isOwner = useActor().role === "owner"
  const problem = isOwner ? findOwnerLeavingProblem(organization, memberCount) : null

  const leave = useAction(async () => {
    const isConfirmed = await (isOwner ? confirmDeletion(organization) : confirmLeaving(workspace))
    if (!isConfirmed) return
    await functions.call("leaveOrganization", {}, LONG_CALL_TIMEOUT_MS)
    await session.refreshUser()
    await session.leaveOrganization()
  })

  if (problem) return <SettingsRow icon={DoorOpen} title="Leave organisation" subtitle={problem} />
  return (
    <SettingsRow
      icon={DoorOpen}
      title="Leave organisation"
      subtitle={isOwner ? "To join another one instead" : "Your open work passes to the owner"}
      isDestructive
      onPress={leave.run}
      isLoading={leave.isPending}
    />
  )
}
