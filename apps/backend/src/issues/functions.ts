export function createIssueFunctions(): object {
  return {}
}
