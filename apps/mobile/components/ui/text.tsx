import { cva, type VariantProps } from "class-variance-authority"
import type { ReactNode } from "react"
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native"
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

export function Text({ variant, className, ...props }: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={cn(textVariants({ variant }), className)}
      {...props}
    />
  )
}
