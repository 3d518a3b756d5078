import type { LineLayerSpecification, StyleSpecification } from "@maplibre/maplibre-gl-style-spec"
import { MAX_OUTLINE_ZOOM } from "../../apps/mobile/components/map/country-outlines"
import { COUNTY_ATTRIBUTION } from "./county-geometry"

const PALETTES = {
  light: {
    ground: "#f0efe3",
    crops: ["#e6ebd3", "#f2eedb", "#eeeee4", "#e0e8cc", "#ebecd9"],
    reserve: "#dce8cc",
    wood: "#cddfbb",
    water: "#a9cbe8",
    contour: "#d8d2bd",
    roadCasing: "#d3cfc2",
    road: "#ffffff",
    building: "#8f897f",
    powerLine: "#b3aabb",
  },
  dark: {
    ground: "#191c19",
    crops: ["#1d221c", "#20211c", "#1b1e1b", "#1c231c", "#1e201d"],
    reserve: "#1b261d",
    wood: "#1d2d20",
    water: "#21405a",
    contour: "#30332c",
    roadCasing: "#151715",
    road: "#474947",
    building: "#7b7a75",
    powerLine: "#524b5c",
  },
} as const

type LineWidth = NonNullable<LineLayerSpecification["paint"]>["line-width"]

function getRoadWidth(casing: number): LineWidth {
  // oxfmt-ignore
  return [
    "interpolate", ["exponential", 1.5], ["zoom"],
    8, ["match", ["get", "roadClass"], "highway", 1.2 + casing, "county", 0.4 + casing / 2, 0],
    12, ["match", ["get", "roadClass"], "highway", 5 + casing, "county", 3 + casing, 1.4 + casing],
    17, ["match", ["get", "roadClass"], "highway", 26 + casing, "county", 18 + casing, 12 + casing],
  ]
}

/** The style has no labels, so it needs neither glyphs nor sprites. */
export function createBaseMapStyle(theme: "light" | "dark", origin: string): StyleSpecification {
  const palette = PALETTES[theme]
  const [corn, wheat, fallow, soy, pasture] = palette.crops
  const source = "county"
  return {
    version: 8,
    sources: {
      [source]: {
        type: "vector",
        tiles: [`${origin}/tiles/{z}/{x}/{y}.pbf`],
        maxzoom: 13,
        attribution: COUNTY_ATTRIBUTION,
      },
    },
    layers: [
      { id: "county-ground", type: "background", paint: { "background-color": palette.ground } },
      {
        id: "county-countries",
        type: "line",
        source,
        "source-layer": "countries",
        maxzoom: MAX_OUTLINE_ZOOM,
        paint: { "line-color": palette.building, "line-width": 0.7 },
      },
      {
        id: "county-fields",
        type: "fill",
        source,
        "source-layer": "fields",
        paint: {
          "fill-antialias": false,
          "fill-color": ["match", ["get", "crop"], 0, corn, 1, wheat, 2, fallow, 3, soy, pasture],
        },
      },
      {
        id: "county-reserves",
        type: "fill",
        source,
        "source-layer": "protectedAreas",
        paint: { "fill-antialias": false, "fill-color": palette.reserve },
      },
      {
        id: "county-woods",
        type: "fill",
        source,
        "source-layer": "woods",
        paint: { "fill-antialias": false, "fill-color": palette.wood },
      },
      {
        id: "county-contours",
        type: "line",
        source,
        "source-layer": "contours",
        minzoom: 9.5,
        paint: { "line-color": palette.contour, "line-width": 0.7 },
      },
      {
        id: "county-streams",
        type: "line",
        source,
        "source-layer": "streams",
        layout: { "line-join": "round", "line-cap": "round" },
        paint: {
          "line-color": palette.water,
          // oxfmt-ignore
          "line-width": ["interpolate", ["exponential", 2], ["zoom"], 8, 1, 17, ["*", 1.8, ["get", "widthM"]]],
        },
      },
      {
        id: "county-lakes",
        type: "fill",
        source,
        "source-layer": "lakes",
        paint: { "fill-antialias": false, "fill-color": palette.water },
      },
      {
        id: "county-road-casings",
        type: "line",
        source,
        "source-layer": "roads",
        paint: { "line-color": palette.roadCasing, "line-width": getRoadWidth(1.6) },
      },
      {
        id: "county-roads",
        type: "line",
        source,
        "source-layer": "roads",
        paint: { "line-color": palette.road, "line-width": getRoadWidth(0) },
      },
      {
        id: "county-buildings",
        type: "fill",
        source,
        "source-layer": "buildings",
        paint: { "fill-antialias": false, "fill-color": palette.building },
      },
      {
        id: "county-power-lines",
        type: "line",
        source,
        "source-layer": "powerLines",
        paint: { "line-color": palette.powerLine, "line-width": 0.8 },
      },
    ],
  }
}
