import { expect, test } from "vitest"
import { toSafeFileName } from "./file-sharing"

test.each([
  ["Mühlberg parcels.csv", "Mühlberg parcels.csv"],
  ["../North/South: 2\n.kml", "-North-South- 2-.kml"],
  ["..", "File"],
  [`${"風".repeat(80)}.geojson`, `${"風".repeat(60)}.geojson`],
])("the file name %j is shared as %j", (fileName, expected) => {
  expect(toSafeFileName(fileName)).toBe(expected)
})
