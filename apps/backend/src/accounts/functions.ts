import type { BackendDependencies } from "../dependencies"

export function createAccountFunctions(_dependencies: BackendDependencies): object {
  return {}
}
