export function createFormFunctions(): object {
  return {}
}
