import {
  ASSIGNABLE_ROLES,
  type Role,
  ROLE_DESCRIPTIONS,
  ROLE_LABELS,
} from "@acrewatt/domain/accounts/user"
import type { ReactNode } from "react"
import { View } from "react-native"
import { FormField } from "@/components/ui/form-field"
import { Panel } from "@/components/ui/section"
import { CheckRow } from "@/components/ui/toggle-rows"

interface RolePickerProps {
  value: Role
  onChange: (role: Role) => void
}

export function RolePicker({ value, onChange }: RolePickerProps): ReactNode {
  return (
    <FormField label="Role">
      <View role="radiogroup" aria-label="Role">
        <Panel>
          {ASSIGNABLE_ROLES.map((role) => (
            <CheckRow
              key={role}
              role="radio"
              title={ROLE_LABELS[role]}
              subtitle={ROLE_DESCRIPTIONS[role]}
              isChecked={role === value}
              onChange={() => onChange(role)}
              className="py-2.5"
            />
          ))}
        </Panel>
      </View>
    </FormField>
  )
}
