import CircleAlert from "lucide-react-native/icons/circle-alert"
import type { ReactNode } from "react"
import { View } from "react-native"
import { cn } from "@/lib/cn"
import { Icon } from "./icon"
import { Text } from "./text"

export interface FormFieldProps {
  label: string
  isRequired?: boolean
  hint?: string
  error?: string
  className?: string
}

export function FieldError({ message }: { message: string }): ReactNode {
  return (
    <View role="alert" accessible aria-live="polite" className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon as={CircleAlert} size={16} className="text-danger-text" />
      </View>
      <Text className="flex-1 text-sm text-danger-text">{message}</Text>
    </View>
  )
}

/** A label above a control, with its hint and error beneath. */
export function FormField({
  label,
  isRequired,
  hint,
  error,
  className,
  children,
}: FormFieldProps & { children: ReactNode }): ReactNode {
  return (
    <View className={cn("gap-2", className)}>
      <Text variant="label">{isRequired ? `${label} *` : label}</Text>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  )
}
