import type { LucideIcon } from "lucide-react-native"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import Info from "lucide-react-native/icons/info"
import type { ReactNode } from "react"
import { Pressable, View } from "react-native"
import { cn } from "@/lib/cn"
import type { Tone } from "@/lib/tones"
import { guardAgainstDoubleTap } from "./double-tap-guard"
import { Icon } from "./icon"
import { Text } from "./text"
import { TONE_SOFT_CLASSES, TONE_TEXT_CLASSES } from "./tone-classes"

interface BannerProps {
  /** Starts the sentence in bold, such as a status that would otherwise read as a verb. */
  boldPrefix?: string
  message: string
  tone?: Tone
  icon?: LucideIcon
  onPress?: () => void
  className?: string
}

export function Banner({
  boldPrefix,
  message,
  tone = "neutral",
  icon = Info,
  onPress,
  className,
}: BannerProps): ReactNode {
  const bannerClassName = cn(
    "min-h-12 flex-row items-center gap-2.5 rounded-xl px-3.5 py-3",
    TONE_SOFT_CLASSES[tone],
    className,
  )
  const content = (
    <>
      <Icon as={icon} className={TONE_TEXT_CLASSES[tone]} />
      <Text className={cn("flex-1 text-sm font-medium", TONE_TEXT_CLASSES[tone])}>
        {boldPrefix ? (
          <Text
            className={cn("text-sm font-bold", TONE_TEXT_CLASSES[tone])}
          >{`${boldPrefix} `}</Text>
        ) : null}
        {message}
      </Text>
    </>
  )

  if (!onPress) {
    return (
      <View accessible role={tone === "danger" ? "alert" : undefined} className={bannerClassName}>
        {content}
      </View>
    )
  }
  return (
    <Pressable
      role="button"
      onPress={guardAgainstDoubleTap(onPress)}
      className={cn(bannerClassName, "active:opacity-70")}
    >
      {content}
      <Icon as={ChevronRight} className={TONE_TEXT_CLASSES[tone]} />
    </Pressable>
  )
}
