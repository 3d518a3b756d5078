import "../test-support/phone-runtime"
import { expect, test } from "vitest"
import { buildSquare, buildTextFile, buildZipFile, encodeBytes } from "../test-support/sample-files"
import { readFeatures } from "./read-features"

const POINT = "<Point><coordinates>-98.3,41.2,0</coordinates></Point>"

function buildKml(content) {
  return `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${content}</Document></kml>`
}

async function readPlacemark(content) {
  const [layer] = await readFeatures(
    buildTextFile("a.kml", buildKml(`<Placemark>${content}</Placemark>`)),
  )
  return layer.features[0]
}

const NORTH_PLACEMARK =
  "<Placemark><name> North </name><Point><coordinates>1,2</coordinates></Point></Placemark>"

test("names a layer of a KMZ after the innermost folder", async () => {
  const kml = buildKml(
    `<Folder><name>Land</name><Folder><name>Leases</name>${NORTH_PLACEMARK}</Folder></Folder>`,
  )

  const layers = await readFeatures(buildZipFile("land.kmz", { "doc.kml": kml }))

  expect(layers).toMatchObject([{ name: "Leases", features: [{ properties: { name: "North" } }] }])
})

test.each([
  ["altitudes", "0,0,120 4,0,120 4,4,120 0,4,120 0,0,120"],
  ["extra whitespace", "\n 0, 0, 120\t4 ,0,120\n 4,\n4,120   0,4,120 0,0,120\n"],
])("reads a polygon with a hole from coordinates with %s", async (_, outerCoordinates) => {
  const kml = buildKml(`<Placemark><Polygon>
    <innerBoundaryIs><LinearRing><coordinates>1,1,9 2,1,9 2,2,9 1,2,9</coordinates></LinearRing></innerBoundaryIs>
    <outerBoundaryIs><LinearRing><coordinates>${outerCoordinates}</coordinates></LinearRing></outerBoundaryIs>
  </Polygon></Placemark>`)

  const layers = await readFeatures(buildZipFile("land.kmz", { "doc.kml": kml }))

  const coordinates = [buildSquare(0, 0, 4), buildSquare(1, 1, 1)]
  expect(layers).toMatchObject([{ features: [{ geometry: { type: "Polygon", coordinates } }] }])
})

test("skips an empty placemark with the reason", async () => {
  const kml = buildKml(`${NORTH_PLACEMARK}<Placemark><name>Notes</name></Placemark>`)

  const layers = await readFeatures(buildZipFile("land.kmz", { "doc.kml": kml }))

  expect(layers).toMatchObject([
    { skippedFeatures: [{ label: "Notes", reason: "It has no position or shape." }] },
  ])
})

test("reads a Model as a point", async () => {
  const feature = await readPlacemark(
    "<Model><Location><longitude>5.6</longitude><latitude>51.9</latitude></Location></Model>",
  )

  expect(feature.geometry).toEqual({ type: "Point", coordinates: [5.6, 51.9] })
})

test("reads tuples that are joined by commas", async () => {
  const feature = await readPlacemark(
    "<LineString><coordinates>1,2,0, 3,4,0,</coordinates></LineString>",
  )

  expect(feature.geometry.coordinates).toEqual([
    [1, 2],
    [3, 4],
  ])
})

test.each(["1,2 3,x 5,6", "5,62,51,98 5,63,51,99"])(
  "refuses the line %s instead of dropping a vertex",
  async (coordinates) => {
    const read = readPlacemark(`<LineString><coordinates>${coordinates}</coordinates></LineString>`)

    await expect(read).rejects.toThrow("Its coordinates could not be read.")
  },
)

test("reads the attributes that ArcGIS writes as an HTML table", async () => {
  const table =
    "<table><tr><td>14-220</td></tr><tr><td><table>" +
    "<tr><td>APN</td><td>14-220</td></tr><tr><td>OWNER</td><td>Ruiz &amp; Sons</td></tr>" +
    "</table></td></tr></table>"

  const feature = await readPlacemark(`<description><![CDATA[${table}]]></description>${POINT}`)

  expect(feature.properties).toEqual({ APN: "14-220", OWNER: "Ruiz & Sons" })
})

test("accepts a bare ampersand and an undeclared prefix", async () => {
  const feature = await readPlacemark(`<kml:name xsi:type="x">Ruiz & Sons</kml:name>${POINT}`)

  expect(feature.properties.name).toBe("Ruiz & Sons")
})

test("decodes the encoding that the XML declaration names", async () => {
  const kml = buildKml(`<Placemark><name>M\xfchle</name>${POINT}</Placemark>`)
  const bytes = encodeBytes(`<?xml version="1.0" encoding="ISO-8859-1"?>${kml}`)

  const [layer] = await readFeatures({ name: "a.kml", bytes })

  expect(layer.features[0].properties.name).toBe("Mühle")
})

test("reports only the links that lead out of a KMZ", async () => {
  const buildLink = (name, href) =>
    `<NetworkLink><name>${name}</name><Link><href>${href}</href></Link></NetworkLink>`
  const file = buildZipFile("a.kmz", {
    "doc.kml": buildKml(
      buildLink("Inside", "layers/a.kml") + buildLink("Online", "https://example.test/b.kml"),
    ),
    "layers/a.kml": buildKml(`<Placemark>${POINT}</Placemark>`),
  })

  const layers = await readFeatures(file)

  expect(layers.flatMap((layer) => layer.skippedFeatures)).toMatchObject([{ label: "Online" }])
})

test("refuses a truncated file instead of importing its first part", async () => {
  const kml = buildKml(`<Placemark>${POINT}</Placemark>`.repeat(2)).slice(0, -40)

  await expect(readFeatures(buildTextFile("a.kml", kml))).rejects.toThrow("incomplete")
})
