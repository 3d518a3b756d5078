import type { PlanStatus } from "@acrewatt/domain/accounts/organization"
import type { ReactNode } from "react"
import { Chip } from "@/components/ui/chip"
import { usePlanStatus } from "@/hooks/use-access"
import type { Tone } from "@/lib/tones"

const CHIPS: Record<PlanStatus, { label: string; tone: Tone }> = {
  none: { label: "No plan", tone: "neutral" },
  active: { label: "Active", tone: "success" },
  grace: { label: "Grace period", tone: "warning" },
  expired: { label: "Expired", tone: "danger" },
}

export function PlanStatusChip(): ReactNode {
  const planStatus = usePlanStatus()
  return planStatus && <Chip {...CHIPS[planStatus]} />
}
