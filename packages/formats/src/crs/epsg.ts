import definitions from "proj4js-definitions"

const WEB_MERCATOR = 3857
const WEB_MERCATOR_ALIASES = [900913, 102100, 102113]

/** The bundled list omits the south and west axes of these Krovak systems. */
const MISDEFINED_CODES = [2065, 5513]

/** proj4 needs grid files for NAD27. This mean shift serves rasters; features get a regional one. */
const NAD27_DATUM = "+ellps=clrk66 +towgs84=-8,160,176"

/** Returns the proj4 definition of an EPSG code, or undefined for an unknown code. */
export function findEpsgDefinition(code: number): string | undefined {
  if (MISDEFINED_CODES.includes(code)) return undefined
  // Australia's GDA2020 and its MGA zones 46 to 59 are newer than the bundled list.
  if (code === 7844) return "+proj=longlat +ellps=GRS80"
  if (code >= 7846 && code <= 7859) return `+proj=utm +zone=${code - 7800} +south +ellps=GRS80`
  const name = `EPSG:${WEB_MERCATOR_ALIASES.includes(code) ? WEB_MERCATOR : code}`
  return definitions.find((entry) => entry[0] === name)?.[1].replace("+datum=NAD27", NAD27_DATUM)
}

/**
 * Returns the code in "2227", "EPSG:2227", an OGC URN or an OGC URL. The OGC's longitude-first
 * names map to their EPSG counterparts, since every reader here takes x first.
 */
export function parseEpsgCode(name: string): number | undefined {
  if (/[+[]/.test(name)) return undefined
  if (/(CRS|WGS)[:_ ]?84h?$/i.test(name)) return 4326
  if (/CRS:?83$/i.test(name)) return 4269
  if (/CRS:?27$/i.test(name)) return 4267
  const digits = /^(?:.*(?:EPSG|ESRI)(?:.*\D)?)?(\d{4,6})$/i.exec(name)?.[1]
  return digits === undefined ? undefined : Number(digits)
}
