import { emailSchema, phoneNumberSchema } from "@acrewatt/domain/accounts/account-fields"
import type { CustomTokenResponse } from "@acrewatt/domain/accounts/sign-in-methods"
import type { StaticScreenProps } from "@react-navigation/native"
import ArrowLeft from "lucide-react-native/icons/arrow-left"
import MessageSquare from "lucide-react-native/icons/message-square"
import { type ReactNode, useState } from "react"
import { CodeForm } from "@/components/accounts/code-form"
import { EMAIL_FIELD_PROPS, PHONE_FIELD_PROPS } from "@/components/accounts/field-props"
import { SingleFieldForm } from "@/components/single-field-form"
import { IconButton } from "@/components/ui/icon-button"
import { ChoicePills } from "@/components/ui/pills"
import { useHardwareBack } from "@/hooks/use-hardware-back"
import { useServices } from "@/hooks/use-services"
import { BackToSignInButton, StepScreen } from "./step-screen"

const CHANNELS = {
  email: {
    label: "By email",
    field: EMAIL_FIELD_PROPS,
    schema: emailSchema,
    describeDelivery: (address: string) => `We sent a code to ${address}.`,
  },
  phone: {
    label: "By text",
    field: { ...PHONE_FIELD_PROPS, hint: "The number that you added to your profile." },
    schema: phoneNumberSchema,
    describeDelivery: (address: string) => `If ${address} is in a profile, a text is on its way.`,
  },
}

export function CodeSignInScreen({
  route,
}: StaticScreenProps<{ email?: string } | undefined>): ReactNode {
  const { auth, functions, codeChannels } = useServices()
  const [channel, setChannel] = useState(codeChannels[0] ?? "email")
  const [addresses, setAddresses] = useState({ email: route.params?.email ?? "", phone: "" })
  const [isCodeSent, setIsCodeSent] = useState(false)
  useHardwareBack(isCodeSent, () => setIsCodeSent(false))

  const { field, schema, describeDelivery } = CHANNELS[channel]
  const address = addresses[channel]

  async function sendCode(enteredAddress: string): Promise<void> {
    await functions.call("requestSignInCode", { channel, address: enteredAddress })
    setAddresses({ ...addresses, [channel]: enteredAddress })
    setIsCodeSent(true)
  }

  async function signInWithCode(code: string): Promise<void> {
    const request = { channel, address, code }
    const { customToken } = await functions.call<CustomTokenResponse>("verifySignInCode", request)
    await auth.signInWithCustomToken(customToken)
  }

  if (isCodeSent) {
    return (
      <StepScreen
        icon={MessageSquare}
        title="Enter your code"
        message={describeDelivery(address)}
        leading={<IconButton icon={ArrowLeft} label="Back" onPress={() => setIsCodeSent(false)} />}
      >
        <CodeForm onSubmit={signInWithCode} onResend={() => sendCode(address)} />
      </StepScreen>
    )
  }

  return (
    <StepScreen
      icon={MessageSquare}
      title="Sign in with a code"
      message="No password needed. We send you a code that works once."
      leading={<BackToSignInButton />}
    >
      {codeChannels.length > 1 && (
        <ChoicePills
          label="Send the code"
          options={codeChannels.map((value) => ({ value, label: CHANNELS[value].label }))}
          value={channel}
          onChange={setChannel}
        />
      )}
      <SingleFieldForm
        key={channel}
        field={field}
        schema={schema}
        initialValue={address}
        submitLabel="Send code"
        onSubmit={sendCode}
      />
    </StepScreen>
  )
}
