import type { ReactNode } from "react"
import { Linking, Pressable, View } from "react-native"
import { Text } from "@/components/ui/text"
import { useAction } from "@/hooks/use-action"
import { useServices } from "@/hooks/use-services"

function LegalLink({ label, url }: { label: string; url: string }): ReactNode {
  const openPage = useAction(() => Linking.openURL(url))
  return (
    <Pressable
      role="link"
      onPress={() => openPage.run()}
      className="min-h-12 justify-center px-3 active:opacity-70"
    >
      <Text variant="secondary" className="underline">
        {label}
      </Text>
    </Pressable>
  )
}

/** Links to whichever of the terms and the privacy policy are configured. */
export function LegalLinks(): ReactNode {
  const { termsUrl, privacyUrl } = useServices()
  if (!termsUrl && !privacyUrl) return null
  return (
    <View className="flex-row flex-wrap justify-center">
      {termsUrl ? <LegalLink label="Terms of service" url={termsUrl} /> : null}
      {privacyUrl ? <LegalLink label="Privacy policy" url={privacyUrl} /> : null}
    </View>
  )
}
