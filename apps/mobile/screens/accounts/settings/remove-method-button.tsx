import X from "lucide-react-native/icons/x"
import type { ReactNode } from "react"
import { IconButton } from "@/components/ui/icon-button"
import { useAction } from "@/hooks/use-action"
import { requestConfirmation } from "@/lib/confirmation"

interface RemoveMethodButtonProps {
  noun: "passkey" | "phone number"
  onRemove: () => Promise<void>
}

export function RemoveMethodButton({ noun, onRemove }: RemoveMethodButtonProps): ReactNode {
  const removal = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Remove this ${noun}?`,
      message: "It will no longer sign you in to Acrewatt.",
      confirmLabel: "Remove",
      isDestructive: true,
    })
    if (isConfirmed) await onRemove()
  })

  return (
    <IconButton
      icon={X}
      label={`Remove ${noun}`}
      onPress={removal.run}
      isDisabled={removal.isPending}
      className="-mr-3.5"
    />
  )
}
