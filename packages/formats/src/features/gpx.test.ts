import "../test-support/phone-runtime"
import { expect, test } from "vitest"
import { buildTextFile } from "../test-support/sample-files"
import { readFeatures } from "./read-features"

test("reads a waypoint with its name", async () => {
  const gpx = '<gpx><wpt lat="41.2" lon="-98.3"><name><![CDATA[Gate]]></name></wpt></gpx>'

  const layers = await readFeatures(buildTextFile("a.gpx", gpx))

  expect(layers).toMatchObject([
    {
      name: "Waypoints",
      features: [{ properties: { name: "Gate" }, geometry: { coordinates: [-98.3, 41.2] } }],
    },
  ])
})

test("drops a track segment of one point", async () => {
  const gpx = `<gpx><trk>
    <trkseg><trkpt lat="1" lon="2"/></trkseg>
    <trkseg><trkpt lat="3" lon="4"/><trkpt lat="5" lon="6"/></trkseg>
  </trk></gpx>`

  const [layer] = await readFeatures(buildTextFile("a.gpx", gpx))

  expect(layer.features[0].geometry).toEqual({
    type: "LineString",
    coordinates: [
      [4, 3],
      [6, 5],
    ],
  })
})
