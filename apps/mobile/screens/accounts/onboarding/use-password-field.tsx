import Eye from "lucide-react-native/icons/eye"
import EyeOff from "lucide-react-native/icons/eye-off"
import { useState } from "react"
import { IconButton } from "@/components/ui/icon-button"
import type { TextFieldProps } from "@/components/ui/text-field"

/** Returns the props of a password field with a button that reveals it. */
export function usePasswordField(): TextFieldProps {
  const [isVisible, setIsVisible] = useState(false)
  return {
    label: "Password",
    secureTextEntry: !isVisible,
    autoCapitalize: "none",
    autoCorrect: false,
    trailing: (
      <IconButton
        icon={isVisible ? EyeOff : Eye}
        label={isVisible ? "Hide password" : "Show password"}
        onPress={() => setIsVisible(!isVisible)}
        className="mr-0.5"
      />
    ),
  }
}
