import type { Tone } from "@/lib/tones"

export const TONE_TEXT_CLASSES: Record<Tone, string> = {
  neutral: "text-foreground",
  success: "text-success-text",
  warning: "text-warning-text",
  info: "text-info-text",
  danger: "text-danger-text",
}

export const TONE_SOFT_CLASSES: Record<Tone, string> = {
  neutral: "bg-muted",
  success: "bg-success-soft",
  warning: "bg-warning-soft",
  info: "bg-info-soft",
  danger: "bg-danger-soft",
}

export const TONE_FILL_CLASSES: Record<Tone, string> = {
  neutral: "bg-foreground",
  success: "bg-success",
  warning: "bg-warning",
  info: "bg-info",
  danger: "bg-danger",
}
