import { emailSchema } from "@acrewatt/domain/accounts/account-fields"
import { joiResolver } from "@hookform/resolvers/joi"
import { useNavigation } from "@react-navigation/native"
import Joi from "joi"
import type { ReactNode } from "react"
import { useForm } from "react-hook-form"
import { View } from "react-native"
import { ErrorBanner } from "@/components/accounts/banners"
import { EMAIL_FIELD_PROPS } from "@/components/accounts/field-props"
import { Logo } from "@/components/logo"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { ControlledTextField } from "@/components/ui/controlled-fields"
import { Screen, ScreenScrollView } from "@/components/ui/screen"
import { Text } from "@/components/ui/text"
import { useFormAction } from "@/hooks/use-form-action"
import { useServices, useSessionState } from "@/hooks/use-services"
import { OtherSignInMethods } from "./other-sign-in-methods"
import { usePasswordField } from "./use-password-field"

interface Credentials {
  email: string
  password: string
}

const credentialsSchema = Joi.object<Credentials>({
  email: emailSchema,
  password: Joi.string().messages({ "*": "Enter your password" }),
})

export function SignInScreen(): ReactNode {
  const navigation = useNavigation()
  const { auth } = useServices()
  const { hasExpired } = useSessionState()
  const passwordField = usePasswordField()
  const { control, handleSubmit, setFocus, getValues } = useForm<Credentials>({
    resolver: joiResolver(credentialsSchema),
    defaultValues: { email: "", password: "" },
  })

  const signIn = useFormAction(
    handleSubmit(({ email, password }) => auth.signInWithPassword(email, password)),
  )

  function continueOnScreen(screen: "SignUp" | "ResetPassword" | "CodeSignIn"): void {
    navigation.navigate(screen, { email: getValues("email") })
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
        {hasExpired && (
          <Banner
            tone="warning"
            message="Sign in again to sync. Your unsent work is safe on this phone."
          />
        )}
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
          autoComplete="current-password"
          onSubmitEditing={() => signIn.run()}
        />
        <ErrorBanner message={signIn.errorMessage} />
        <View>
          <Button label="Sign in" onPress={signIn.run} isLoading={signIn.isPending} />
          <View className="-mx-2 flex-row flex-wrap justify-between">
            <Button
              label="Forgot password?"
              variant="ghost"
              size="small"
              onPress={() => continueOnScreen("ResetPassword")}
              className="px-2"
            />
            <Button
              label="Create an account"
              variant="ghost"
              size="small"
              onPress={() => continueOnScreen("SignUp")}
              className="px-2"
            />
          </View>
          <OtherSignInMethods onChooseCode={() => continueOnScreen("CodeSignIn")} />
        </View>
      </ScreenScrollView>
    </Screen>
  )
}
