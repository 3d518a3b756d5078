import { emailSchema } from "@acrewatt/domain/accounts/account-fields"
import { joiResolver } from "@hookform/resolvers/joi"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import Joi from "joi"
import type { ReactNode } from "react"
import { useForm } from "react-hook-form"
import { View } from "react-native"
import { LegalLinks } from "@/components/accounts/legal-links"
import { ErrorBanner } from "@/components/error-banner"
import { Logo } from "@/components/logo"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { Screen, ScreenScrollView } from "@/components/ui/screen"
import { Text } from "@/components/ui/text"
import { useFormAction } from "@/hooks/use-form-action"
import { useServices, useSessionState } from "@/hooks/use-services"
import { CredentialFields, type Credentials } from "./credential-fields"
import { OtherSignInMethods } from "./other-sign-in-methods"

const credentialsSchema = Joi.object<Credentials>({
  email: emailSchema,
  password: Joi.string().messages({ "*": "Enter your password" }),
})

export function SignInScreen({
  route,
}: StaticScreenProps<{ email?: string } | undefined>): ReactNode {
  const navigation = useNavigation()
  const { auth } = useServices()
  const { expiredUser } = useSessionState()
  const form = useForm<Credentials>({
    resolver: joiResolver(credentialsSchema),
    defaultValues: { email: route.params?.email ?? expiredUser?.email ?? "", password: "" },
  })

  const signIn = useFormAction(
    form.handleSubmit(({ email, password }) => auth.signInWithPassword(email, password)),
  )

  function navigateWithEmail(screen: "SignUp" | "ResetPassword" | "CodeSignIn"): void {
    navigation.navigate(screen, { email: form.getValues("email") })
  }

  return (
    <Screen className="max-w-md">
      <ScreenScrollView className="justify-center gap-4 py-4">
        <View className="items-center gap-1 pb-2">
          <View className="flex-row items-center gap-3">
            <Logo size={44} />
            <Text role="heading" variant="display" maxFontSizeMultiplier={1.3}>
              Acrewatt
            </Text>
          </View>
          <Text className="text-center text-muted-foreground">
            From first site to running plant.
          </Text>
        </View>
        {expiredUser && (
          <Banner
            tone="warning"
            message="Sign in again to sync. Your unsent work is safe on this phone."
          />
        )}
        <CredentialFields
          form={form}
          passwordProps={{ autoComplete: "current-password" }}
          onSubmit={signIn.run}
        />
        <ErrorBanner message={signIn.errorMessage} />
        <View>
          <Button label="Sign in" onPress={signIn.run} isLoading={signIn.isPending} />
          <View className="-mx-2 flex-row flex-wrap justify-between">
            <Button
              label="Forgot password?"
              variant="ghost"
              size="small"
              onPress={() => navigateWithEmail("ResetPassword")}
              className="px-2"
            />
            <Button
              label="Create an account"
              variant="ghost"
              size="small"
              onPress={() => navigateWithEmail("SignUp")}
              className="px-2"
            />
          </View>
          <OtherSignInMethods onChooseCode={() => navigateWithEmail("CodeSignIn")} />
          <LegalLinks />
        </View>
      </ScreenScrollView>
    </Screen>
  )
}
