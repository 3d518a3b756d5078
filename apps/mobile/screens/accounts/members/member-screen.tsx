import { findMemberChangeProblem } from "@acrewatt/domain/accounts/membership"
import {
  type Role,
  ROLE_DESCRIPTIONS,
  ROLE_LABELS,
  type User,
} from "@acrewatt/domain/accounts/user"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { ConnectionNeededBanner } from "@/components/accounts/connection-needed-banner"
import { MissingItemScreen } from "@/components/load-states"
import { Avatar } from "@/components/ui/avatar"
import { Button } from "@/components/ui/button"
import { FormField } from "@/components/ui/form-field"
import { ListRow } from "@/components/ui/list-row"
import { BottomBar, Screen, ScreenScrollView } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { Panel } from "@/components/ui/section"
import { ListSkeleton } from "@/components/ui/skeleton"
import { Text } from "@/components/ui/text"
import { useAccess, useActor } from "@/hooks/use-access"
import { useAction } from "@/hooks/use-action"
import { useDocument } from "@/hooks/use-documents"
import { useServices } from "@/hooks/use-services"
import { showToast } from "@/lib/toast"
import { MemberActions } from "./member-actions"
import { RolePicker } from "./role-picker"

function MemberDetails({ member }: { member: User }): ReactNode {
  const navigation = useNavigation()
  const { functions } = useServices()
  const actor = useActor()
  const access = useAccess("manageMembers")
  const [chosenRole, setChosenRole] = useState<Role>()

  const role = chosenRole ?? member.role
  const lockReason = access.isAllowed
    ? findMemberChangeProblem(actor, member)
    : `You cannot change roles. ${access.reason}`

  const saveRole = useAction(async () => {
    await functions.call("setMemberRole", { userId: member.id, role })
    showToast(`${member.displayName} now has the role ${ROLE_LABELS[role]}`)
    if (navigation.isFocused()) navigation.goBack()
  })

  return (
    <Screen>
      <ScreenHeader title="Member" />
      <ScreenScrollView>
        <ConnectionNeededBanner />
        <View className="flex-row items-center gap-4">
          <Avatar name={member.displayName} isLarge />
          <View className="flex-1">
            <Text role="heading" variant="title">
              {member.displayName}
            </Text>
            <Text selectable variant="secondary">
              {member.email}
            </Text>
          </View>
        </View>
        {lockReason === null ? (
          <RolePicker value={role} onChange={setChosenRole} />
        ) : (
          <FormField label="Role" hint={lockReason}>
            <Panel>
              <ListRow title={ROLE_LABELS[member.role]} subtitle={ROLE_DESCRIPTIONS[member.role]} />
            </Panel>
          </FormField>
        )}
        <MemberActions member={member} />
      </ScreenScrollView>
      {lockReason === null && role !== member.role && (
        <BottomBar>
          <Button
            label="Save role"
            onPress={saveRole.run}
            isLoading={saveRole.isPending}
            className="flex-1"
          />
        </BottomBar>
      )}
    </Screen>
  )
}

export function MemberScreen({ route }: StaticScreenProps<{ userId: string }>): ReactNode {
  const member = useDocument(ORG_SCOPE, "users", route.params.userId)
  if (!member)
    return (
      <MissingItemScreen
        scopeId={ORG_SCOPE}
        noun="membership"
        title="Member"
        skeleton={<ListSkeleton />}
      />
    )
  return <MemberDetails key={member.id} member={member} />
}
