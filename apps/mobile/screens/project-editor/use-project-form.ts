import type { AreaGeometry } from "@acrewatt/domain/geometry"
import type { Technology } from "@acrewatt/domain/projects/project"
import { type ProjectDetails, projectDetailsSchema } from "@acrewatt/domain/projects/project-schema"
import { joiResolver } from "@hookform/resolvers/joi"
import Joi from "joi"
import { type Resolver, useForm, type UseFormReturn } from "react-hook-form"
import { parseNumber, toNumberText } from "@/lib/parse-number"

interface ProjectFormValues {
  name: string
  technology: Technology | null
  /** As typed. */
  capacityMw: string
  boundary: AreaGeometry | null
  timeZone: string | null
}

const formSchema = projectDetailsSchema.keys({
  capacityMw: Joi.custom((text: string, helpers) => {
    const { value, error } = projectDetailsSchema.extract("capacityMw").validate(parseNumber(text))
    return error ? helpers.message({ custom: error.message }) : value
  }),
})

export function useProjectForm(
  details: ProjectDetails | null,
): UseFormReturn<ProjectFormValues, unknown, ProjectDetails> {
  return useForm<ProjectFormValues, unknown, ProjectDetails>({
    defaultValues: {
      name: details?.name ?? "",
      technology: details?.technology ?? null,
      capacityMw: toNumberText(details?.capacityMw),
      boundary: details?.boundary ?? null,
      timeZone: details?.timeZone ?? null,
    },
    // The type of joiResolver does not express that the schema converts the values.
    resolver: joiResolver(formSchema) as unknown as Resolver<
      ProjectFormValues,
      unknown,
      ProjectDetails
    >,
  })
}
