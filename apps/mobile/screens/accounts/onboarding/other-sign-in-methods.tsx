import type { CustomTokenResponse, PasskeyOptions } from "@acrewatt/domain/accounts/sign-in-methods"
import KeyRound from "lucide-react-native/icons/key-round"
import MessageSquare from "lucide-react-native/icons/message-square"
import type { ReactNode } from "react"
import { View } from "react-native"
import { ProviderButton } from "@/components/accounts/provider-button"
import { Button } from "@/components/ui/button"
import { Text } from "@/components/ui/text"
import { useAction } from "@/hooks/use-action"
import { useServices } from "@/hooks/use-services"
import type { Passkeys } from "@/services/account-services"

function PasskeyButton({ passkeys }: { passkeys: Passkeys }): ReactNode {
  const { auth, functions } = useServices()
  const signIn = useAction(async () => {
    const options = await functions.call<PasskeyOptions>("beginPasskeySignIn", {})
    const assertion = await passkeys.getAssertion(options)
    if (!assertion) return
    const response = await functions.call<CustomTokenResponse>("finishPasskeySignIn", assertion)
    await auth.signInWithCustomToken(response.customToken)
  })

  return (
    <Button
      label="Continue with a passkey"
      icon={KeyRound}
      variant="secondary"
      size="small"
      onPress={signIn.run}
      isLoading={signIn.isPending}
    />
  )
}

interface OtherSignInMethodsProps {
  /** Omits the passkey, which only an existing account can have. */
  isNewAccount?: boolean
  onChooseCode: () => void
}

/** One button for each configured method besides the password. */
export function OtherSignInMethods({
  isNewAccount,
  onChooseCode,
}: OtherSignInMethodsProps): ReactNode {
  const { auth, identityProviders, passkeys, codeChannels } = useServices()
  const canUsePasskey = passkeys !== null && !isNewAccount
  if (identityProviders.length === 0 && !canUsePasskey && codeChannels.length === 0) return null

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3 pb-2">
        <View className="h-px flex-1 bg-border" />
        <Text variant="secondary">or</Text>
        <View className="h-px flex-1 bg-border" />
      </View>
      {identityProviders.map((provider) => (
        <ProviderButton
          key={provider.providerId}
          provider={provider}
          onIdToken={auth.signInWithIdToken}
        />
      ))}
      {canUsePasskey && <PasskeyButton passkeys={passkeys} />}
      {codeChannels.length > 0 && (
        <Button
          label="Continue with a code"
          icon={MessageSquare}
          variant="secondary"
          size="small"
          onPress={onChooseCode}
        />
      )}
    </View>
  )
}
