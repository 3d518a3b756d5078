import { organizationNameSchema } from "@acrewatt/domain/accounts/account-fields"
import type { User } from "@acrewatt/domain/accounts/user"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left"
import Building from "lucide-react-native/icons/building"
import Crown from "lucide-react-native/icons/crown"
import { type ReactNode, useState } from "react"
import { ConnectionNeededBanner } from "@/components/accounts/connection-needed-banner"
import { MemberChoiceSheet } from "@/components/accounts/member-choice-sheet"
import { MissingItemScreen } from "@/components/load-states"
import { SingleFieldForm } from "@/components/single-field-form"
import { Screen, ScreenScrollView } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { Panel } from "@/components/ui/section"
import { Sheet } from "@/components/ui/sheet"
import { ListSkeleton } from "@/components/ui/skeleton"
import { Text } from "@/components/ui/text"
import { useAccess, useOrganization } from "@/hooks/use-access"
import { useMembers } from "@/hooks/use-documents"
import { useServices, useSession } from "@/hooks/use-services"
import { useWorkspace } from "@/hooks/use-workspace"
import { runWithRecentSignIn } from "@/lib/recent-sign-in"
import { showToast } from "@/lib/toast"
import { LeaveOrganizationRow } from "./leave-organization-row"
import { SettingsRow } from "./settings-row"

export function OrganizationScreen(): ReactNode {
  const { functions } = useServices()
  const session = useSession()
  const { userId } = useWorkspace()
  const organization = useOrganization()
  const members = useMembers()
  const editAccess = useAccess("editOrganization")
  const transferAccess = useAccess("transferOrganization")
  const [openSheet, setOpenSheet] = useState<"name" | "transfer" | null>(null)

  const owner = members.find((member) => member.role === "owner")
  const colleagues = members.filter((member) => member.id !== userId)
  const closeSheet = (): void => setOpenSheet(null)

  async function renameOrganization(name: string): Promise<void> {
    await functions.call("renameOrganization", { name })
    closeSheet()
  }

  async function transferOrganization(newOwner: User): Promise<void> {
    await runWithRecentSignIn(() => functions.call("transferOrganization", { userId: newOwner.id }))
    await session.refreshUser()
    showToast(`${newOwner.displayName} is now the owner`)
  }

  if (!organization)
    return <MissingItemScreen scopeId={ORG_SCOPE} noun="organisation" skeleton={<ListSkeleton />} />

  return (
    <Screen>
      <ScreenHeader title="Organisation" />
      <ScreenScrollView>
        <ConnectionNeededBanner />
        <Panel>
          <SettingsRow
            icon={Building}
            title="Name"
            subtitle={organization.name}
            onPress={editAccess.isAllowed ? () => setOpenSheet("name") : undefined}
          >
            {!editAccess.isAllowed && (
              <Text variant="caption">{`You cannot rename it. ${editAccess.reason}`}</Text>
            )}
          </SettingsRow>
          <SettingsRow icon={Crown} title="Owner" subtitle={owner?.displayName} />
        </Panel>
        <Panel>
          {transferAccess.isAllowed && colleagues.length > 0 && (
            <SettingsRow
              icon={ArrowRightLeft}
              title="Transfer ownership"
              subtitle="Make another member the owner"
              onPress={() => setOpenSheet("transfer")}
            />
          )}
          <LeaveOrganizationRow organization={organization} />
        </Panel>
      </ScreenScrollView>

      <Sheet title="Rename the organisation" isOpen={openSheet === "name"} onClose={closeSheet}>
        <SingleFieldForm
          field={{ label: "Organisation name", autoCapitalize: "words", autoFocus: true }}
          schema={organizationNameSchema}
          initialValue={organization.name}
          submitLabel="Save"
          onSubmit={renameOrganization}
        />
      </Sheet>
      {openSheet === "transfer" && (
        <MemberChoiceSheet
          title="Transfer ownership"
          message="The new owner holds the subscription and can delete projects. You become an admin, and only they can undo this."
          choiceLabel="New owner"
          members={colleagues}
          confirmLabel="Transfer"
          isDestructive
          onConfirm={transferOrganization}
          onClose={closeSheet}
        />
      )}
    </Screen>
  )
}
