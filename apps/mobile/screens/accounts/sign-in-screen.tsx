import { joiResolver } from "@hookform/resolvers/joi"
import Joi from "joi"
import { type ReactNode, useState } from "react"
import { useForm } from "react-hook-form"
import { View } from "react-native"
import { Logo } from "@/components/logo"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { ControlledTextField } from "@/components/ui/controlled-fields"
import { Screen, ScreenScrollView } from "@/components/ui/screen"
import { Text } from "@/components/ui/text"
import { useAction } from "@/hooks/use-action"
import { useServices, useSessionState } from "@/hooks/use-services"

interface Credentials {
  email: string
  password: string
}

const credentialsSchema = Joi.object<Credentials>({
  email: Joi.string().trim().email({ tlds: false }).messages({ "*": "Enter your email address" }),
  password: Joi.string().messages({ "*": "Enter your password" }),
})

export function SignInScreen(): ReactNode {
  const { auth } = useServices()
  const { hasExpired } = useSessionState()
  const [errorMessage, setErrorMessage] = useState<string>()
  const { control, handleSubmit, setFocus } = useForm<Credentials>({
    resolver: joiResolver(credentialsSchema),
    defaultValues: { email: "", password: "" },
  })

  const signIn = useAction(
    handleSubmit(({ email, password }) => auth.signInWithPassword(email, password)),
    setErrorMessage,
  )

  return (
    <Screen className="max-w-md">
      <ScreenScrollView className="justify-center">
        <View className="items-center gap-2">
          <Logo />
          <Text role="heading" variant="display" className="mt-2">
            Acrewatt
          </Text>
          <Text className="text-center text-muted-foreground">
            From first site to running plant, with or without signal.
          </Text>
        </View>
        {hasExpired && (
          <Banner
            tone="warning"
            message="Sign in again to sync. Your unsent work is safe on this phone."
          />
        )}
        {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
        <ControlledTextField
          control={control}
          name="email"
          label="Email"
          inputMode="email"
          autoCapitalize="none"
          autoComplete="email"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus("password")}
        />
        <ControlledTextField
          control={control}
          name="password"
          label="Password"
          secureTextEntry
          autoCapitalize="none"
          autoComplete="current-password"
          onSubmitEditing={() => signIn.run()}
        />
        <Button label="Sign in" onPress={signIn.run} isLoading={signIn.isPending} />
      </ScreenScrollView>
    </Screen>
  )
}
