import { useNavigation } from "@react-navigation/native"
import ArrowLeft from "lucide-react-native/icons/arrow-left"
import X from "lucide-react-native/icons/x"
import type { ReactNode } from "react"
import { useWindowDimensions, View } from "react-native"
import { IconButton } from "./icon-button"
import { Text } from "./text"

/** Room for two buttons on each side, so that the title stays centred. */
const BUTTONS_WIDTH = 192
const MAX_TITLE_WIDTH = 480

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
  const maxTitleWidth = Math.min(useWindowDimensions().width - BUTTONS_WIDTH, MAX_TITLE_WIDTH)
  return (
    <View className="min-h-14 flex-row items-center px-1">
      <View className="min-w-12 grow basis-0 flex-row">{leading}</View>
      <View className="shrink items-center py-1" style={{ maxWidth: maxTitleWidth }}>
        <Text role="heading" numberOfLines={1} className="text-lg leading-6 font-bold">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View className="min-w-12 grow basis-0 flex-row justify-end">{trailing}</View>
    </View>
  )
}
