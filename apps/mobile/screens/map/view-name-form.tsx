import { mapViewNameSchema, MAX_VIEW_NAME_LENGTH } from "@acrewatt/domain/maps/map-view-schema"
import { joiResolver } from "@hookform/resolvers/joi"
import type { ReactNode } from "react"
import { useForm } from "react-hook-form"
import { Button } from "@/components/ui/button"
import { ControlledTextField } from "@/components/ui/controlled-fields"
import { useAction } from "@/hooks/use-action"

export function ViewNameForm({ onSave }: { onSave: (name: string) => Promise<void> }): ReactNode {
  const { control, handleSubmit } = useForm<{ name: string }>({
    defaultValues: { name: "" },
    resolver: joiResolver(mapViewNameSchema),
  })
  const save = useAction(() => handleSubmit(({ name }) => onSave(name))())

  return (
    <>
      <ControlledTextField
        control={control}
        name="name"
        label="View name"
        maxLength={MAX_VIEW_NAME_LENGTH}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={save.run}
      />
      <Button label="Save view" onPress={save.run} isLoading={save.isPending} />
    </>
  )
}
