import { cva, type VariantProps } from "class-variance-authority"
import type { LucideIcon } from "lucide-react-native"
import type { ReactNode } from "react"
import { Pressable } from "react-native"
import { cn } from "@/lib/cn"
import { guardAgainstDoubleTap } from "./double-tap-guard"
import { Icon } from "./icon"

const iconButtonVariants = cva("size-12 items-center justify-center rounded-full", {
  variants: {
    variant: {
      plain: "active:bg-muted",
      filled: "bg-muted active:opacity-70",
      floating: "bg-card shadow-md active:bg-muted dark:border dark:border-input",
    },
  },
  defaultVariants: { variant: "plain" },
})

interface IconButtonProps extends VariantProps<typeof iconButtonVariants> {
  icon: LucideIcon
  /** The accessible name. */
  label: string
  onPress: () => void
  isDisabled?: boolean
  /** Accepts both taps of a double tap, as a stepper must. */
  isRepeatable?: boolean
  className?: string
}

export function IconButton({
  icon,
  label,
  onPress,
  variant,
  isDisabled = false,
  isRepeatable = false,
  className,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={isRepeatable ? () => onPress() : guardAgainstDoubleTap(onPress)}
      className={cn(iconButtonVariants({ variant }), isDisabled && "opacity-40", className)}
    >
      <Icon as={icon} size={22} />
    </Pressable>
  )
}
