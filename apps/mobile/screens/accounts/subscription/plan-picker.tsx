import type { ReactNode } from "react"
import { View } from "react-native"
import { Text } from "@/components/ui/text"
import { CheckRow } from "@/components/ui/toggle-rows"
import { cn } from "@/lib/cn"
import type { Plan } from "@/services/billing"

interface PlanPickerProps {
  plans: Plan[]
  selectedPlan: Plan | undefined
  onSelect: (plan: Plan) => void
}

export function PlanPicker({ plans, selectedPlan, onSelect }: PlanPickerProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Plan" className="gap-3">
      {plans.map((plan) => (
        <View
          key={plan.id}
          className={cn(
            "overflow-hidden rounded-xl border-2 bg-card",
            plan.id === selectedPlan?.id ? "border-foreground" : "border-border",
          )}
        >
          <CheckRow
            role="radio"
            title={plan.name}
            subtitle={plan.description}
            isChecked={plan.id === selectedPlan?.id}
            onChange={() => onSelect(plan)}
            trailing={
              <View className="items-end">
                <Text className="text-lg font-bold">{plan.price}</Text>
                <Text variant="secondary">{`a ${plan.period}`}</Text>
              </View>
            }
          />
        </View>
      ))}
    </View>
  )
}
