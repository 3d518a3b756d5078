import type { AreaGeometry } from "../geometry"

const FNV_OFFSET_BASIS = 0x811c9dc5
const FNV_PRIME = 0x01000193

/** Returns the 32-bit FNV-1a hash of the coordinates. It detects edits and is not cryptographic. */
export function hashGeometry(geometry: AreaGeometry): string {
  const text = JSON.stringify(geometry.coordinates)
  let hash = FNV_OFFSET_BASIS
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME)
  }
  return (hash >>> 0).toString(16)
}
