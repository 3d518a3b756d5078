import "../test-support/phone-runtime"
import { omit } from "es-toolkit"
import { expect, test } from "vitest"
import { UnknownEncodingError } from "../decode-text"
import {
  buildDbf,
  buildShp,
  buildSquare,
  buildZipFile,
  WGS84_PRJ,
} from "../test-support/sample-files"
import { readFeatures } from "./read-features"

const OUTER_RING = buildSquare(0, 0, 10).reverse()
const MEMBERS = {
  "a.shp": buildShp([[OUTER_RING]]),
  "a.dbf": buildDbf(["North"]),
  "a.prj": WGS84_PRJ,
}
const CODE_PAGE_1250_NAME = "Hn\xecvo\x9aick\xfd"

async function readMembers(members, options) {
  const [layer] = await readFeatures(buildZipFile("a.zip", members), options)
  return layer.features
}

test("finds sidecar files in another letter case and ignores macOS metadata", async () => {
  const features = await readMembers({
    "Land/A.SHP": MEMBERS["a.shp"],
    "Land/a.dbf": MEMBERS["a.dbf"],
    "Land/A.prj": WGS84_PRJ,
    "__MACOSX/Land/._A.SHP": "metadata",
  })

  expect(features).toMatchObject([{ properties: { NAME: "North" } }])
})

test("ignores bytes after the length that the .shp header states", async () => {
  const shp = Uint8Array.of(...MEMBERS["a.shp"], ...MEMBERS["a.shp"].subarray(100))

  expect(await readMembers({ ...MEMBERS, "a.shp": shp })).toHaveLength(1)
})

test("reads a zipped shapefile within a zip file", async () => {
  expect(await readMembers({ "inner.zip": buildZipFile("inner.zip", MEMBERS).bytes })).toHaveLength(
    1,
  )
})

test.each([
  ["the .cpg file", { "a.cpg": "ANSI 1250\r\n" }, 0, undefined],
  ["the language driver", {}, 0xc8, undefined],
  ["the user's answer", {}, 0, "windows-1250"],
])("decodes names by %s", async (_, sidecars, languageDriver, encoding) => {
  const dbf = buildDbf([CODE_PAGE_1250_NAME], { languageDriver })

  const [feature] = await readMembers({ ...MEMBERS, ...sidecars, "a.dbf": dbf }, { encoding })

  expect(feature.properties.NAME).toBe("Hněvošický")
})

test("asks for an encoding that nothing states", async () => {
  const read = readMembers({ ...MEMBERS, "a.dbf": buildDbf([CODE_PAGE_1250_NAME]) })

  await expect(read).rejects.toThrow(UnknownEncodingError)
})

test("asks for the coordinate system where the .prj file is missing", async () => {
  await expect(readMembers(omit(MEMBERS, ["a.prj"]))).rejects.toThrow("a.shp has no .prj file")
})

test("uses the answered coordinate system where the .prj file is missing", async () => {
  const [feature] = await readMembers(omit(MEMBERS, ["a.prj"]), { crs: "EPSG:4326" })

  expect(feature.geometry.coordinates).toEqual([OUTER_RING])
})

test("omits a deleted record and keeps the others with their shapes", async () => {
  const southRing = buildSquare(0, -20, 10).reverse()

  const features = await readMembers({
    ...MEMBERS,
    "a.shp": buildShp([[OUTER_RING], [southRing]]),
    "a.dbf": buildDbf(["North", "South"], { deletedIndex: 0 }),
  })

  expect(features).toMatchObject([
    { properties: { NAME: "South" }, geometry: { coordinates: [southRing] } },
  ])
})

test("gives an island within a hole its own hole", async () => {
  const [lake, island, pond] = [
    buildSquare(1, 1, 8),
    buildSquare(2, 2, 6).reverse(),
    buildSquare(3, 3, 4),
  ]

  const [feature] = await readMembers({
    ...MEMBERS,
    "a.shp": buildShp([[OUTER_RING, lake, island, pond]]),
  })

  expect(feature.geometry.coordinates).toEqual([
    [OUTER_RING, lake],
    [island, pond],
  ])
})

test.each([
  ["has no .shp file", omit(MEMBERS, ["a.shp"])],
  ["a.shp is damaged", { ...MEMBERS, "a.shp": MEMBERS["a.shp"].subarray(0, 150) }],
  ["a.dbf is damaged", { ...MEMBERS, "a.dbf": MEMBERS["a.dbf"].subarray(0, 70) }],
  ["different numbers of features", { ...MEMBERS, "a.dbf": buildDbf(["North", "South"]) }],
])("refuses an incomplete export with the message: %s", async (message, members) => {
  await expect(readMembers(members)).rejects.toThrow(message)
})
