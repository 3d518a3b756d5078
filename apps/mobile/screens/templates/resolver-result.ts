import type { FieldErrors, FieldValues, ResolverResult } from "react-hook-form"

/** Adapts the result of the validation that the form shares with `publishTemplate`. */
export function toResolverResult<Values extends FieldValues>(
  values: Values,
  problem: { property: keyof Values; message: string } | null,
): ResolverResult<Values> {
  if (!problem) return { values, errors: {} }
  const errors = { [problem.property]: { type: "validate", message: problem.message } }
  return { values: {}, errors: errors as FieldErrors<Values> }
}
