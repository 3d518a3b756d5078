export const MAX_DOCUMENTS_PER_CALL = 200
/** The response holds each document whole. A weak link carries this much within the request timeout. */
const MAX_CALL_JSON_LENGTH = 200_000

/** Returns the ids for each call of a transition that changes all of `documents`. */
export function splitIntoCalls(documents: readonly { id: string }[]): string[][] {
  const calls: { ids: string[]; jsonLength: number }[] = []
  for (const document of documents) {
    const jsonLength = JSON.stringify(document).length
    const call = calls.at(-1)
    const hasCapacity =
      call !== undefined &&
      call.ids.length < MAX_DOCUMENTS_PER_CALL &&
      call.jsonLength + jsonLength <= MAX_CALL_JSON_LENGTH
    if (hasCapacity) {
      call.ids.push(document.id)
      call.jsonLength += jsonLength
    } else {
      calls.push({ ids: [document.id], jsonLength })
    }
  }
  return calls.map(({ ids }) => ids)
}
