import type { Organization } from "@acrewatt/domain/accounts/organization"
import Mail from "lucide-react-native/icons/mail"
import type { ReactNode } from "react"
import { Linking, View } from "react-native"
import { Button } from "@/components/ui/button"
import { Card } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { useMembers } from "@/hooks/use-documents"
import { useServices } from "@/hooks/use-services"
import { buildEmailUrl } from "@/lib/contact-links"
import { showErrorToast } from "@/lib/toast"

interface ContactCardProps {
  title: string
  message: string
  email: string
  subject: string
}

function ContactCard({ title, message, email, subject }: ContactCardProps): ReactNode {
  function openMailApp(): void {
    Linking.openURL(`${buildEmailUrl(email)}?subject=${encodeURIComponent(subject)}`).catch(() =>
      showErrorToast(`There is no mail app on this phone. Write to ${email}.`),
    )
  }

  return (
    <Card>
      <View className="gap-1">
        <Text variant="heading">{title}</Text>
        <Text className="text-muted-foreground">{message}</Text>
        <Text selectable className="font-medium">
          {email}
        </Text>
      </View>
      <Button label="Write an email" icon={Mail} variant="secondary" onPress={openMailApp} />
    </Card>
  )
}

/** For every member but the owner, who are never asked to pay. */
export function OwnerContactCard(): ReactNode {
  const owner = useMembers().find((member) => member.role === "owner")
  if (!owner) return null
  return (
    <ContactCard
      title={`Ask ${owner.displayName}`}
      message="The owner manages the subscription. There is nothing for you to pay."
      email={owner.email}
      subject="Our Acrewatt subscription"
    />
  )
}

/** For the owner, in a build with no billing vendor. The subject has the id for `set-plan`. */
export function SalesContactCard({ organization }: { organization: Organization }): ReactNode {
  return (
    <ContactCard
      title="Subscribe or renew by email"
      message="Plans are not sold in the app. Write to us, and your plan appears here as soon as it is set up."
      email={useServices().salesEmail}
      subject={`Acrewatt plan for ${organization.name} (${organization.id})`}
    />
  )
}
