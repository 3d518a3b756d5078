import { parseViewerUrl } from "@acrewatt/domain/documents/viewer-url"
import { joiResolver } from "@hookform/resolvers/joi"
import Joi from "joi"
import type { ReactNode } from "react"
import { useForm } from "react-hook-form"
import { Button } from "@/components/ui/button"
import { ControlledTextField } from "@/components/ui/controlled-fields"
import { useAction } from "@/hooks/use-action"
import type { ViewerLink } from "@/sync/project-media"

const linkSchema = Joi.object<ViewerLink>({
  name: Joi.string().trim().messages({ "string.empty": "Enter a name" }),
  url: Joi.string()
    .custom((text: string, helpers) => parseViewerUrl(text) ?? helpers.error("any.invalid"))
    .messages({ "*": "Enter a link that starts with https://" }),
})

export function ViewerLinkForm({
  onSubmit,
}: {
  onSubmit: (link: ViewerLink) => Promise<void>
}): ReactNode {
  const { control, handleSubmit } = useForm<ViewerLink>({
    resolver: joiResolver(linkSchema),
    defaultValues: { name: "", url: "" },
  })
  const submit = useAction(handleSubmit(onSubmit))

  return (
    <>
      <ControlledTextField control={control} name="name" label="Name" isRequired maxLength={120} />
      <ControlledTextField
        control={control}
        name="url"
        label="Link"
        isRequired
        placeholder="https://"
        hint="Use the viewer's public share or embed link. It cannot lead to another site, such as a sign-in page."
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button label="Add link" onPress={submit.run} isLoading={submit.isPending} />
    </>
  )
}
