import Search from "lucide-react-native/icons/search"
import X from "lucide-react-native/icons/x"
import type { ReactNode } from "react"
import { TextInput, View } from "react-native"
import { cn } from "@/lib/cn"
import { Icon } from "./icon"
import { IconButton } from "./icon-button"

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string
  value: string
  onChangeText: (text: string) => void
  autoFocus?: boolean
  className?: string
}

export function SearchField({ label, className, ...inputProps }: SearchFieldProps): ReactNode {
  return (
    <View className={cn("flex-row items-center rounded-xl bg-muted pl-3.5", className)}>
      <Icon as={Search} className="text-muted-foreground" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColorClassName="accent-muted-foreground"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        className="min-h-12 min-w-0 flex-1 px-2.5 py-2.5 text-[16px] font-normal text-foreground web:text-ellipsis web:outline-none"
        {...inputProps}
      />
      {inputProps.value !== "" && (
        <IconButton icon={X} label="Clear search" onPress={() => inputProps.onChangeText("")} />
      )}
    </View>
  )
}
