import { attempt } from "es-toolkit"

/** firestore.rules repeats this limit. */
const MAX_VIEWER_URL_LENGTH = 2000

function parseUrl(text: string): URL | null {
  return attempt(() => new URL(text))[1]
}

export function hasSameOrigin(url: string, otherUrl: string): boolean {
  const origin = parseUrl(url)?.origin ?? "null"
  return origin !== "null" && origin === parseUrl(otherUrl)?.origin
}

/** Returns a typed or stored link as an https URL, or null. A link with no scheme gets https. */
export function parseViewerUrl(text: string): string | null {
  const trimmedText = text.trim()
  const hasScheme = /^[a-z][a-z\d+.-]*:(?!\d)/i.test(trimmedText)
  const url = parseUrl(hasScheme ? trimmedText : `https://${trimmedText}`)
  if (url?.protocol !== "https:" || url.username !== "" || url.password !== "") return null
  const isValid =
    /^[\w-]+(\.[\w-]+)+$/.test(url.hostname) && url.href.length <= MAX_VIEWER_URL_LENGTH
  return isValid ? url.href : null
}
