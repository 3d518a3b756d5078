import type { Invitation } from "@acrewatt/domain/accounts/invitation"
import { ROLE_LABELS, type User } from "@acrewatt/domain/accounts/user"
import { useNavigation } from "@react-navigation/native"
import Mail from "lucide-react-native/icons/mail"
import type { ReactNode } from "react"
import { Avatar } from "@/components/ui/avatar"
import { Chip } from "@/components/ui/chip"
import { IconTile } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { Text } from "@/components/ui/text"
import { useWorkspace } from "@/hooks/use-workspace"
import { formatDate } from "@/lib/format-date"

export function MemberRow({ member }: { member: User }): ReactNode {
  const navigation = useNavigation()
  const isCurrentUser = useWorkspace().userId === member.id
  return (
    <ListRow
      title={isCurrentUser ? `${member.displayName} (you)` : member.displayName}
      leading={<Avatar name={member.displayName} />}
      trailing={<Chip label={ROLE_LABELS[member.role]} />}
      onPress={() => navigation.navigate("Member", { userId: member.id })}
    >
      <Text variant="secondary" numberOfLines={1}>
        {member.email}
      </Text>
    </ListRow>
  )
}

interface InvitationRowProps {
  invitation: Invitation
  nowMs: number
  onPress: () => void
}

export function InvitationRow({ invitation, nowMs, onPress }: InvitationRowProps): ReactNode {
  const { email, role, expiresAt } = invitation
  const hasExpired = expiresAt <= nowMs
  return (
    <ListRow
      title={email}
      subtitle={`${ROLE_LABELS[role]} · ${hasExpired ? "expired" : "expires"} ${formatDate(expiresAt)}`}
      leading={<IconTile icon={Mail} />}
      trailing={
        hasExpired ? <Chip tone="danger" label="Expired" /> : <Chip tone="info" label="Invited" />
      }
      onPress={onPress}
    />
  )
}
