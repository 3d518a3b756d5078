declare module "proj4js-definitions" {
  const definitions: [name: string, definition: string][]
  export default definitions
}

declare module "shapefile/dist/shapefile.js" {
  import type { Geometry } from "geojson"

  interface GeometrySource {
    read(): Promise<{ done: true } | { done: false; value: Geometry | null }>
  }

  export function openShp(bytes: Uint8Array): Promise<GeometrySource>
}
