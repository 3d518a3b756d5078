import { strToU8, zipSync } from "fflate"

export const WGS84_PRJ =
  'GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137,298.257223563]],' +
  'PRIMEM["Greenwich",0],UNIT["Degree",0.017453292519943295]]'

/** Returns a closed counterclockwise ring. */
export function buildSquare(west: number, south: number, size: number) {
  const [east, north] = [west + size, south + size]
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ]
}

export function buildTextFile(name: string, text: string) {
  return { name, bytes: strToU8(text) }
}

export function buildZipFile(name: string, members: Record<string, string | Uint8Array>) {
  const entries = Object.entries(members).map(([path, content]) => [
    path,
    typeof content === "string" ? strToU8(content) : content,
  ])
  return { name, bytes: zipSync(Object.fromEntries(entries), { level: 1 }) }
}

/** Encodes each character as the byte with its code, to spell out text in a legacy code page. */
export function encodeBytes(text: string) {
  return strToU8(text, true)
}

/** Builds a polygon .shp. Each shape is its list of rings; outer rings are clockwise. */
export function buildShp(shapes: number[][][][]) {
  const lengths = shapes.map((rings) => 44 + 4 * rings.length + 16 * rings.flat().length)
  const bytes = new Uint8Array(lengths.reduce((sum, length) => sum + 8 + length, 100))
  const view = new DataView(bytes.buffer)
  view.setInt32(0, 9994)
  view.setInt32(24, bytes.length / 2)
  view.setInt32(32, 5, true)
  let offset = 100
  shapes.forEach((rings, index) => {
    view.setInt32(offset, index + 1)
    view.setInt32(offset + 4, lengths[index]! / 2)
    view.setInt32(offset + 8, 5, true)
    view.setInt32(offset + 44, rings.length, true)
    view.setInt32(offset + 48, rings.flat().length, true)
    offset += 52
    for (const ringIndex of rings.keys()) {
      view.setInt32(offset, rings.slice(0, ringIndex).flat().length, true)
      offset += 4
    }
    for (const coordinate of rings.flat(2)) {
      view.setFloat64(offset, coordinate, true)
      offset += 8
    }
  })
  return bytes
}

/** Builds a .dbf with one text field, NAME. See `encodeBytes` for the spelling of `names`. */
export function buildDbf(names: string[], { languageDriver = 0, deletedIndex = -1 } = {}) {
  const fieldLength = 30
  const records = names.map(
    (name, index) => (index === deletedIndex ? "*" : " ") + name.padEnd(fieldLength),
  )
  const field = `${"NAME".padEnd(11, "\0")}C`.padEnd(32, "\0")
  const bytes = encodeBytes(`${"\0".repeat(32)}${field}\r${records.join("")}`)
  const view = new DataView(bytes.buffer)
  view.setUint32(4, names.length, true)
  view.setUint16(8, 65, true)
  view.setUint16(10, fieldLength + 1, true)
  view.setUint8(29, languageDriver)
  view.setUint8(48, fieldLength)
  return bytes
}
