import "../test-support/phone-runtime"
import { readFileSync } from "node:fs"
import { join } from "node:path"
import { expect, test } from "vitest"
import { readPhotoMetadata } from "./photo-metadata"

const importsDirectory = join(process.env.REFERENCE_DATA_DIRECTORY, "imports")
const expectedByPath = JSON.parse(
  readFileSync(join(importsDirectory, "expected.json"), "utf8"),
).files

test.each(Object.keys(expectedByPath).filter((path) => path.startsWith("photos/")))(
  "reads the position and time from the first 256 KB of %s",
  (path) => {
    const { latitude, longitude, dateTimeOriginal } = expectedByPath[path]
    const leadingBytes = readFileSync(join(importsDirectory, path)).subarray(0, 256_000)

    expect(readPhotoMetadata(leadingBytes, "UTC")).toEqual({
      location: { latitude: expect.closeTo(latitude, 7), longitude: expect.closeTo(longitude, 7) },
      capturedAt: Date.parse(`${dateTimeOriginal}Z`),
    })
  },
)
