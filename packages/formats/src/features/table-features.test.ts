import "../test-support/phone-runtime"
import { expect, test } from "vitest"
import { UnknownEncodingError } from "../decode-text"
import { buildWorkbook } from "../tables/test-support/build-workbook"
import { buildTextFile, encodeBytes } from "../test-support/sample-files"
import { UnknownCoordinateColumnsError, UnknownCrsError } from "./feature-layer"
import { readFeatures } from "./read-features"

const TURBINES = [
  { values: ["T1"], coordinates: [-98.375, 41.125] },
  { values: ["T2"], coordinates: [-98.625, 41.875] },
]

async function readPoints(file, options) {
  const [layer] = await readFeatures(
    typeof file === "string" ? buildTextFile("a.csv", file) : file,
    options,
  )
  return layer.features.map(({ properties, geometry }) => ({
    values: Object.values(properties),
    coordinates: geometry.coordinates,
  }))
}

test.each([
  ["a clean table", "Name,Latitude,Longitude\nT1,41.125,-98.375\nT2,41.875,-98.625"],
  ["semicolons and decimal commas", "Name;Lat;Lon\r\nT1;41,125;-98,375\r\nT2;41,875;-98,625\r\n"],
  ["accounting negatives", "Name,Lat,Lon\nT1,41.125,(98.375)\nT2,41.875,98.625-"],
  ["exponents", "Name,Lat,Lon\nT1,4.1125E+01,-9.8375E+01\nT2,4.1875E+01,-9.8625E+01"],
  [
    "a byte-order mark and upper case",
    "\uFEFFXLONG,YLAT,NAME\n-98.375,41.125,T1\n-98.625,41.875,T2",
  ],
  [
    "title rows and empty rows",
    "Layout\n\nName,Lat,Lng\n\nT1,41.125,-98.375\n,,\nT2,41.875,-98.625\n\n",
  ],
  [
    "degrees, minutes and seconds",
    "Name\tLat\tLong\nT1\t41°07′30″N\t98°22′30″W\nT2\tN 41 52.5\t98.625 W",
  ],
  [
    "a heading that names the hemisphere",
    "Name,Lat (°N),Lon (°W)\nT1,41.125,98.375\nT2,41.875,98.625",
  ],
])("reads the same points from %s", async (_, text) => {
  expect(await readPoints(text)).toEqual(TURBINES)
})

test("reads the sheet of a workbook that has coordinates", async () => {
  const bytes = buildWorkbook({
    Notes: [
      ["Revision", "Author"],
      [3, "Dana"],
    ],
    Layout: [
      ["Name", "Latitude", "Longitude"],
      ["T1", 41.125, -98.375],
      ["T2", 41.875, -98.625],
    ],
  })

  expect(await readPoints({ name: "a.xlsx", bytes })).toEqual(TURBINES)
})

test("keeps the leading zeros of a parcel number", async () => {
  expect(await readPoints("APN,Lat,Lon\n00420,41,-98")).toMatchObject([{ values: ["00420"] }])
})

test("lists a row without usable coordinates by its number", async () => {
  const text = "Name,Lat,Lon\nT1,41,-98\nT2,,\nT3,0,0\nT4,tbc,-98\nT5,42,-98"

  const [layer] = await readFeatures(buildTextFile("a.csv", text))

  expect(layer.skippedFeatures.map(({ label }) => label)).toEqual(["Row 3", "Row 4", "Row 5"])
})

test("asks for the coordinate system of eastings and northings", async () => {
  await expect(readPoints("Name,Easting,Northing\nT1,500000,0")).rejects.toThrow(UnknownCrsError)
})

test("takes the coordinate system from a heading", async () => {
  const points = await readPoints("Name,X (EPSG:32614),Y (EPSG:32614)\nT1,500000,0")

  expect(points[0].coordinates).toEqual([-99, 0])
})

test("asks for the coordinate system where a heading names an unsupported one", async () => {
  const text = "Name,Lat (EPSG:99999),Lon (EPSG:99999)\nT1,41,-98"

  await expect(readPoints(text)).rejects.toThrow(UnknownCrsError)
})

test.each([
  ["heading", "Name,LAT_NAD27,LONG_NAD27\nT1,38,-122"],
  ["datum column", "Name,Lat,Lon,Datum\nT1,38,-122,NAD27"],
])("shifts degrees whose %s names NAD27", async (_, text) => {
  const [point] = await readPoints(text)

  expect(point.coordinates[0]).toBeCloseTo(-122.00104, 5)
})

test.each([
  ["no header", "T1\t500000\t10\nT2\t500100\t20"],
  ["two pairs of coordinates", "Start lat,Start lon,End lat,End lon\n41,-98,42,-99"],
])("asks for the coordinate columns of a table with %s", async (_, text) => {
  await expect(readPoints(text)).rejects.toThrow(UnknownCoordinateColumnsError)
})

test("reads a table with no header from the user's answers", async () => {
  const answers = { crs: "EPSG:32614", coordinateColumns: { x: "Column 2", y: "Column 3" } }

  expect(await readPoints("T1\t500000\t0", answers)).toEqual([
    { values: ["T1"], coordinates: [-99, 0] },
  ])
})

test("refuses text in an unknown encoding instead of corrupting names", async () => {
  const bytes = encodeBytes("Name,Lat,Lon\nM\xfchle,41,-98")

  await expect(readPoints({ name: "a.csv", bytes })).rejects.toThrow(UnknownEncodingError)
})
