import type { TextFieldProps } from "@/components/ui/text-field"

export const EMAIL_FIELD_PROPS = {
  label: "Email",
  inputMode: "email",
  autoCapitalize: "none",
  autoComplete: "email",
  autoCorrect: false,
} satisfies TextFieldProps

export const PHONE_FIELD_PROPS = {
  label: "Phone number",
  placeholder: "+1 402 555 0142",
  inputMode: "tel",
  autoComplete: "tel",
} satisfies TextFieldProps
