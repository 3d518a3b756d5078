import "../test-support/phone-runtime"
import fc from "fast-check"
import { strFromU8 } from "fflate"
import { expect, test } from "vitest"
import { readFeatures } from "../features/read-features"
import { buildSquare } from "../test-support/sample-files"
import { EXPORT_FORMATS, writeLayer } from "./write-layer"

const SPECIAL_TEXTS = [
  "=1+1",
  "'",
  "-",
  "@",
  "# ",
  '"',
  ",",
  ";",
  "\t",
  "\n",
  "<b>",
  "&amp;",
  "]]>",
  "007",
  "é",
  "風",
  "🌬",
]

const text = fc
  .string({
    unit: fc.oneof(fc.constantFrom(...SPECIAL_TEXTS), fc.string({ maxLength: 3 })),
    maxLength: 6,
  })
  .map((value) => value.trim())
  .filter((value) => value !== "")
const position = fc
  .tuple(fc.integer({ min: -1.7e9, max: 1.7e9 }), fc.integer({ min: 1, max: 8e8 }))
  .map((values) => values.map((value) => value / 1e7))
const polygon = fc.tuple(position, fc.boolean()).map(([[west, south], hasHole]) => {
  const hole = buildSquare(west + 0.01, south + 0.01, 0.01).reverse()
  return [buildSquare(west, south, 0.1), ...(hasHole ? [hole] : [])]
})
const geometry = fc.oneof(
  position.map((coordinates) => ({ type: "Point", coordinates })),
  fc.array(position, { minLength: 2 }).map((coordinates) => ({ type: "LineString", coordinates })),
  polygon.map((coordinates) => ({ type: "Polygon", coordinates })),
  fc
    .array(polygon, { minLength: 2, maxLength: 3 })
    .map((coordinates) => ({ type: "MultiPolygon", coordinates })),
)
const feature = fc.tuple(text, text, geometry).map(([name, owner, shape]) => ({
  name,
  geometry: shape,
  properties: { "Parcel number": name, Landowner: owner },
}))

async function writeOwner(owner, format) {
  const features = [{ name: "14-220", geometry: null, properties: { Landowner: owner } }]
  return strFromU8(await writeLayer({ name: "Parcels", features }, format))
}

test.each(EXPORT_FORMATS)("importing a %s export gives the same features", async (format) => {
  const property = fc.asyncProperty(fc.array(feature, { minLength: 1 }), async (features) => {
    const bytes = await writeLayer({ name: "Parcels", features }, format)

    const [layer] = await readFeatures({ name: `parcels.${format}`, bytes })

    expect(layer.features).toMatchObject(
      features.map((exported) => ({
        geometry: exported.geometry,
        properties: exported.properties,
      })),
    )
  })

  await fc.assert(property, { seed: 5, numRuns: 200 })
})

test.each(["=SUM(A1)", "+1 555 0100", "-2+3", "@cmd"])(
  "a spreadsheet shows %s as text",
  async (owner) => {
    expect(await writeOwner(owner, "csv")).toContain(`\r\n"'${owner}"\r\n`)
  },
)

test("a negative number stays a number in a spreadsheet", async () => {
  expect(await writeOwner(-2.5, "csv")).toContain("\r\n-2.5\r\n")
})

test("markup and control characters cannot break a KML file", async () => {
  expect(await writeOwner("</value>\x07&", "kml")).toContain("<value>&lt;/value&gt;&amp;</value>")
})

test("a clockwise outline is written counterclockwise", async () => {
  const outline = { type: "Polygon", coordinates: [buildSquare(0, 0, 1).reverse()] }

  const bytes = await writeLayer(
    { name: "Sites", features: [{ name: "A", properties: {}, geometry: outline }] },
    "geojson",
  )

  expect(JSON.parse(strFromU8(bytes)).features[0].geometry.coordinates).toEqual([
    buildSquare(0, 0, 1),
  ])
})
