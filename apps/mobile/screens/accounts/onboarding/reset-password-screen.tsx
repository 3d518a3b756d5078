import { emailSchema } from "@acrewatt/domain/accounts/account-fields"
import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native"
import Lock from "lucide-react-native/icons/lock"
import MailCheck from "lucide-react-native/icons/mail-check"
import { type ReactNode, useState } from "react"
import { EMAIL_FIELD_PROPS } from "@/components/accounts/field-props"
import { SingleFieldForm } from "@/components/single-field-form"
import { Button } from "@/components/ui/button"
import { useServices } from "@/hooks/use-services"
import { BackToSignInButton, StepScreen } from "./step-screen"

export function ResetPasswordScreen({
  route,
}: StaticScreenProps<{ email?: string } | undefined>): ReactNode {
  const navigation = useNavigation()
  const { auth } = useServices()
  const [recipient, setRecipient] = useState<string>()

  async function sendResetLink(email: string): Promise<void> {
    await auth.sendPasswordReset(email)
    setRecipient(email)
  }

  if (recipient) {
    return (
      <StepScreen
        icon={MailCheck}
        title="Check your email"
        message={`If ${recipient} has an account, a link to set a new password is on its way.`}
        leading={<BackToSignInButton />}
      >
        <Button
          label="Back to sign in"
          onPress={() => navigation.dispatch(StackActions.popTo("SignIn"))}
        />
      </StepScreen>
    )
  }

  return (
    <StepScreen
      icon={Lock}
      title="Reset your password"
      message="We will email you a link to set a new one."
      leading={<BackToSignInButton />}
    >
      <SingleFieldForm
        field={EMAIL_FIELD_PROPS}
        schema={emailSchema}
        initialValue={route.params?.email}
        submitLabel="Send link"
        onSubmit={sendResetLink}
      />
    </StepScreen>
  )
}
