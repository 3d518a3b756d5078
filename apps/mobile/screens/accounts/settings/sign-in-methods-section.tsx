import type { SignInMethods } from "@acrewatt/domain/accounts/sign-in-methods"
import Lock from "lucide-react-native/icons/lock"
import type { ReactNode } from "react"
import { ConnectionNeededBanner } from "@/components/accounts/connection-needed-banner"
import { ErrorBanner } from "@/components/error-banner"
import { Panel, Section } from "@/components/ui/section"
import { ListSkeleton } from "@/components/ui/skeleton"
import { useAction } from "@/hooks/use-action"
import { useAsyncValue } from "@/hooks/use-async-value"
import { useServices } from "@/hooks/use-services"
import { useIsOffline } from "@/hooks/use-workspace"
import { showToast } from "@/lib/toast"
import { AddPasskeyRow, PasskeyRow } from "./passkey-rows"
import { PhoneNumberRow } from "./phone-number-row"
import { SettingsRow } from "./settings-row"

export function SignInMethodsSection({ email }: { email: string }): ReactNode {
  const { auth, functions, passkeys, codeChannels } = useServices()
  const isOffline = useIsOffline()
  const methods = useAsyncValue(
    () => functions.call<SignInMethods>("getSignInMethods", {}),
    isOffline,
  )

  const resetPassword = useAction(async () => {
    await auth.sendPasswordReset(email)
    showToast(`A link is on its way to ${email}`)
  })

  return (
    <Section title="Signing in">
      <Panel>
        <SettingsRow
          icon={Lock}
          title="Set a new password"
          subtitle="We email you a link"
          onPress={resetPassword.run}
          isLoading={resetPassword.isPending}
        />
        {methods.value && codeChannels.includes("phone") && (
          <PhoneNumberRow phoneNumber={methods.value.phoneNumber} onChange={methods.reload} />
        )}
        {methods.value?.passkeys.map((passkey) => (
          <PasskeyRow key={passkey.id} passkey={passkey} onRemove={methods.reload} />
        ))}
        {methods.value && passkeys && <AddPasskeyRow passkeys={passkeys} onAdd={methods.reload} />}
        {!methods.value && !methods.errorMessage && <ListSkeleton rowCount={2} />}
      </Panel>
      <ConnectionNeededBanner />
      {!isOffline && <ErrorBanner message={methods.errorMessage} onRetry={methods.reload} />}
    </Section>
  )
}
