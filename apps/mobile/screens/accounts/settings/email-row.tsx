import { emailSchema } from "@acrewatt/domain/accounts/account-fields"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import Mail from "lucide-react-native/icons/mail"
import { type ReactNode, useState } from "react"
import { EMAIL_FIELD_PROPS } from "@/components/accounts/field-props"
import { SingleFieldForm } from "@/components/single-field-form"
import { Button } from "@/components/ui/button"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import { useServices } from "@/hooks/use-services"
import { runWithRecentSignIn } from "@/lib/recent-sign-in"
import { SettingsRow } from "./settings-row"

function EmailChangeForm({ email, onDone }: { email: string; onDone: () => void }): ReactNode {
  const { auth } = useServices()
  const [recipient, setRecipient] = useState<string>()

  async function sendLink(newEmail: string): Promise<void> {
    if (newEmail === email) throw new UserFacingError("That is already your email.")
    await runWithRecentSignIn(() => auth.requestEmailChange(newEmail))
    setRecipient(newEmail)
  }

  if (recipient) {
    return (
      <>
        <Text>{`Open the link that we sent to ${recipient}, then sign in with that address.`}</Text>
        <Text className="text-muted-foreground">
          Your work stays on this phone. No link arrives if another account uses the address.
        </Text>
        <Button label="Done" onPress={onDone} />
      </>
    )
  }
  return (
    <SingleFieldForm
      field={{
        ...EMAIL_FIELD_PROPS,
        label: "New email",
        hint: "Your email changes when you open the link that we send there.",
        autoFocus: true,
      }}
      schema={emailSchema}
      submitLabel="Send link"
      onSubmit={sendLink}
    />
  )
}

export function EmailRow({ email }: { email: string }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const closeSheet = (): void => setIsSheetOpen(false)
  return (
    <>
      <SettingsRow
        icon={Mail}
        title="Email"
        subtitle={email}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet title="Change your email" isOpen={isSheetOpen} onClose={closeSheet}>
        <EmailChangeForm email={email} onDone={closeSheet} />
      </Sheet>
    </>
  )
}
