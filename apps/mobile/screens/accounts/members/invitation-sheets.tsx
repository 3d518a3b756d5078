import {
  formatInvitationCode,
  type Invitation,
  INVITATION_LIFETIME_DAYS,
} from "@acrewatt/domain/accounts/invitation"
import Ban from "lucide-react-native/icons/ban"
import Send from "lucide-react-native/icons/send"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { ActionSheet } from "@/components/ui/action-sheet"
import { Button } from "@/components/ui/button"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import { useAccess } from "@/hooks/use-access"
import { useAction } from "@/hooks/use-action"
import { useServices } from "@/hooks/use-services"
import { requestConfirmation } from "@/lib/confirmation"
import { showToast } from "@/lib/toast"

export interface SentInvitation {
  email: string
  code: string
}

interface InvitationSentSheetProps extends SentInvitation {
  onInviteAnother?: () => void
  onClose: () => void
}

export function InvitationSentSheet(props: InvitationSentSheetProps): ReactNode {
  const { email, code, onInviteAnother, onClose } = props
  const buttons = (
    <>
      {onInviteAnother && (
        <Button
          label="Invite another"
          variant="secondary"
          onPress={onInviteAnother}
          className="flex-1"
        />
      )}
      <Button label="Done" onPress={onClose} className="flex-1" />
    </>
  )

  return (
    <Sheet isOpen title="Invitation sent" onClose={onClose} footer={buttons}>
      <Text className="text-muted-foreground">
        {`${email} can join by the link in the email, or by signing up and entering this code.`}
      </Text>
      <View className="items-center gap-1 rounded-xl bg-muted p-4">
        <Text selectable variant="title" className="tracking-wider">
          {formatInvitationCode(code)}
        </Text>
        <Text variant="secondary" className="text-center">
          {`Works only for that address, for ${INVITATION_LIFETIME_DAYS} days`}
        </Text>
      </View>
    </Sheet>
  )
}

interface InvitationActionSheetProps {
  /** Null closes the sheet. */
  invitation: Invitation | null
  onChange: () => void
  onClose: () => void
}

export function InvitationActionSheet({
  invitation,
  onChange,
  onClose,
}: InvitationActionSheetProps): ReactNode {
  const { functions } = useServices()
  const inviteAccess = useAccess("manageMembers")
  const revokeAccess = useAccess("removeMembers")
  const [sentInvitation, setSentInvitation] = useState<SentInvitation>()

  const resend = useAction(async ({ email, role }: Invitation) => {
    const { code } = await functions.call<{ code: string }>("inviteMember", { email, role })
    setSentInvitation({ email, code })
    onChange()
  })
  const revoke = useAction(async ({ id, email }: Invitation) => {
    const isConfirmed = await requestConfirmation({
      title: "Withdraw this invitation?",
      message: `The link and code sent to ${email} will stop working.`,
      confirmLabel: "Withdraw",
      isDestructive: true,
    })
    if (!isConfirmed) return
    await functions.call("revokeInvitation", { invitationId: id })
    showToast("Invitation withdrawn")
    onChange()
  })

  if (sentInvitation) {
    return <InvitationSentSheet {...sentInvitation} onClose={() => setSentInvitation(undefined)} />
  }
  if (!invitation) return null
  return (
    <ActionSheet
      isOpen
      title={invitation.email}
      onClose={onClose}
      note={inviteAccess.isAllowed ? undefined : inviteAccess.reason}
      actions={[
        inviteAccess.isAllowed && {
          label: "Send again",
          description: "Replaces the earlier link and code",
          icon: Send,
          onPress: () => resend.run(invitation),
        },
        revokeAccess.isAllowed && {
          label: "Withdraw invitation",
          icon: Ban,
          isDestructive: true,
          onPress: () => revoke.run(invitation),
        },
      ]}
    />
  )
}
