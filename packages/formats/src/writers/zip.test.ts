import "../test-support/phone-runtime"
import { strFromU8, strToU8, unzipSync } from "fflate"
import { expect, test } from "vitest"
import { buildMemoryMember, writeZip } from "./zip"

test.each([true, false])(
  "a member of several chunks unzips unchanged (compressed: %s)",
  async (isCompressible) => {
    const text = "14-220,Ruiz Farms\n".repeat(20_000)
    const chunks = []

    await writeZip(
      [{ ...buildMemoryMember("Mühle/a.csv", strToU8(text)), isCompressible }],
      (chunk) => chunks.push(chunk),
    )

    const files = unzipSync(Uint8Array.from(chunks.flatMap((chunk) => [...chunk])))
    expect(strFromU8(files["Mühle/a.csv"])).toBe(text)
  },
)
