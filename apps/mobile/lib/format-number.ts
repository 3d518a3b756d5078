import { memoize } from "es-toolkit"

const BYTE_UNITS = ["bytes", "KB", "MB", "GB"]

const getNumberFormat = memoize(
  (maximumFractionDigits: number) => new Intl.NumberFormat(undefined, { maximumFractionDigits }),
)

/** Formats `value` in the device locale, without trailing zeros. */
export function formatNumber(value: number, maxFractionDigits = 0): string {
  return getNumberFormat(maxFractionDigits).format(value)
}

/** Returns "1 parcel" or "2 parcels". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`
}

export function formatBytes(sizeBytes: number): string {
  const exponent = Math.min(
    Math.floor(Math.log10(Math.max(sizeBytes, 1)) / 3),
    BYTE_UNITS.length - 1,
  )
  return `${formatNumber(sizeBytes / 1000 ** exponent, exponent < 2 ? 0 : 1)} ${BYTE_UNITS[exponent]}`
}

export function formatPercent(fraction: number): string {
  return `${formatNumber(fraction * 100)}%`
}
