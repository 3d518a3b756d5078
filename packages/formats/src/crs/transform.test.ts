import { getDistanceM } from "@acrewatt/geo/measurement"
import { toGeoPoint } from "@acrewatt/geo/positions"
import { expect, test } from "vitest"
import { findTransform } from "./transform"

function buildPrj({ datum, spheroid, falseEasting, centralMeridian, scaleFactor }) {
  return (
    `PROJCS["Test",GEOGCS["Test",DATUM["${datum}",SPHEROID[${spheroid}]],PRIMEM["Greenwich",0.0],` +
    'UNIT["Degree",0.0174532925199433]],PROJECTION["Transverse_Mercator"],' +
    `PARAMETER["False_Easting",${falseEasting}],PARAMETER["False_Northing",0.0],` +
    `PARAMETER["Central_Meridian",${centralMeridian}],PARAMETER["Scale_Factor",${scaleFactor}],` +
    'PARAMETER["Latitude_Of_Origin",0.0],UNIT["Meter",1.0]]'
  )
}

const GAUSS_KRUEGER_3 = {
  datum: "D_Deutsches_Hauptdreiecksnetz",
  spheroid: '"Bessel_1841",6377397.155,299.1528128',
  falseEasting: 3_500_000,
  centralMeridian: 9,
  scaleFactor: 1,
}

const NAD27_UTM_14 = {
  datum: "D_North_American_1927",
  spheroid: '"Clarke_1866",6378206.4,294.978698213898',
  falseEasting: 500_000,
  centralMeridian: -99,
  scaleFactor: 0.9996,
}

// The projected coordinates come from PROJ.
test.each([
  ["US survey feet", "urn:ogc:def:crs:EPSG::2227", [6050301.4, 2118595.9], [-122.27, 37.8]],
  ["the British National Grid", "27700", [471536.9, 278516.8], [-0.95, 52.4]],
  ["westings and southings", "EPSG:2048", [9334.8, 3663843], [18.9, -33.1]],
  ["MGA2020", "http://www.opengis.net/def/crs/EPSG/0/7855", [455050.1, 5993752.4], [146.5, -36.2]],
  ["Esri's code for Web Mercator", "ESRI:102100", [-10942705.9, 5041886.5], [-98.3, 41.2]],
  ["NAD27 in Mexico", "EPSG:26714", [447566, 2156028.6], [-99.5, 19.5]],
  ["NAD27 in Alaska", "EPSG:26706", [476361.6, 7186113.1], [-147.5, 64.8]],
  ["ED50 in Spain", "EPSG:23030", [457554.1, 4450283], [-3.5, 40.2]],
  ["ED50 in Turkey", "EPSG:23036", [457038.5, 4372567.8], [32.5, 39.5]],
  ["a datum with a Molodensky-Badekas shift", "EPSG:5174", [199929.4, 388707.2], [127, 37]],
  [
    "a DHDN .prj with no datum shift",
    buildPrj(GAUSS_KRUEGER_3),
    [3535773.2, 5562773.3],
    [9.5, 50.2],
  ],
  [
    "a NAD27 .prj with no datum shift",
    buildPrj(NAD27_UTM_14),
    [482593.3, 4261103.2],
    [-99.2, 38.5],
  ],
])("converts %s to within 5 m", (_, crs, [x, y], expected) => {
  const position = findTransform(crs)(x, y)

  expect(getDistanceM(toGeoPoint(position), toGeoPoint(expected))).toBeLessThan(5)
})

test.each([
  ["an unknown code", "EPSG:99999"],
  ["a local grid", 'LOCAL_CS["Site grid",UNIT["Meter",1.0]]'],
  ["an unknown datum on an old ellipsoid", buildPrj({ ...GAUSS_KRUEGER_3, datum: "D_Unknown" })],
  [
    "an orthographic projection, which proj4 computes on a sphere",
    buildPrj(NAD27_UTM_14).replace("Transverse_Mercator", "Orthographic"),
  ],
  ["text that is no definition", "unknown"],
])("has no transform for %s", (_, crs) => {
  expect(findTransform(crs)).toBeUndefined()
})

test("refuses a position at which the onshore and offshore shifts of its datum disagree", () => {
  const offshoreNigeria = [748_700, 445_700]

  expect(() => findTransform("EPSG:26331")(...offshoreNigeria)).toThrow(
    /Minna.*differ by over 10 m/,
  )
})

test("refuses a project datum that is offset from WGS84 on the same ellipsoid", () => {
  const prj = buildPrj({
    datum: "D_Xrail84",
    spheroid: '"WGS_1984",6378137.0,298.257223563',
    falseEasting: 78_250,
    centralMeridian: -0.158,
    scaleFactor: 1,
  })

  expect(() => findTransform(prj)(80_000, 5_708_000)).toThrow("Xrail84")
})

test.each([
  ["outside the area of every shift of its datum", "EPSG:4267", "North American Datum 1927"],
  ["on a datum that has no accurate shift", "EPSG:4253", "Luzon 1911"],
])("refuses a position %s", (_, crs, datumName) => {
  expect(() => findTransform(crs)(121, 15)).toThrow(datumName)
})
