import type { MapServices, MapStyleUrls } from "@/services/map-services"
import { BrowserMapRenderer } from "./browser-map-renderer"

export function createMapServices(styleUrls: MapStyleUrls): MapServices {
  return { MapRenderer: BrowserMapRenderer, offlineMaps: null, styleUrls }
}
