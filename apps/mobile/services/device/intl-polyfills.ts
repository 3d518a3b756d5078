// Hermes cannot format a time zone's offset, which @date-fns/tz needs for every zone conversion.
import "@formatjs/intl-getcanonicallocales/polyfill.js"
import "@formatjs/intl-locale/polyfill.js"
import "@formatjs/intl-datetimeformat/polyfill-force.js"
import "@formatjs/intl-datetimeformat/locale-data/en.js"
import "@formatjs/intl-datetimeformat/add-all-tz.js"
import { getCalendars } from "expo-localization"

// The polyfill cannot read the device's zone, and documents this setter for it.
const polyfill = Intl.DateTimeFormat as unknown as { __setDefaultTimeZone: (zone: string) => void }
const { timeZone } = getCalendars()[0]

try {
  polyfill.__setDefaultTimeZone(timeZone ?? "UTC")
} catch (error) {
  console.warn(`Unknown device timeZone ${timeZone}; using UTC`, error)
}
