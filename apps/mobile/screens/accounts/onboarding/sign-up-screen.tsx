import {
  emailSchema,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
} from "@acrewatt/domain/accounts/account-fields"
import { joiResolver } from "@hookform/resolvers/joi"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import Joi from "joi"
import UserPlus from "lucide-react-native/icons/user-plus"
import type { ReactNode } from "react"
import { useForm } from "react-hook-form"
import { View } from "react-native"
import { LegalLinks } from "@/components/accounts/legal-links"
import { ErrorBanner } from "@/components/error-banner"
import { Button } from "@/components/ui/button"
import { useFormAction } from "@/hooks/use-form-action"
import { useServices } from "@/hooks/use-services"
import { showErrorToast } from "@/lib/toast"
import { CredentialFields, type Credentials } from "./credential-fields"
import { OtherSignInMethods } from "./other-sign-in-methods"
import { BackToSignInButton, StepScreen } from "./step-screen"

const accountSchema = Joi.object<Credentials>({ email: emailSchema, password: newPasswordSchema })

export function SignUpScreen({
  route,
}: StaticScreenProps<{ email?: string } | undefined>): ReactNode {
  const navigation = useNavigation()
  const { auth } = useServices()
  const form = useForm<Credentials>({
    resolver: joiResolver(accountSchema),
    defaultValues: { email: route.params?.email ?? "", password: "" },
  })

  const signUp = useFormAction(
    form.handleSubmit(async ({ email, password }) => {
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
        <CredentialFields
          form={form}
          passwordProps={{
            autoComplete: "new-password",
            hint: form.formState.errors.password
              ? undefined
              : `At least ${MIN_PASSWORD_LENGTH} characters.`,
          }}
          onSubmit={signUp.run}
        />
        <ErrorBanner message={signUp.errorMessage} />
        <Button label="Create account" onPress={signUp.run} isLoading={signUp.isPending} />
        <OtherSignInMethods
          isNewAccount
          onChooseCode={() => navigation.navigate("CodeSignIn", { email: form.getValues("email") })}
        />
        <LegalLinks />
      </View>
    </StepScreen>
  )
}
