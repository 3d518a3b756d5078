import "../test-support/phone-runtime"
import { expect, test } from "vitest"
import { MAX_FILE_BYTES, MAX_UNPACKED_BYTES } from "../limits"
import { buildTextFile, buildZipFile, encodeBytes } from "../test-support/sample-files"
import { readFeatures } from "./read-features"

const PLACEMARK = "<Placemark><Point><coordinates>1,2</coordinates></Point></Placemark>"

function buildKmz(placemarkCount) {
  return buildZipFile("a.kmz", { "doc.kml": `<kml>${PLACEMARK.repeat(placemarkCount)}</kml>` })
}

function buildKmzWithDeclaredSize(unpackedBytes) {
  const file = buildKmz(100)
  const view = new DataView(file.bytes.buffer)
  const directoryOffset = view.getUint32(file.bytes.length - 6, true)
  view.setUint32(directoryOffset + 24, unpackedBytes, true)
  return file
}

test("detects the format of a renamed file", async () => {
  const [layer] = await readFeatures({ ...buildKmz(2), name: "attachment.bin" })

  expect(layer.features).toHaveLength(2)
})

test("names the unnamed layer of a KMZ after the file", async () => {
  const [layer] = await readFeatures({ ...buildKmz(1), name: "Wetlands.kmz" })

  expect(layer.name).toBe("Wetlands")
})

test("keeps apart the members of a Windows zip file whose names differ in an umlaut", async () => {
  const kml = `<kml>${PLACEMARK}</kml>`
  const file = buildZipFile("a.zip", { "H1gel.kml": kml, "H2gel.kml": kml })
  const text = String.fromCharCode(...file.bytes)
  const bytes = encodeBytes(text.replaceAll("H1gel", "H\x81gel").replaceAll("H2gel", "H\x94gel"))

  const layers = await readFeatures({ ...file, bytes })

  expect(layers.map((layer) => layer.name)).toEqual(["Hügel", "Högel"])
})

test("refuses a file one byte over the size limit", async () => {
  const file = { name: "a.kml", bytes: new Uint8Array(MAX_FILE_BYTES + 1) }

  await expect(readFeatures(file)).rejects.toThrow("This file is 101 MB. The limit is 100 MB.")
})

test("refuses an archive that unpacks to more than the limit", async () => {
  await expect(readFeatures(buildKmzWithDeclaredSize(MAX_UNPACKED_BYTES + 1))).rejects.toThrow(
    "250 MB",
  )
})

test("refuses an archive that understates its unpacked size", async () => {
  await expect(readFeatures(buildKmzWithDeclaredSize(10))).rejects.toThrow("damaged")
})

test("refuses more features than the limit", async () => {
  await expect(readFeatures(buildKmz(11), { maxFeatureCount: 10 })).rejects.toThrow(
    "more than 10 features",
  )
})

test.each([
  ["This file is empty.", buildTextFile("a.csv", "")],
  ["Zip the .shp, .dbf and .prj", buildTextFile("a.shp", "\0\0")],
  ["CAD drawings", buildTextFile("a.dxf", "  0\nSECTION\n  2\nHEADER")],
  ["not supported", buildTextFile("a.pdf", "%PDF-1.7")],
  ["has no map data", buildZipFile("a.zip", { "readme.txt": "Notes" })],
  ["damaged or incomplete", { name: "a.kmz", bytes: buildKmz(9).bytes.subarray(0, 60) }],
])("refuses an unusable file with the message: %s", async (message, file) => {
  await expect(readFeatures(file)).rejects.toThrow(message)
})

test("reports progress that never decreases", async () => {
  const fractions = []

  await readFeatures(buildKmz(3000), { onProgress: (fraction) => void fractions.push(fraction) })

  expect(fractions.length).toBeGreaterThan(5)
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second))
})

test("stops with the error that the progress callback throws", async () => {
  const cancellation = new Error("cancelled")

  const read = readFeatures(buildKmz(10), { onProgress: () => Promise.reject(cancellation) })

  await expect(read).rejects.toBe(cancellation)
})
