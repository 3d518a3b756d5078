import Eye from "lucide-react-native/icons/eye"
import EyeOff from "lucide-react-native/icons/eye-off"
import { type ReactNode, useState } from "react"
import type { UseFormReturn } from "react-hook-form"
import { EMAIL_FIELD_PROPS } from "@/components/accounts/field-props"
import { ControlledTextField } from "@/components/ui/controlled-fields"
import { IconButton } from "@/components/ui/icon-button"
import type { TextFieldProps } from "@/components/ui/text-field"

export interface Credentials {
  email: string
  password: string
}

interface CredentialFieldsProps {
  form: UseFormReturn<Credentials>
  passwordProps: Pick<TextFieldProps, "autoComplete" | "hint">
  onSubmit: () => void
}

export function CredentialFields({
  form: { control, setFocus },
  passwordProps,
  onSubmit,
}: CredentialFieldsProps): ReactNode {
  const [isPasswordVisible, setIsPasswordVisible] = useState(false)

  return (
    <>
      <ControlledTextField
        {...EMAIL_FIELD_PROPS}
        control={control}
        name="email"
        textContentType="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("password")}
      />
      <ControlledTextField
        {...passwordProps}
        control={control}
        name="password"
        label="Password"
        secureTextEntry={!isPasswordVisible}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => onSubmit()}
        trailing={
          <IconButton
            icon={isPasswordVisible ? EyeOff : Eye}
            label={isPasswordVisible ? "Hide password" : "Show password"}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            className="mr-0.5"
          />
        }
      />
    </>
  )
}
