import { useNavigation } from "@react-navigation/native"
import ArrowLeft from "lucide-react-native/icons/arrow-left"
import X from "lucide-react-native/icons/x"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { IconButton } from "./icon-button"
import { Text } from "./text"

const BUTTON_WIDTH = 48
/** A header does not scroll, and its title must fit between the buttons. */
export const HEADER_MAX_FONT_SCALE = 1.3

interface ScreenHeaderProps {
  title: string
  subtitle?: string
  /** Replaces the back button. */
  leading?: ReactNode
  trailing?: ReactNode
}

export function BackButton({ variant }: { variant?: "floating" }): ReactNode {
  const navigation = useNavigation()
  return (
    <IconButton
      icon={ArrowLeft}
      label="Back"
      variant={variant}
      onPress={() => navigation.goBack()}
    />
  )
}

/** Leads the header of a form in place of the back button. */
export function CloseButton(): ReactNode {
  const navigation = useNavigation()
  return <IconButton icon={X} label="Close" onPress={() => navigation.goBack()} />
}

export function ScreenHeader({
  title,
  subtitle,
  leading = <BackButton />,
  trailing,
}: ScreenHeaderProps): ReactNode {
  // Both sides grow equally, which centres the title, but never get less than their buttons need.
  const [trailingWidth, setTrailingWidth] = useState(0)

  return (
    <View className="min-h-14 flex-row items-center px-1">
      <View className="min-w-12 grow basis-0 flex-row">{leading}</View>
      <View className="shrink items-center py-1">
        <Text
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
          className="text-lg leading-6 font-bold"
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View
        className="grow basis-0 flex-row justify-end"
        style={{ minWidth: Math.max(trailingWidth, BUTTON_WIDTH) }}
      >
        <View
          className="flex-row"
          onLayout={(event) => setTrailingWidth(event.nativeEvent.layout.width)}
        >
          {trailing}
        </View>
      </View>
    </View>
  )
}
