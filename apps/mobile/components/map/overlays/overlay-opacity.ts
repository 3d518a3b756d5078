import type { MapLayer, MapOverlay } from "@/services/map-services"

function scaleOpacity(layerOpacity: unknown, opacity: number): number {
  return typeof layerOpacity === "number" ? layerOpacity * opacity : opacity
}

function applyLayerOpacity(layer: MapLayer, opacity: number): MapLayer {
  switch (layer.type) {
    case "fill":
      return {
        ...layer,
        paint: {
          ...layer.paint,
          "fill-opacity": scaleOpacity(layer.paint?.["fill-opacity"], opacity),
        },
      }
    case "line":
      return {
        ...layer,
        paint: {
          ...layer.paint,
          "line-opacity": scaleOpacity(layer.paint?.["line-opacity"], opacity),
        },
      }
    case "circle":
      return {
        ...layer,
        paint: {
          ...layer.paint,
          "circle-opacity": scaleOpacity(layer.paint?.["circle-opacity"], opacity),
          "circle-stroke-opacity": opacity,
        },
      }
  }
}

/** At `opacity` 0 the features are removed, so that they cannot be pressed. */
export function applyOpacity(overlay: MapOverlay, opacity: number): MapOverlay {
  return {
    id: overlay.id,
    data: opacity > 0 ? overlay.data : { ...overlay.data, features: [] },
    layers: overlay.layers.map((layer) => applyLayerOpacity(layer, opacity)),
  }
}
