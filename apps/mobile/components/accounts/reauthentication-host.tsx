import type { CustomTokenResponse } from "@acrewatt/domain/accounts/sign-in-methods"
import Joi from "joi"
import Mail from "lucide-react-native/icons/mail"
import { type ReactNode, useEffect, useState } from "react"
import { View } from "react-native"
import { useStore } from "zustand"
import { SingleFieldForm } from "@/components/single-field-form"
import { Button } from "@/components/ui/button"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import { useAction } from "@/hooks/use-action"
import { useServices, useSessionState } from "@/hooks/use-services"
import { reauthenticationStore } from "@/lib/recent-sign-in"
import type { AuthUser } from "@/services/auth"
import { CodeForm } from "./code-form"
import { ProviderButton } from "./provider-button"

const passwordSchema = Joi.string().messages({ "*": "Enter your password" })

interface MethodsProps {
  user: AuthUser
  onConfirm: () => void
}

/** Offers no passkey, because the platform's prompt could sign in another account. */
function ReauthenticationMethods({ user, onConfirm }: MethodsProps): ReactNode {
  const { auth, functions, identityProviders, codeChannels } = useServices()
  const [isCodeSent, setIsCodeSent] = useState(false)

  const providerIds = auth.listProviderIds()
  const providers = identityProviders.filter(({ providerId }) => providerIds.includes(providerId))
  // A code would replace an unverified account.
  const canUseCode = user.isEmailVerified && codeChannels.includes("email")
  const canUsePassword = providerIds.includes("password") || (providers.length === 0 && !canUseCode)
  const recipient = { channel: "email", address: user.email }

  async function sendCode(): Promise<void> {
    await functions.call("requestSignInCode", recipient)
    setIsCodeSent(true)
  }

  async function confirmCode(code: string): Promise<void> {
    const request = { ...recipient, code, expectedUserId: user.id }
    const { customToken } = await functions.call<CustomTokenResponse>("verifySignInCode", request)
    await auth.signInWithCustomToken(customToken)
    onConfirm()
  }

  const codeRequest = useAction(sendCode)

  if (isCodeSent) {
    return (
      <>
        <Text className="text-muted-foreground">{`We sent a code to ${user.email}.`}</Text>
        <CodeForm onSubmit={confirmCode} onResend={sendCode} />
      </>
    )
  }
  return (
    <>
      <Text className="text-muted-foreground">{`To continue, sign in again as ${user.email}.`}</Text>
      <View className="gap-2">
        {canUsePassword && (
          <SingleFieldForm
            field={{
              label: "Password",
              secureTextEntry: true,
              autoCapitalize: "none",
              autoComplete: "current-password",
            }}
            schema={passwordSchema}
            submitLabel="Continue"
            onSubmit={(password) => auth.reauthenticateWithPassword(password).then(onConfirm)}
          />
        )}
        {providers.map((provider) => (
          <ProviderButton
            key={provider.providerId}
            provider={provider}
            onIdToken={(providerId, idToken) =>
              auth.reauthenticateWithIdToken(providerId, idToken).then(onConfirm)
            }
          />
        ))}
        {canUseCode && (
          <Button
            label="Email me a code"
            icon={Mail}
            variant="secondary"
            size="small"
            onPress={codeRequest.run}
            isLoading={codeRequest.isPending}
          />
        )}
      </View>
    </>
  )
}

/** Renders the reauthentication prompt that `runWithRecentSignIn` requests. */
export function ReauthenticationHost(): ReactNode {
  const { resolve } = useStore(reauthenticationStore)
  const { user } = useSessionState()

  // A request of one user must not be repeated for the next.
  useEffect(() => {
    if (!user) resolve?.(false)
  }, [user, resolve])

  if (!resolve || !user) return null
  return (
    <Sheet isOpen title="Confirm that it is you" onClose={() => resolve(false)}>
      <ReauthenticationMethods user={user} onConfirm={() => resolve(true)} />
    </Sheet>
  )
}
