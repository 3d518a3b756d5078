import type { ReactNode } from "react"
import { useStore } from "zustand"
import { confirmationStore } from "@/lib/confirmation"
import { Button } from "./button"
import { Sheet } from "./sheet"
import { Text } from "./text"

/** Shows what `requestConfirmation` asks. */
export function ConfirmationHost(): ReactNode {
  const { pending } = useStore(confirmationStore)
  if (!pending) return null

  const { title, message, confirmLabel, cancelLabel = "Cancel", isDestructive, resolve } = pending
  const { alternative } = pending

  function selectAlternative(): void {
    resolve(false)
    alternative?.onPress()
  }

  const buttons = (
    <>
      <Button
        label={cancelLabel}
        variant="secondary"
        onPress={() => resolve(false)}
        className="flex-1"
      />
      <Button
        label={confirmLabel}
        variant={isDestructive ? "destructive" : "primary"}
        onPress={() => resolve(true)}
        className="flex-1"
      />
    </>
  )

  return (
    <Sheet isOpen title={title} onClose={() => resolve(false)} footer={buttons}>
      <Text className="text-muted-foreground">{message}</Text>
      {alternative && <Button label={alternative.label} onPress={selectAlternative} />}
    </Sheet>
  )
}
