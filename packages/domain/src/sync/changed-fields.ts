import { isEqual, pickBy } from "es-toolkit"

/** Returns the fields of `edited` that differ from `original`. */
export function pickChangedFields<Fields extends object>(
  original: NoInfer<Fields>,
  edited: Fields,
): Partial<Fields> {
  return pickBy(edited, (value, name) => !isEqual(value, original[name as keyof Fields]))
}
