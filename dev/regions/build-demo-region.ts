import { buildRegion } from "../../apps/backend/src/screening/region-builder/build-region"
import { readManifest } from "../../apps/backend/src/screening/region-builder/manifest"
import { COUNTY_BOUNDS } from "../county/county-geometry"
import { generateDwellings, generatePowerLines, generateRoads } from "../county/infrastructure"
import { generateProtectedAreas } from "../county/land-cover"
import {
  getElevationM,
  getIrradianceKwhM2,
  getWindSpeedMs,
  sampleSurface,
} from "../county/surfaces"
import { type GeneratedRegion, writeRegionFiles } from "./write-region-files"

/** The dev entry point of the functions reads its datasets here. */
export const DEMO_REGIONS_DIRECTORY = ".cache/regions"

const SOURCE_DIRECTORY = ".cache/demo-region-sources"

/** Writes the fictional county as GIS files and builds them as an operator would. */
export async function buildDemoRegion(): Promise<void> {
  const region: GeneratedRegion = {
    name: "Alder County",
    box: COUNTY_BOUNDS,
    attribution: "Alder County GIS (fictional)",
    layers: [
      { kind: "protectedAreas", features: generateProtectedAreas().features },
      { kind: "dwellings", features: generateDwellings().features },
      { kind: "roads", features: generateRoads().features },
      { kind: "powerLines", features: generatePowerLines().features },
      { kind: "elevation", values: sampleSurface(getElevationM, 832) },
      { kind: "windSpeed", values: sampleSurface(getWindSpeedMs, 166) },
      { kind: "irradiance", values: sampleSurface(getIrradianceKwhM2, 42) },
    ],
  }
  const manifestPath = await writeRegionFiles(region, SOURCE_DIRECTORY)
  await buildRegion(await readManifest(manifestPath), DEMO_REGIONS_DIRECTORY)
}
