import { oneTimeCodeSchema } from "@acrewatt/domain/accounts/account-fields"
import { ONE_TIME_CODE_LIFETIME_MINUTES } from "@acrewatt/domain/accounts/sign-in-methods"
import { joiResolver } from "@hookform/resolvers/joi"
import Joi from "joi"
import { type ReactNode, useEffect, useEffectEvent } from "react"
import { useForm, useWatch } from "react-hook-form"
import { View } from "react-native"
import { ErrorBanner } from "@/components/error-banner"
import { Button } from "@/components/ui/button"
import { ControlledTextField } from "@/components/ui/controlled-fields"
import { useAction } from "@/hooks/use-action"
import { useFormAction } from "@/hooks/use-form-action"
import { showToast } from "@/lib/toast"

const formSchema = Joi.object<{ code: string }>({ code: oneTimeCodeSchema })

interface CodeFormProps {
  onSubmit: (code: string) => Promise<void>
  onResend: () => Promise<void>
}

/** Takes a one-time code that has just been sent, and submits it once its last digit is entered. */
export function CodeForm({ onSubmit, onResend }: CodeFormProps): ReactNode {
  const { control, handleSubmit, reset } = useForm<{ code: string }>({
    resolver: joiResolver(formSchema),
    defaultValues: { code: "" },
  })
  const submission = useFormAction(handleSubmit(({ code }) => onSubmit(code)))
  const resend = useAction(async () => {
    await onResend()
    reset()
    showToast("A new code is on its way")
  })

  const enteredCode = useWatch({ control, name: "code" })
  const submitCode = useEffectEvent(() => submission.run())
  useEffect(() => {
    if (!oneTimeCodeSchema.validate(enteredCode).error) submitCode()
  }, [enteredCode])

  return (
    <View className="gap-4">
      <ControlledTextField
        control={control}
        name="code"
        label="Code"
        hint={`It works once, for ${ONE_TIME_CODE_LIFETIME_MINUTES} minutes.`}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={() => submission.run()}
      />
      <ErrorBanner message={submission.errorMessage} />
      <View className="gap-1">
        <Button label="Confirm code" onPress={submission.run} isLoading={submission.isPending} />
        <Button
          label="Send a new code"
          variant="ghost"
          size="small"
          onPress={resend.run}
          isLoading={resend.isPending}
        />
      </View>
    </View>
  )
}
