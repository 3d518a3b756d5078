import { hasPermission } from "@acrewatt/domain/accounts/permissions"
import { ROLE_LABELS } from "@acrewatt/domain/accounts/user"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { useNavigation } from "@react-navigation/native"
import Building from "lucide-react-native/icons/building"
import ClipboardList from "lucide-react-native/icons/clipboard-list"
import CreditCard from "lucide-react-native/icons/credit-card"
import HardDrive from "lucide-react-native/icons/hard-drive"
import LogOut from "lucide-react-native/icons/log-out"
import RefreshCw from "lucide-react-native/icons/refresh-cw"
import Users from "lucide-react-native/icons/users"
import type { ReactNode } from "react"
import { useStore } from "zustand"
import { LegalLinks } from "@/components/accounts/legal-links"
import { PlanStatusChip } from "@/components/accounts/plan-status-chip"
import { useSignOut } from "@/components/accounts/use-sign-out"
import { Avatar } from "@/components/ui/avatar"
import { Button } from "@/components/ui/button"
import { Chip } from "@/components/ui/chip"
import { ListRow } from "@/components/ui/list-row"
import { Screen, ScreenScrollView } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { Panel, Section } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { useOrganization, usePlanStatus } from "@/hooks/use-access"
import { useDocument, useMembers } from "@/hooks/use-documents"
import { useSessionState } from "@/hooks/use-services"
import { useSyncQueue } from "@/hooks/use-sync-queue"
import { useWorkspace } from "@/hooks/use-workspace"
import { formatNumber } from "@/lib/format-number"
import { PreferencesSection } from "./preferences-section"
import { RemovedMemberCard } from "./removed-member-card"
import { SettingsRow } from "./settings-row"

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation()
  const { user } = useSessionState()
  const workspace = useWorkspace()
  const { role, isRemoved } = useStore(workspace.connection)
  const displayName = useDocument(ORG_SCOPE, "users", workspace.userId)?.displayName ?? "Profile"
  const organization = useOrganization()
  const memberCount = useMembers().length
  const canOpenProjects = usePlanStatus() !== "none"
  const unsentCount = useSyncQueue().items.length
  const signOut = useSignOut()

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenScrollView>
        <Panel>
          <ListRow
            title={displayName}
            leading={<Avatar name={displayName} isLarge />}
            onPress={() => navigation.navigate("Profile")}
            className="gap-4 py-4"
          >
            <Text variant="secondary" numberOfLines={1}>
              {user?.email}
            </Text>
            {!isRemoved && <Chip label={ROLE_LABELS[role]} className="mt-1 self-start" />}
          </ListRow>
        </Panel>

        {isRemoved ? (
          <RemovedMemberCard />
        ) : (
          <Section title="Organisation">
            <Panel>
              <SettingsRow
                icon={Building}
                title={organization?.name ?? "Organisation"}
                onPress={() => navigation.navigate("Organization")}
              />
              <SettingsRow
                icon={Users}
                title="Members and roles"
                trailing={
                  <Text variant="secondary">{memberCount > 0 && formatNumber(memberCount)}</Text>
                }
                onPress={() => navigation.navigate("Members")}
              />
              <SettingsRow
                icon={CreditCard}
                title="Subscription"
                trailing={<PlanStatusChip />}
                onPress={() => navigation.navigate("Paywall")}
              />
              {canOpenProjects && hasPermission(role, "manageTemplates") && (
                <SettingsRow
                  icon={ClipboardList}
                  title="Templates"
                  onPress={() => navigation.navigate("Templates")}
                />
              )}
            </Panel>
          </Section>
        )}

        {canOpenProjects && (
          <Section title="This phone">
            <Panel>
              <SettingsRow
                icon={RefreshCw}
                title="Sync"
                trailing={
                  unsentCount > 0 && (
                    <Chip tone="warning" label={`${formatNumber(unsentCount)} waiting`} />
                  )
                }
                onPress={() => navigation.navigate("SyncQueue")}
              />
              <SettingsRow
                icon={HardDrive}
                title="Offline storage"
                onPress={() => navigation.navigate("OfflineStorage")}
              />
            </Panel>
          </Section>
        )}

        <PreferencesSection />
        <Button label="Sign out" icon={LogOut} variant="secondary" onPress={signOut} />
        <LegalLinks />
      </ScreenScrollView>
    </Screen>
  )
}
