import type { AmbiguousMappingError } from "@acrewatt/formats/readings/ambiguous-mapping-error"
import type { ReadingMapping } from "@acrewatt/formats/readings/plan-import"
import type { ReadingTable } from "@acrewatt/formats/readings/reading-layout"
import type { AmbiguousTimeError, TimeOptions } from "@acrewatt/formats/readings/reading-times"
import { createTimestampParser, type DateOrder } from "@acrewatt/formats/readings/timestamp-text"
import { tz, tzOffset } from "@date-fns/tz"
import { format } from "date-fns"
import { compact, uniq, uniqBy } from "es-toolkit"
import type { SelectOption } from "@/components/select-sheet"
import { formatCount } from "@/lib/format-number"

export interface Question<Answer> {
  title: string
  message: string
  options: SelectOption<Answer>[]
}

export function buildSheetQuestion(readingTables: ReadingTable[]): Question<ReadingTable> {
  return {
    title: "Which sheet?",
    message: "Several sheets of this workbook have readings. Import them one at a time.",
    options: readingTables.map((value) => ({
      value,
      label: value.table.name,
      description: formatCount(value.table.rows.length, "row"),
    })),
  }
}

export function buildTimeQuestion(
  { option, message }: AmbiguousTimeError,
  readingTable: ReadingTable,
  { timeZone, nowMs }: { timeZone: string; nowMs: number },
): Question<TimeOptions> {
  if (option === "timeZone") {
    return {
      title: "Which clock does it use?",
      message,
      options: listTimeZoneOptions(timeZone, nowMs),
    }
  }
  return {
    title: "Day or month first?",
    message,
    options: [
      {
        value: { dateOrder: "dmy" },
        label: "Day first",
        description: describeSpan(readingTable, "dmy"),
      },
      {
        value: { dateOrder: "mdy" },
        label: "Month first",
        description: describeSpan(readingTable, "mdy"),
      },
    ],
  }
}

export function buildMappingQuestion({
  option,
  message,
}: AmbiguousMappingError): Question<Partial<ReadingMapping>> {
  if (option === "energyKind") {
    return {
      title: "Per interval or meter totals?",
      message,
      options: [
        {
          value: { energyKind: "interval" },
          label: "Per interval",
          description: "Each value is the energy of its own period",
        },
        {
          value: { energyKind: "meter_total" },
          label: "Meter totals",
          description: "The energy is the rise between values",
        },
      ],
    }
  }
  if (option === "meterPosition") {
    return {
      title: "When was the meter read?",
      message,
      options: [
        {
          value: { meterPosition: "end" },
          label: "At the end of each day",
          description: "A total includes its day, as in most inverter portals",
        },
        {
          value: { meterPosition: "start" },
          label: "At the start of each day",
          description: "A total runs up to the day before",
        },
      ],
    }
  }
  return {
    title: "Start or end of the interval?",
    message,
    options: [
      {
        value: { timestampPosition: "start" },
        label: "Start of the interval",
        description: "In hourly data, 14:00 covers 14:00 to 15:00",
      },
      {
        value: { timestampPosition: "end" },
        label: "End of the interval",
        description: "In hourly data, 14:00 covers 13:00 to 14:00",
      },
    ],
  }
}

/** Returns the dates of the first and last row under `dateOrder`. */
function describeSpan({ table, layout }: ReadingTable, dateOrder: DateOrder): string {
  const parseTimestamp = createTimestampParser()
  const timestamps = compact([table.rows[0], table.rows.at(-1)]).map((row) =>
    parseTimestamp(layout.getTimestampText(row)),
  )
  const dates = compact(timestamps).map(({ dateMs }) =>
    format(dateMs[dateOrder], "d MMM yyyy", { in: tz("UTC") }),
  )
  return uniq(dates).join(" to ")
}

function listTimeZoneOptions(plantZone: string, nowMs: number): SelectOption<TimeOptions>[] {
  const year = new Date(nowMs).getUTCFullYear()
  const [january, july] = [new Date(Date.UTC(year, 0)), new Date(Date.UTC(year, 6))]
  const winterDate = tzOffset(plantZone, january) <= tzOffset(plantZone, july) ? january : july
  const standardOffset = format(winterDate, "xxx", { in: tz(plantZone) })
  const deviceZone = new Intl.DateTimeFormat().resolvedOptions().timeZone
  const describeZone = (zone: string): string =>
    `${zone.replaceAll("_", " ")}, with any daylight saving`

  return uniqBy(
    [
      {
        value: { timeZone: plantZone },
        label: "Local time at the plant",
        description: describeZone(plantZone),
      },
      {
        value: { timeZone: standardOffset },
        label: "Standard time all year",
        description: `Fixed at UTC${standardOffset}, as on most loggers`,
      },
      { value: { timeZone: "UTC" }, label: "UTC", description: "Common in SCADA systems" },
      {
        value: { timeZone: deviceZone },
        label: "The time where you are",
        description: describeZone(deviceZone),
      },
    ],
    ({ value }) => value.timeZone,
  )
}
