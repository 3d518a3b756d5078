import Building from "lucide-react-native/icons/building"
import type { ReactNode } from "react"
import { Button } from "@/components/ui/button"
import { useAction } from "@/hooks/use-action"
import type { IdentityProvider } from "@/services/account-services"
import { GoogleLogo } from "./google-logo"

interface ProviderButtonProps {
  provider: IdentityProvider
  onIdToken: (providerId: string, idToken: string) => Promise<void>
}

export function ProviderButton({ provider, onIdToken }: ProviderButtonProps): ReactNode {
  const request = useAction(async () => {
    const idToken = await provider.requestIdToken()
    if (idToken !== null) await onIdToken(provider.providerId, idToken)
  })

  return (
    <Button
      label={`Continue with ${provider.name}`}
      icon={provider.providerId === "google.com" ? GoogleLogo : Building}
      variant="secondary"
      size="small"
      onPress={request.run}
      isLoading={request.isPending}
    />
  )
}
