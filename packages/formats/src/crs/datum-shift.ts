import { findEpsgDefinition } from "./epsg"

/**
 * The EPSG geographic system of each older datum in common use, by its Esri or OGC name. A .prj
 * names its datum but omits the shift to WGS84, which is up to several hundred metres.
 */
const EPSG_CODES_BY_DATUM_NAME: [RegExp, number][] = [
  [/^north.american.(datum.)?1927$|^nad.?27$/i, 4267],
  [/^old.hawaiian$/i, 4135],
  [/^puerto.rico$/i, 4139],
  [/^european.(datum.)?1950$/i, 4230],
  [/^deutsches.hauptdreiecksnetz$/i, 4314],
  [/^ordnance.survey.of.great.britain.1936$/i, 4277],
  [/belge.1972$/i, 4313],
  [/^tm75$/i, 4300],
  [/^ntf$|^nouvelle.triangulation.francaise/i, 4275],
  [/^monte.mario$/i, 4265],
  [/^rt.1990$|^rikets.koordinatsystem.1990$/i, 4124],
  [/^kkj$|^kartastokoordinaattijarjestelma/i, 4123],
  [/^hungarian.(datum.)?1972$/i, 4237],
  [/^ggrs.1987$/i, 4121],
  [/^datum.73$/i, 4274],
  [/^lisbon(.1937)?$/i, 4207],
  [/^pulkovo.1942$/i, 4284],
  [/^pulkovo.1942.(adj.19)?58\)?$/i, 4179],
  [/^australian.(geodetic.datum.)?1966$/i, 4202],
  [/^australian.(geodetic.datum.)?1984$/i, 4203],
  [/^south.american.(datum.)?1969$/i, 4618],
  [/^tokyo$/i, 4301],
  [/^israel(.1993)?$/i, 4141],
  [/^vietnam.2000$/i, 4756],
]

/** Returns `wkt` with a TOWGS84 node, where it has none and its datum is listed above. */
export function addDatumShift(wkt: string): string {
  if (wkt.includes("TOWGS84")) return wkt
  return wkt.replace(/\bDATUM\["(?:D_)?([^"]*)"/, (datumNode, datumName: string) => {
    const code = EPSG_CODES_BY_DATUM_NAME.find(([pattern]) => pattern.test(datumName))?.[1]
    const shift = code && /\+towgs84=(\S+)/.exec(findEpsgDefinition(code) ?? "")?.[1]
    return shift ? `${datumNode},TOWGS84[${shift}]` : datumNode
  })
}
