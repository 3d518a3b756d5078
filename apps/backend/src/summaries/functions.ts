export function createSummaryFunctions(): object {
  return {}
}
