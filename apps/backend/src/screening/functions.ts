import type { BackendDependencies } from "../dependencies"

export function createScreeningFunctions(_dependencies: BackendDependencies): object {
  return {}
}
