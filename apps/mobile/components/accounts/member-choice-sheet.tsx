import { ROLE_LABELS, type User } from "@acrewatt/domain/accounts/user"
import { sortBy } from "es-toolkit"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { Button } from "@/components/ui/button"
import { FormField } from "@/components/ui/form-field"
import { Panel } from "@/components/ui/section"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import { CheckRow } from "@/components/ui/toggle-rows"
import { useAction } from "@/hooks/use-action"

interface MemberChoiceSheetProps {
  title: string
  message: string
  choiceLabel: string
  members: readonly User[]
  initialMemberId?: string
  confirmLabel: string
  isDestructive?: boolean
  /** Further controls, shown under the members. */
  children?: ReactNode
  /** The sheet closes when this resolves. */
  onConfirm: (member: User) => Promise<void>
  onClose: () => void
}

/** Confirms an action that needs one member. It is open while it is mounted. */
export function MemberChoiceSheet(props: MemberChoiceSheetProps): ReactNode {
  const { title, message, choiceLabel, members, children, onConfirm, onClose } = props
  const [memberId, setMemberId] = useState(props.initialMemberId)
  const chosenMember = members.find((member) => member.id === memberId)

  const confirmation = useAction(async () => {
    if (!chosenMember) return
    await onConfirm(chosenMember)
    onClose()
  })

  const confirmButton = (
    <Button
      label={props.confirmLabel}
      variant={props.isDestructive ? "destructive" : "primary"}
      onPress={confirmation.run}
      isDisabled={!chosenMember}
      isLoading={confirmation.isPending}
      className="flex-1"
    />
  )

  return (
    <Sheet isOpen title={title} onClose={onClose} footer={confirmButton}>
      <Text className="text-muted-foreground">{message}</Text>
      <FormField label={choiceLabel}>
        <View role="radiogroup" aria-label={choiceLabel}>
          <Panel>
            {sortBy(members, ["displayName"]).map((member) => (
              <CheckRow
                key={member.id}
                role="radio"
                title={member.displayName}
                subtitle={ROLE_LABELS[member.role]}
                isChecked={member.id === memberId}
                onChange={() => setMemberId(member.id)}
              />
            ))}
          </Panel>
        </View>
      </FormField>
      {children}
    </Sheet>
  )
}
