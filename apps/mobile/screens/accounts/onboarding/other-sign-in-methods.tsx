import type { CustomTokenResponse, PasskeyOptions } from "@acrewatt/domain/accounts/sign-in-methods"
import Building from "lucide-react-native/icons/building"
import Globe from "lucide-react-native/icons/globe"
import KeyRound from "lucide-react-native/icons/key-round"
import MessageSquare from "lucide-react-native/icons/message-square"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Button } from "@/components/ui/button"
import { Text } from "@/components/ui/text"
import { useAction } from "@/hooks/use-action"
import { useServices } from "@/hooks/use-services"
import type { IdentityProvider, Passkeys } from "@/services/account-services"

function ProviderButton({ provider }: { provider: IdentityProvider }): ReactNode {
  const { auth } = useServices()
  const signIn = useAction(async () => {
    const idToken = await provider.requestIdToken()
    if (idToken !== null) await auth.signInWithIdToken(provider.providerId, idToken)
  })

  return (
    <Button
      label={`Continue with ${provider.name}`}
      icon={provider.providerId === "google.com" ? Globe : Building}
      variant="secondary"
      size="small"
      onPress={signIn.run}
      isLoading={signIn.isPending}
    />
  )
}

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

/** One button for each configured method besides the password. */
export function OtherSignInMethods({ onChooseCode }: { onChooseCode: () => void }): ReactNode {
  const { identityProviders, passkeys, codeChannels } = useServices()
  if (identityProviders.length === 0 && !passkeys && codeChannels.length === 0) return null

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3 pb-2">
        <View className="h-px flex-1 bg-border" />
        <Text variant="secondary">or</Text>
        <View className="h-px flex-1 bg-border" />
      </View>
      {identityProviders.map((provider) => (
        <ProviderButton key={provider.providerId} provider={provider} />
      ))}
      {passkeys && <PasskeyButton passkeys={passkeys} />}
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
