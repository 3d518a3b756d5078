import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { SUPPORTED_FORMATS_HINT } from "./detect-format"
import type { ShapefileParts } from "./shapefile"

/** In order of precedence: beside map data, a table or a JSON file is usually its documentation. */
const MEMBER_PATTERNS = [
  /\.(shp|kml|geojsonl?|gpx)$/i,
  /\.(kmz|zip)$/i,
  /\.(csv|tsv|xlsx)$/i,
  /\.json$/i,
]

/** Returns the paths of an archive that hold features. Throws where there are none. */
export function selectMemberPaths(paths: string[]): string[] {
  const pattern = MEMBER_PATTERNS.find((candidate) => paths.some((path) => candidate.test(path)))
  if (pattern) return paths.filter((path) => pattern.test(path) || /\.kmz$/i.test(path))

  if (paths.some((path) => /\.(dbf|shx)$/i.test(path))) {
    throw new UserFacingError(
      "This zip file has no .shp file, which holds the shapes. Ask for a complete export.",
    )
  }
  if (paths.some((path) => /\.(gdb\/|gpkg$)/i.test(path))) {
    throw new UserFacingError(
      "This zip file holds a geodatabase, which is not supported. Export the layer as a shapefile or GeoJSON.",
    )
  }
  throw new UserFacingError(`This zip file has no map data. ${SUPPORTED_FORMATS_HINT}`)
}

export function isShapefileSidecar(path: string): boolean {
  return /\.(dbf|prj|cpg)$/i.test(path)
}

/** Finds the files beside `shpPath` with the same name, in any letter case. */
export function getSidecars(
  files: Map<string, Uint8Array>,
  shpPath: string,
): Omit<ShapefileParts, "shp"> {
  const findSidecar = (extension: string): Uint8Array | undefined => {
    const expectedPath = shpPath.toLowerCase().replace(/shp$/, extension)
    return [...files].find(([path]) => path.toLowerCase() === expectedPath)?.[1]
  }
  return { dbf: findSidecar("dbf"), prj: findSidecar("prj"), cpg: findSidecar("cpg") }
}
