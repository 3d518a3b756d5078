import { displayNameSchema, organizationNameSchema } from "@acrewatt/domain/accounts/account-fields"
import { formatInvitationCode, invitationCodeSchema } from "@acrewatt/domain/accounts/invitation"
import { joiResolver } from "@hookform/resolvers/joi"
import Joi from "joi"
import type { ReactNode } from "react"
import { useController, useForm } from "react-hook-form"
import { View } from "react-native"
import { ErrorBanner } from "@/components/error-banner"
import { Button } from "@/components/ui/button"
import { ControlledTextField } from "@/components/ui/controlled-fields"
import { ChoicePills, toPillOptions } from "@/components/ui/pills"
import { useFormAction } from "@/hooks/use-form-action"
import { useServices, useSession } from "@/hooks/use-services"
import type { InvitationStore } from "@/stores/invitation-store"

interface MembershipValues {
  mode: "create" | "join"
  displayName: string
  name: string
  code: string
}

const MODE_OPTIONS = toPillOptions({ create: "New organisation", join: "I was invited" })

const valuesSchema = Joi.object<MembershipValues>({
  mode: Joi.valid("create", "join"),
  displayName: displayNameSchema,
  name: Joi.when("mode", { is: "join", otherwise: organizationNameSchema }),
  code: Joi.when("mode", { is: "create", otherwise: invitationCodeSchema }),
})

export function MembershipForm({
  invitationStore,
}: {
  invitationStore: InvitationStore
}): ReactNode {
  const { functions } = useServices()
  const session = useSession()
  const { pendingCode } = invitationStore.getState()
  const { control, handleSubmit } = useForm<MembershipValues>({
    resolver: joiResolver(valuesSchema),
    defaultValues: {
      mode: pendingCode ? "join" : "create",
      displayName: "",
      name: "",
      code: formatInvitationCode(pendingCode ?? ""),
    },
  })
  const { value: mode, onChange: setMode } = useController({ control, name: "mode" }).field

  async function createMembership({ displayName, name, code }: MembershipValues): Promise<void> {
    if (mode === "create") return functions.call("createOrganization", { name, displayName })
    await functions.call("acceptInvitation", { code, displayName })
    await invitationStore.saveChanges({ pendingCode: null, acceptedCode: code })
  }

  // The claims are read after a failure too: a call whose reply was lost may have succeeded.
  const submission = useFormAction(
    handleSubmit((values) => createMembership(values).finally(session.refreshUser)),
  )

  return (
    <View className="gap-4">
      <ChoicePills label="How to start" options={MODE_OPTIONS} value={mode} onChange={setMode} />
      <ControlledTextField
        control={control}
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
      />
      {mode === "create" && (
        <ControlledTextField
          control={control}
          name="name"
          label="Organisation name"
          autoCapitalize="words"
          onSubmitEditing={() => submission.run()}
        />
      )}
      {mode === "join" && (
        <ControlledTextField
          control={control}
          name="code"
          label="Invitation code"
          hint="Paste the code or the link from your email."
          autoCapitalize="characters"
          autoCorrect={false}
          onSubmitEditing={() => submission.run()}
        />
      )}
      <ErrorBanner message={submission.errorMessage} />
      <Button
        label={mode === "create" ? "Create organisation" : "Join organisation"}
        onPress={submission.run}
        isLoading={submission.isPending}
      />
    </View>
  )
}
