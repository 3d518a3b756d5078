import { describeOpenItems, getNextPhase } from "@acrewatt/domain/lifecycle/phase-change"
import { PHASE_LABELS, type Project } from "@acrewatt/domain/projects/project"
import { compact } from "es-toolkit"
import ArrowRight from "lucide-react-native/icons/arrow-right"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Button } from "@/components/ui/button"
import { Text } from "@/components/ui/text"
import { useAccess } from "@/hooks/use-access"
import { useAction } from "@/hooks/use-action"
import { useServices } from "@/hooks/use-services"
import { useIsOffline } from "@/hooks/use-workspace"
import { requestConfirmation } from "@/lib/confirmation"
import { playSuccessHaptic } from "@/lib/haptics"
import { showToast } from "@/lib/toast"
import type { Checklist } from "./use-checklist"

function findBlocker(
  { isAvailable, openItems, hasUnsentChanges }: Checklist,
  isOffline: boolean,
): string | null {
  if (openItems.length > 0) return describeOpenItems(openItems)
  if (isOffline) return "Advancing the phase needs a connection."
  if (!isAvailable || hasUnsentChanges) return "Waiting for the checklist to sync."
  return null
}

export function AdvancePhaseButton({
  project,
  checklist,
}: {
  project: Project
  checklist: Checklist
}): ReactNode {
  const { functions } = useServices()
  const access = useAccess("advancePhase")
  const blocker = findBlocker(checklist, useIsOffline())
  const nextPhase = getNextPhase(project.phase)

  const advance = useAction(async (nextPhaseLabel: string) => {
    const isConfirmed = await requestConfirmation({
      title: `Advance to ${nextPhaseLabel}?`,
      message:
        "The whole team will see the new phase. You or an admin can move the project back later.",
      confirmLabel: "Advance",
    })
    if (!isConfirmed) return
    await functions.call("advancePhase", { projectId: project.id, fromPhase: project.phase })
    playSuccessHaptic()
    showToast(`Advanced to ${nextPhaseLabel}`)
  })

  if (!nextPhase) return null
  const statusMessage = blocker ?? `Ready for ${PHASE_LABELS[nextPhase]}.`
  const accessMessage =
    !access.isAllowed &&
    (access.cause === "role" ? "Only the owner can advance the phase." : access.reason)

  return (
    <View className="mt-1 gap-2">
      {access.isAllowed && (
        <Button
          label="Advance phase"
          icon={ArrowRight}
          isDisabled={blocker !== null}
          isLoading={advance.isPending}
          onPress={() => advance.run(PHASE_LABELS[nextPhase])}
        />
      )}
      <Text variant="secondary">{compact([statusMessage, accessMessage]).join(" ")}</Text>
    </View>
  )
}
