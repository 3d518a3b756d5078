import { once } from "node:events"
import { createServer } from "node:http"
import { GeoJSONVT } from "@maplibre/geojson-vt"
import { fromGeojsonVt } from "@maplibre/vt-pbf"
import { mapValues } from "es-toolkit"
import { getCountryOutlines } from "../../apps/mobile/components/map/country-outlines"
import { createBaseMapStyle } from "./base-map-style"
import { generateBuildings, generatePowerLines, generateRoads } from "./infrastructure"
import {
  generateFields,
  generateLakes,
  generateProtectedAreas,
  generateStreams,
  generateWoods,
} from "./land-cover"
import { generateContours } from "./surfaces"

const TILE_PATH_PATTERN = /^\/tiles\/(\d+)\/(\d+)\/(\d+)\.pbf$/
const TILE_EXTENT = 4096

const LAYER_GENERATORS = {
  countries: getCountryOutlines,
  fields: generateFields,
  protectedAreas: generateProtectedAreas,
  woods: generateWoods,
  contours: generateContours,
  streams: generateStreams,
  lakes: generateLakes,
  roads: generateRoads,
  buildings: generateBuildings,
  powerLines: generatePowerLines,
}

/**
 * Serves the styles `/light.json` and `/dark.json` and their vector tiles, as a map provider would.
 * Resolves with a function that stops the server.
 */
export async function startBaseMapServer(host: string, port: number): Promise<() => Promise<void>> {
  const tileIndexes = mapValues(
    LAYER_GENERATORS,
    (generateLayer) => new GeoJSONVT(generateLayer(), { extent: TILE_EXTENT, tolerance: 1.5 }),
  )

  function encodeTile(zoom: number, x: number, y: number): Uint8Array {
    const layers = mapValues(tileIndexes, (index) => index.getTile(zoom, x, y) ?? { features: [] })
    return fromGeojsonVt(layers, { version: 2, extent: TILE_EXTENT })
  }

  const server = createServer(({ url = "", headers }, response) => {
    response.setHeader("Access-Control-Allow-Origin", "*")
    const tile = TILE_PATH_PATTERN.exec(url)
    if (tile) {
      response.setHeader("Content-Type", "application/vnd.mapbox-vector-tile")
      response.end(encodeTile(Number(tile[1]), Number(tile[2]), Number(tile[3])))
    } else if (url === "/light.json" || url === "/dark.json") {
      const theme = url === "/dark.json" ? "dark" : "light"
      response.setHeader("Content-Type", "application/json")
      response.end(JSON.stringify(createBaseMapStyle(theme, `http://${headers.host}`)))
    } else {
      response.writeHead(404).end()
    }
  })
  await once(server.listen(port, host), "listening")

  return async () => {
    server.close()
    server.closeAllConnections()
    await once(server, "close")
  }
}
