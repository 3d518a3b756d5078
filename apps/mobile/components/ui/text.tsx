import { cva, type VariantProps } from "class-variance-authority"
import { clamp } from "es-toolkit"
import type { ReactNode } from "react"
import { PixelRatio, Text as NativeText, type TextProps as NativeTextProps } from "react-native"
import { cn } from "@/lib/cn"

const textVariants = cva("font-normal text-foreground", {
  variants: {
    variant: {
      display: "text-4xl font-bold tracking-tight",
      title: "text-2xl font-bold tracking-tight",
      heading: "text-lg font-semibold",
      body: "text-base",
      label: "text-sm font-semibold",
      secondary: "text-sm text-muted-foreground",
      caption: "text-xs text-muted-foreground",
    },
  },
  defaultVariants: { variant: "body" },
})

type TextProps = NativeTextProps & VariantProps<typeof textVariants>

/** As in the phones' own type scales, text that is large already grows less. */
function getMaxFontScale(variant: TextProps["variant"]): number {
  if (variant === "display") return 1.3
  return variant === "title" ? 1.5 : 2
}

/** `numberOfLines` grows with the font, so that large text shows as many words as normal text. */
export function Text({
  variant,
  className,
  numberOfLines,
  maxFontSizeMultiplier = getMaxFontScale(variant),
  ...props
}: TextProps & { maxFontSizeMultiplier?: number }): ReactNode {
  const fontScale = clamp(PixelRatio.getFontScale(), 1, maxFontSizeMultiplier)
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      numberOfLines={numberOfLines && Math.floor(numberOfLines * fontScale)}
      className={cn(textVariants({ variant }), className)}
      {...props}
    />
  )
}
