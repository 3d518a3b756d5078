import Check from "lucide-react-native/icons/check"
import type { ReactNode } from "react"
import { Pressable, Switch, View } from "react-native"
import { cn } from "@/lib/cn"
import { playSelectionHaptic } from "@/lib/haptics"
import { Icon } from "./icon"
import { ListRow, type ListRowProps } from "./list-row"

/** react-native-web ignores `thumbColor` while a switch is on. */
const BROWSER_SWITCH_PROPS = { activeThumbColor: "white" }

interface ToggleRowProps extends Omit<ListRowProps, "onPress"> {
  isChecked: boolean
  onChange: (isChecked: boolean) => void
  isDisabled?: boolean
}

export function SwitchRow({
  isChecked,
  onChange,
  isDisabled,
  ...rowProps
}: ToggleRowProps): ReactNode {
  const control = (
    <Switch
      // Unlike View, a native control ignores `aria-label`.
      accessibilityLabel={rowProps.title}
      value={isChecked}
      onValueChange={onChange}
      disabled={isDisabled}
      thumbColorClassName="accent-white"
      trackColorOnClassName="accent-success"
      trackColorOffClassName="accent-input"
      {...BROWSER_SWITCH_PROPS}
    />
  )
  return <ListRow {...rowProps} trailing={control} />
}

export function CheckMark({
  isChecked,
  isRound,
}: {
  isChecked: boolean
  isRound?: boolean
}): ReactNode {
  return (
    <View
      className={cn(
        "size-6 items-center justify-center",
        isRound ? "rounded-full" : "rounded-md",
        isChecked ? "bg-foreground" : "border-2 border-muted-foreground",
      )}
    >
      {isChecked && <Icon as={Check} size={16} className="text-background" />}
    </View>
  )
}

/** A row that is one checkbox or one radio button. */
export function CheckRow({
  isChecked,
  onChange,
  isDisabled,
  role = "checkbox",
  ...rowProps
}: ToggleRowProps & { role?: "checkbox" | "radio" }): ReactNode {
  function handlePress(): void {
    playSelectionHaptic()
    onChange(!isChecked)
  }

  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={handlePress}
      className="active:bg-muted"
    >
      <ListRow
        leading={<CheckMark isChecked={isChecked} isRound={role === "radio"} />}
        {...rowProps}
      />
    </Pressable>
  )
}
