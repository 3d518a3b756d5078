import { phoneNumberSchema } from "@acrewatt/domain/accounts/account-fields"
import Smartphone from "lucide-react-native/icons/smartphone"
import { type ReactNode, useState } from "react"
import { CodeForm } from "@/components/accounts/code-form"
import { PHONE_FIELD_PROPS } from "@/components/accounts/field-props"
import { SingleFieldForm } from "@/components/single-field-form"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import { useServices } from "@/hooks/use-services"
import { runWithRecentSignIn } from "@/lib/recent-sign-in"
import { showToast } from "@/lib/toast"
import { RemoveMethodButton } from "./remove-method-button"
import { SettingsRow } from "./settings-row"

function PhoneVerificationForm({ onVerified }: { onVerified: () => void }): ReactNode {
  const { functions } = useServices()
  const [phoneNumber, setPhoneNumber] = useState<string>()

  async function sendCode(enteredNumber: string): Promise<void> {
    await runWithRecentSignIn(() =>
      functions.call("requestPhoneVerification", { phoneNumber: enteredNumber }),
    )
    setPhoneNumber(enteredNumber)
  }

  async function confirmCode(code: string): Promise<void> {
    await functions.call("confirmPhoneNumber", { phoneNumber, code })
    onVerified()
  }

  if (!phoneNumber) {
    return (
      <SingleFieldForm
        field={{
          ...PHONE_FIELD_PROPS,
          hint: "Only for signing in. Colleagues do not see it.",
          autoFocus: true,
        }}
        schema={phoneNumberSchema}
        submitLabel="Send code"
        onSubmit={sendCode}
      />
    )
  }
  return (
    <>
      <Text className="text-muted-foreground">{`We sent a text to ${phoneNumber}.`}</Text>
      <CodeForm onSubmit={confirmCode} onResend={() => sendCode(phoneNumber)} />
    </>
  )
}

interface PhoneNumberRowProps {
  phoneNumber: string | null
  onChange: () => void
}

export function PhoneNumberRow({ phoneNumber, onChange }: PhoneNumberRowProps): ReactNode {
  const { functions } = useServices()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  async function removePhoneNumber(): Promise<void> {
    await functions.call("removePhoneNumber", {})
    onChange()
  }

  function handleVerified(): void {
    setIsSheetOpen(false)
    showToast("Phone number added")
    onChange()
  }

  if (phoneNumber) {
    return (
      <SettingsRow
        icon={Smartphone}
        title="Phone number"
        subtitle={phoneNumber}
        trailing={<RemoveMethodButton noun="phone number" onRemove={removePhoneNumber} />}
      />
    )
  }
  return (
    <>
      <SettingsRow
        icon={Smartphone}
        title="Add a phone number"
        subtitle="Sign in with a code by text"
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet title="Add a phone number" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <PhoneVerificationForm onVerified={handleVerified} />
      </Sheet>
    </>
  )
}
