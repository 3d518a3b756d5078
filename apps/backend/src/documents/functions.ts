export function createDocumentFunctions(): object {
  return {}
}
