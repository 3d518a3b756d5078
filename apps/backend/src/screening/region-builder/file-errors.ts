/** Prefixes the message of a rejection with the path of the file that caused it. */
export function addPathToErrors<Result>(
  filePath: string,
  operation: Promise<Result>,
): Promise<Result> {
  return operation.catch((cause: Error) => {
    throw new Error(`${filePath}: ${cause.message}`, { cause })
  })
}
