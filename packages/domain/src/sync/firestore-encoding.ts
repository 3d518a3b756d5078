import type { CollectionName, DocumentTypes } from "./collections"

/** Fields that hold GeoJSON. Firestore refuses nested arrays, so they are stored as JSON text. */
const GEOJSON_FIELDS = ["boundary", "geometry", "features"]

export function encodeFields(fields: Record<string, unknown>): Record<string, unknown> {
  const encoded = { ...fields }
  for (const name of GEOJSON_FIELDS) {
    if (name in fields) encoded[name] = JSON.stringify(fields[name])
  }
  return encoded
}

/** Converts Firestore data to an entity. Throws if a GeoJSON field does not hold JSON. */
export function decodeDocument<Collection extends CollectionName>(
  id: string,
  data: Record<string, unknown>,
): DocumentTypes[Collection] {
  const syncedAt = Math.floor((data.syncedAt as { toMillis(): number }).toMillis())
  const decoded: Record<string, unknown> = { ...data, id, syncedAt }
  for (const name of GEOJSON_FIELDS) {
    const text = data[name]
    if (typeof text === "string") decoded[name] = JSON.parse(text)
  }
  return decoded as unknown as DocumentTypes[Collection]
}
