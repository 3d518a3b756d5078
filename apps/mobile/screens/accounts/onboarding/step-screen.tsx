import { StackActions, useNavigation } from "@react-navigation/native"
import type { LucideIcon } from "lucide-react-native"
import ArrowLeft from "lucide-react-native/icons/arrow-left"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Icon } from "@/components/ui/icon"
import { IconButton } from "@/components/ui/icon-button"
import { Screen, ScreenScrollView } from "@/components/ui/screen"
import { Text } from "@/components/ui/text"

/** Also works on a screen that a link has opened, which has no screen beneath it. */
export function BackToSignInButton(): ReactNode {
  const navigation = useNavigation()
  return (
    <IconButton
      icon={ArrowLeft}
      label="Back"
      onPress={() => navigation.dispatch(StackActions.popTo("SignIn"))}
    />
  )
}

interface StepScreenProps {
  icon: LucideIcon
  title: string
  message: string
  leading?: ReactNode
  trailing?: ReactNode
  children?: ReactNode
}

/** The layout of each sign-up, sign-in and onboarding step. */
export function StepScreen(props: StepScreenProps): ReactNode {
  return (
    <Screen className="max-w-md">
      <View className="min-h-14 flex-row items-center justify-between px-1">
        <View>{props.leading}</View>
        <View>{props.trailing}</View>
      </View>
      <ScreenScrollView>
        <View className="gap-2">
          <View className="mb-2 size-14 items-center justify-center rounded-xl bg-muted">
            <Icon as={props.icon} size={26} />
          </View>
          <Text role="heading" variant="title">
            {props.title}
          </Text>
          <Text className="text-muted-foreground">{props.message}</Text>
        </View>
        {props.children}
      </ScreenScrollView>
    </Screen>
  )
}
