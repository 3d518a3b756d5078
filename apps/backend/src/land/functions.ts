export function createLandFunctions(): object {
  return {}
}
