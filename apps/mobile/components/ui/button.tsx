import { cva } from "class-variance-authority"
import type { LucideProps } from "lucide-react-native"
import type { ComponentType, ReactNode } from "react"
import { ActivityIndicator, Pressable } from "react-native"
import { cn } from "@/lib/cn"
import { guardAgainstDoubleTap } from "./double-tap-guard"
import { Icon } from "./icon"
import { Text } from "./text"

const buttonVariants = cva(
  "flex-row items-center justify-center gap-2 rounded-xl px-4 py-2 active:opacity-70",
  {
    variants: {
      variant: {
        primary: "bg-foreground",
        secondary: "bg-muted",
        destructive: "bg-danger-soft",
        ghost: "active:bg-muted",
      },
      size: { large: "min-h-13", small: "min-h-12" },
    },
  },
)

const CONTENT_CLASSES = {
  primary: "text-background",
  secondary: "text-foreground",
  destructive: "text-danger-text",
  ghost: "text-foreground",
}

/** Two buttons share a bar that does not scroll. */
const MAX_FONT_SCALE = 1.5

export interface ButtonProps {
  label: string
  onPress: () => void
  icon?: ComponentType<LucideProps>
  variant?: keyof typeof CONTENT_CLASSES
  size?: "large" | "small"
  isDisabled?: boolean
  isLoading?: boolean
  /** Replaces `label` for screen readers, where several buttons share one. */
  accessibilityLabel?: string
  className?: string
}

export function Button({
  label,
  onPress,
  icon,
  variant = "primary",
  size = "large",
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={guardAgainstDoubleTap(onPress)}
      className={cn(buttonVariants({ variant, size }), isDisabled && "opacity-40", className)}
    >
      {isLoading && (
        <ActivityIndicator
          aria-hidden
          colorClassName={variant === "primary" ? "accent-background" : "accent-foreground"}
        />
      )}
      {icon && !isLoading && <Icon as={icon} className={CONTENT_CLASSES[variant]} />}
      <Text
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className={cn(
          "shrink text-center font-semibold",
          size === "small" && "text-sm",
          CONTENT_CLASSES[variant],
        )}
      >
        {label}
      </Text>
    </Pressable>
  )
}
