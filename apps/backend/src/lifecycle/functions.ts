import type { BackendDependencies } from "../dependencies"

export function createLifecycleFunctions(_dependencies: BackendDependencies): object {
  return {}
}
