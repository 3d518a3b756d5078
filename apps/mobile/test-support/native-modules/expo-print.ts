import { randomUUID } from "node:crypto"
import { File, Paths } from "expo-file-system"

export const printToFileAsync = jest.fn(async () => {
  const file = new File(Paths.cache, `${randomUUID()}.pdf`)
  file.write("%PDF")
  return { uri: file.uri, numberOfPages: 1 }
})
