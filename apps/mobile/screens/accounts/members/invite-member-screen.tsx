import { assignableRoleSchema, emailSchema } from "@acrewatt/domain/accounts/account-fields"
import type { Invitee } from "@acrewatt/domain/accounts/invitation"
import { joiResolver } from "@hookform/resolvers/joi"
import { useNavigation } from "@react-navigation/native"
import Joi from "joi"
import Send from "lucide-react-native/icons/send"
import { type ReactNode, useState } from "react"
import { useController, useForm } from "react-hook-form"
import { ConnectionNeededBanner } from "@/components/accounts/connection-needed-banner"
import { EMAIL_FIELD_PROPS } from "@/components/accounts/field-props"
import { NoAccessScreen } from "@/components/no-access-screen"
import { Button } from "@/components/ui/button"
import { ControlledTextField } from "@/components/ui/controlled-fields"
import { BottomBar, Screen, ScreenScrollView } from "@/components/ui/screen"
import { CloseButton, ScreenHeader } from "@/components/ui/screen-header"
import { useAccess } from "@/hooks/use-access"
import { useAction } from "@/hooks/use-action"
import { useDiscardPrompt } from "@/hooks/use-discard-prompt"
import { useServices } from "@/hooks/use-services"
import { playSuccessHaptic } from "@/lib/haptics"
import { InvitationSentSheet, type SentInvitation } from "./invitation-sheets"
import { RolePicker } from "./role-picker"

const inviteeSchema = Joi.object<Invitee>({ email: emailSchema, role: assignableRoleSchema })

export function InviteMemberScreen(): ReactNode {
  const navigation = useNavigation()
  const { functions } = useServices()
  const access = useAccess("manageMembers")
  const [sentInvitation, setSentInvitation] = useState<SentInvitation>()
  const { control, handleSubmit, setError, reset, formState } = useForm<Invitee>({
    resolver: joiResolver(inviteeSchema),
    defaultValues: { email: "", role: "landman" },
  })
  const { value: role, onChange: setRole } = useController({ control, name: "role" }).field
  useDiscardPrompt(formState.isDirty && !sentInvitation)

  const invite = useAction(
    handleSubmit(async (invitee) => {
      const { code } = await functions.call<{ code: string }>("inviteMember", invitee)
      playSuccessHaptic()
      setSentInvitation({ email: invitee.email, code })
    }),
    (message) => setError("email", { message }, { shouldFocus: true }),
  )

  /** Keeps the role, since a crew usually shares one. */
  function startNextInvitation(): void {
    reset({ email: "", role })
    setSentInvitation(undefined)
  }

  if (!access.isAllowed) return <NoAccessScreen title="Invite a member" reason={access.reason} />

  return (
    <Screen>
      <ScreenHeader title="Invite a member" leading={<CloseButton />} />
      <ScreenScrollView>
        <ConnectionNeededBanner />
        <ControlledTextField
          {...EMAIL_FIELD_PROPS}
          control={control}
          name="email"
          autoComplete="off"
          placeholder="name@company.com"
        />
        <RolePicker value={role} onChange={setRole} />
      </ScreenScrollView>
      <BottomBar>
        <Button
          label="Send invitation"
          icon={Send}
          onPress={invite.run}
          isLoading={invite.isPending}
          className="flex-1"
        />
      </BottomBar>
      {sentInvitation && (
        <InvitationSentSheet
          {...sentInvitation}
          onInviteAnother={startNextInvitation}
          onClose={() => navigation.goBack()}
        />
      )}
    </Screen>
  )
}
