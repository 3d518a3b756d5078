import type { Invitation } from "@acrewatt/domain/accounts/invitation"
import { ROLE_LABELS, ROLES, type User } from "@acrewatt/domain/accounts/user"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { useNavigation } from "@react-navigation/native"
import { sortBy } from "es-toolkit"
import SearchX from "lucide-react-native/icons/search-x"
import UserPlus from "lucide-react-native/icons/user-plus"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { ConnectionNeededBanner } from "@/components/accounts/connection-needed-banner"
import { WhenLoaded } from "@/components/load-states"
import { RoleNote } from "@/components/role-note"
import { ReadOnlyBanner } from "@/components/status-banners"
import { Banner } from "@/components/ui/banner"
import { EmptyState } from "@/components/ui/empty-state"
import { FloatingButton } from "@/components/ui/floating-button"
import { List } from "@/components/ui/list"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { SearchField } from "@/components/ui/search-field"
import { useAccess, useOrganization } from "@/hooks/use-access"
import { useMembers } from "@/hooks/use-documents"
import { useNow } from "@/hooks/use-now"
import { createSearchMatcher, normalizeSearchText } from "@/lib/search"
import { InvitationActionSheet } from "./invitation-sheets"
import { InvitationRow, MemberRow } from "./member-rows"
import { usePendingInvitations } from "./use-pending-invitations"

type Entry = User | Invitation

function isMember(entry: Entry): entry is User {
  return "displayName" in entry
}

function getSearchText(entry: Entry): string {
  const name = isMember(entry) ? entry.displayName : ""
  return normalizeSearchText(`${name} ${entry.email} ${ROLE_LABELS[entry.role]}`)
}

export function MembersScreen(): ReactNode {
  const navigation = useNavigation()
  const organization = useOrganization()
  const members = useMembers()
  const { invitations, reload } = usePendingInvitations()
  const access = useAccess("manageMembers")
  const nowMs = useNow()
  const [query, setQuery] = useState("")
  const [selectedInvitation, setSelectedInvitation] = useState<Invitation | null>(null)

  const matchesQuery = createSearchMatcher(query)
  const entries = [
    ...sortBy(invitations, ["email"]),
    ...sortBy(members, [({ role }) => ROLES.indexOf(role), getSearchText]),
  ].filter((entry) => matchesQuery(getSearchText(entry)))

  return (
    <Screen>
      <ScreenHeader title="Members" subtitle={organization?.name} />
      <View className="gap-2 px-4 py-2">
        <SearchField label="Search members" value={query} onChangeText={setQuery} />
        {access.isAllowed ? <ConnectionNeededBanner /> : <ReadOnlyBanner />}
        {!access.isAllowed && access.cause === "connection" && (
          <Banner message={`You cannot invite members. ${access.reason}`} />
        )}
      </View>
      {entries.length > 0 ? (
        <List
          data={entries}
          keyExtractor={(entry) => entry.id}
          getItemType={(entry) => (isMember(entry) ? "member" : "invitation")}
          renderItem={({ item }) =>
            isMember(item) ? (
              <MemberRow member={item} />
            ) : (
              <InvitationRow
                invitation={item}
                nowMs={nowMs}
                onPress={() => setSelectedInvitation(item)}
              />
            )
          }
        />
      ) : (
        <WhenLoaded scopeId={ORG_SCOPE}>
          <EmptyState
            icon={SearchX}
            title="No matching members"
            message="Try another name, email or role."
            action={{ label: "Show everyone", variant: "secondary", onPress: () => setQuery("") }}
          />
        </WhenLoaded>
      )}
      <InvitationActionSheet
        invitation={selectedInvitation}
        onChange={reload}
        onClose={() => setSelectedInvitation(null)}
      />
      {access.isAllowed && (
        <FloatingButton
          label="Invite"
          icon={UserPlus}
          onPress={() => navigation.navigate("InviteMember")}
        />
      )}
      <RoleNote access={access} actionText="invite members" />
    </Screen>
  )
}
