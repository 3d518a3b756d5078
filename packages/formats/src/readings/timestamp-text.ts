import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants"

export type DateOrder = "dmy" | "mdy"

/** Midnight of a date, encoded as if it were UTC, under each order. NaN where that is no date. */
type DateCandidates = Record<DateOrder, number>

export interface ParsedTimestamp {
  dateMs: DateCandidates
  /** Null when the text has only a date. */
  timeOfDayMs: number | null
  hasMeridiem: boolean
  utcOffsetMs: number | null
}

const MONTH_NAMES = [
  "jan",
  "feb",
  "mar",
  "apr",
  "may",
  "jun",
  "jul",
  "aug",
  "sep",
  "oct",
  "nov",
  "dec",
]

/** A zone abbreviation is accepted but gives no offset: `CST` and `IST` each name several zones. */
const TIME_PATTERN =
  /[\sT_,]+(\d{1,2}):(\d\d?)(?::(\d\d?(?:[.,]\d+)?))?\s*(?:([ap])\.?m\.?)?\s*(?:(Z|UTC|GMT)|[a-z]{1,3}[sd]t|[cew]et)?\s*(?:([-+])(\d\d?):?(\d\d)?)?$/i
const COMPACT_PATTERN =
  /^((?:19|20)\d\d)(\d\d)(\d\d)(?:[T\s_:]?(\d\d):?(\d\d):?(\d\d)?(Z|[-+][\d:]+)?)?$/
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/
const DAY_OF_YEAR_PATTERN = /^((?:19|20)\d\d)-(\d{3})$/
const YEAR_LAST_PATTERN = /^(\d\d?)([-/. ])(\d\d?)\2(\d{4}|\d\d)$/
const DAY_MONTH_NAME_PATTERN = /^(?:[a-z]+,? )?(\d\d?)[-/. ]*([a-z]{3})[a-z]*[-/., ]*(\d{4}|\d\d)$/i
const MONTH_NAME_DAY_PATTERN = /^(?:[a-z]+,? )?([a-z]{3})[a-z]*[-/. ]+(\d\d?)[-/, ]+(\d{4}|\d\d)$/i

const EXCEL_SERIAL_OF_UNIX_EPOCH = 25_569

/** Returns a parser that gives null for text that is not a date. It parses each date only once. */
export function createTimestampParser(): (text: string) => ParsedTimestamp | null {
  const datesByText = new Map<string, DateCandidates | null>()

  return (cellText) => {
    const text = expandNumericTimestamp(cellText)
    const timeMatch = TIME_PATTERN.exec(text)
    const dateText = text.slice(0, timeMatch?.index)
    if (!datesByText.has(dateText)) datesByText.set(dateText, parseDate(dateText))
    const dateMs = datesByText.get(dateText)
    if (!dateMs) return null
    if (!timeMatch) return { dateMs, timeOfDayMs: null, hasMeridiem: false, utcOffsetMs: null }

    const [, hours, minutes, seconds = "0", meridiem, utcName, sign, offsetHours, offsetMinutes] =
      timeMatch
    const timeOfDayMs = getTimeOfDayMs(
      Number(hours),
      Number(minutes),
      Number(seconds.replace(",", ".")),
      meridiem,
    )
    if (timeOfDayMs === null) return null
    const offsetMs =
      (Number(offsetHours ?? 0) * 60 + Number(offsetMinutes ?? 0)) * millisecondsInMinute
    const signedOffsetMs = sign === "-" ? -offsetMs : offsetMs
    return {
      dateMs,
      timeOfDayMs,
      hasMeridiem: meridiem !== undefined,
      utcOffsetMs: utcName || sign ? signedOffsetMs : null,
    }
  }
}

/** Rewrites `202401051230`, Unix seconds or milliseconds, and an Excel serial date as ISO 8601. */
function expandNumericTimestamp(text: string): string {
  if (!/^\d{5}/.test(text)) return text
  const [, year, month, day, hours, minutes, seconds = "00", offset = ""] =
    COMPACT_PATTERN.exec(text) ?? []
  if (year)
    return `${year}-${month}-${day}${hours ? ` ${hours}:${minutes}:${seconds}${offset}` : ""}`
  if (/^1\d{9}(\.\d+)?$/.test(text)) return new Date(Number(text) * 1000).toISOString()
  if (/^1\d{12}$/.test(text)) return new Date(Number(text)).toISOString()
  if (!/^[3-5]\d{4}([.,]\d+)?$/.test(text)) return text
  const wallTimeMs =
    (Number(text.replace(",", ".")) - EXCEL_SERIAL_OF_UNIX_EPOCH) * millisecondsInDay
  return new Date(Math.round(wallTimeMs / 1000) * 1000).toISOString().slice(0, 19)
}

function parseDate(text: string): DateCandidates | null {
  const [, first, , second, year] = YEAR_LAST_PATTERN.exec(text) ?? []
  const dmy = year ? getDateMs(year, Number(second), first) : parseUnambiguousDate(text)
  const mdy = year ? getDateMs(year, Number(first), second) : dmy
  return Number.isNaN(dmy) && Number.isNaN(mdy) ? null : { dmy, mdy }
}

function parseUnambiguousDate(text: string): number {
  const yearFirst = YEAR_FIRST_PATTERN.exec(text)
  if (yearFirst) return getDateMs(yearFirst[1], Number(yearFirst[2]), yearFirst[3])
  const [, year, dayOfYear] = DAY_OF_YEAR_PATTERN.exec(text) ?? []
  if (year) {
    const date = new Date(Date.UTC(Number(year), 0, Number(dayOfYear)))
    return date.getUTCFullYear() === Number(year) ? date.getTime() : NaN
  }
  const dayFirst = DAY_MONTH_NAME_PATTERN.exec(text)
  if (dayFirst) return getDateMs(dayFirst[3], getMonthNumber(dayFirst[2]), dayFirst[1])
  const monthFirst = MONTH_NAME_DAY_PATTERN.exec(text)
  return monthFirst ? getDateMs(monthFirst[3], getMonthNumber(monthFirst[1]), monthFirst[2]) : NaN
}

function getMonthNumber(name = ""): number {
  return MONTH_NAMES.indexOf(name.toLowerCase()) + 1
}

function getDateMs(
  yearText: string | undefined,
  month: number,
  dayText: string | undefined,
): number {
  const century = Number(yearText) < 70 ? 2000 : 1900
  const year = Number(yearText) + (yearText?.length === 2 ? century : 0)
  const date = new Date(Date.UTC(year, month - 1, Number(dayText)))
  // `Date.UTC` carries an impossible day or month over to the next month or year.
  return date.getUTCMonth() === month - 1 ? date.getTime() : NaN
}

function getTimeOfDayMs(
  hours: number,
  minutes: number,
  seconds: number,
  meridiem?: string,
): number | null {
  const afternoonHours = meridiem?.toLowerCase() === "p" ? 12 : 0
  const hourOfDay = meridiem ? (hours % 12) + afternoonHours : hours
  const timeOfDayMs = Math.round(((hourOfDay * 60 + minutes) * 60 + seconds) * 1000)
  // Loggers write 24:00 for the end of a day.
  return minutes < 60 && seconds < 60 && timeOfDayMs <= millisecondsInDay ? timeOfDayMs : null
}
