export function createOperationFunctions(): object {
  return {}
}
