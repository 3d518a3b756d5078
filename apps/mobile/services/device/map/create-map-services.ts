import type { MapServices, MapStyleUrls } from "@/services/map-services"
import { NativeMapRenderer } from "./native-map-renderer"
import { nativeOfflineMaps } from "./native-offline-maps"

export function createMapServices(styleUrls: MapStyleUrls): MapServices {
  return { MapRenderer: NativeMapRenderer, offlineMaps: nativeOfflineMaps, styleUrls }
}
