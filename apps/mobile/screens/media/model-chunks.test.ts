import { expect, test } from "vitest"
import { createMemoryFileSystem } from "../../../../dev/fakes/memory-file-system"
import { readModelChunk } from "./model-chunks"

const CONTENT = Uint8Array.from({ length: 700_001 }, (_, index) => index % 251)
const FILES = createMemoryFileSystem(new Map([["scopes/cedar/media/model.glb", CONTENT]]))
const MEDIA = { projectId: "cedar", storageKey: "org/cedar/model.glb", sizeBytes: CONTENT.length }

test("the chunks of a model add up to the file", async () => {
  let received = Buffer.alloc(0)
  let chunk
  do {
    chunk = await readModelChunk(FILES, MEDIA, received.length)
    received = Buffer.concat([received, Buffer.from(chunk.base64, "base64")])
  } while (!chunk.isLast)

  expect(received.equals(CONTENT)).toBe(true)
})

test("refuses an offset outside the file", async () => {
  await expect(readModelChunk(FILES, MEDIA, CONTENT.length)).rejects.toThrow(RangeError)
})
