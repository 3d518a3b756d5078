import "../test-support/phone-runtime"
import { strFromU8, strToU8, unzipSync } from "fflate"
import { expect, onTestFinished, test, vi } from "vitest"
import { writeZip } from "./zip"

const TEXT = "14-220,Ruiz Farms\n".repeat(20_000)
const BYTES = strToU8(TEXT)
const SOURCE = {
  sizeBytes: BYTES.length,
  readRange: async (offset, length) => BYTES.slice(offset, offset + length),
}

test.each([
  ["compressed bytes", (zip) => zip.addBytes("Mühle/a.csv", BYTES)],
  ["a copied file", (zip) => zip.addFile("Mühle/a.csv", SOURCE)],
])("unzipping returns %s of several chunks unchanged", async (_, addMembers) => {
  const chunks = []

  await writeZip((chunk) => chunks.push(chunk), addMembers)

  const files = unzipSync(Uint8Array.from(chunks.flatMap((chunk) => [...chunk])))
  expect(strFromU8(files["Mühle/a.csv"])).toBe(TEXT)
})

test("writes an archive while the clock says 1970", async () => {
  vi.setSystemTime(0)
  onTestFinished(() => void vi.useRealTimers())

  await expect(writeZip(vi.fn(), (zip) => zip.addBytes("a.csv", BYTES))).resolves.toBeUndefined()
})
