import {
  emailSchema,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
} from "@acrewatt/domain/accounts/account-fields"
import { joiResolver } from "@hookform/resolvers/joi"
import type { StaticScreenProps } from "@react-navigation/native"
import Joi from "joi"
import UserPlus from "lucide-react-native/icons/user-plus"
import type { ReactNode } from "react"
import { useForm } from "react-hook-form"
import { View } from "react-native"
import { ErrorBanner } from "@/components/accounts/banners"
import { EMAIL_FIELD_PROPS } from "@/components/accounts/field-props"
import { Button } from "@/components/ui/button"
import { ControlledTextField } from "@/components/ui/controlled-fields"
import { useFormAction } from "@/hooks/use-form-action"
import { useServices } from "@/hooks/use-services"
import { showErrorToast } from "@/lib/toast"
import { BackToSignInButton, StepScreen } from "./step-screen"
import { usePasswordField } from "./use-password-field"

interface NewAccount {
  email: string
  password: string
}

const accountSchema = Joi.object<NewAccount>({ email: emailSchema, password: newPasswordSchema })

export function SignUpScreen({
  route,
}: StaticScreenProps<{ email?: string } | undefined>): ReactNode {
  const { auth } = useServices()
  const passwordField = usePasswordField()
  const { control, handleSubmit, setFocus } = useForm<NewAccount>({
    resolver: joiResolver(accountSchema),
    defaultValues: { email: route.params?.email ?? "", password: "" },
  })

  const signUp = useFormAction(
    handleSubmit(async ({ email, password }) => {
      await auth.signUp(email, password)
      // This screen has closed by now, so a failure is a toast.
      await auth
        .sendVerificationEmail()
        .catch(() => showErrorToast("The email could not be sent. Choose Send it again."))
    }),
  )

  return (
    <StepScreen
      icon={UserPlus}
      title="Create your account"
      message="Next you can set up your organisation, or join the one that invited you."
      leading={<BackToSignInButton />}
    >
      <View className="gap-4">
        <ControlledTextField
          {...EMAIL_FIELD_PROPS}
          control={control}
          name="email"
          textContentType="username"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus("password")}
        />
        <ControlledTextField
          {...passwordField}
          control={control}
          name="password"
          placeholder={`At least ${MIN_PASSWORD_LENGTH} characters`}
          autoComplete="new-password"
          onSubmitEditing={() => signUp.run()}
        />
        <ErrorBanner message={signUp.errorMessage} />
        <Button label="Create account" onPress={signUp.run} isLoading={signUp.isPending} />
      </View>
    </StepScreen>
  )
}
