import type { Metric } from "@acrewatt/domain/operation/metric"
import type { Reading } from "@acrewatt/domain/operation/reading"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants"
import { median } from "es-toolkit"
import type { RowValue } from "./column-values"
import type { TimedRow } from "./reading-times"

/** A little under a minute, to allow for a logger's clock drift. */
const MIN_INTERVAL_MS = 0.9 * millisecondsInMinute
const SHORTEST_DAY_MS = 23 * millisecondsInHour
const LONGEST_DAY_MS = 25 * millisecondsInHour

/** A step of more than this many usual intervals has missing readings in it. */
const MAX_STEP_RATIO = 1.5

export interface ReadingSeries {
  /** In time order and the file's unit. `at` is the timestamp; `durationMs` is 0 unless intraday. */
  readings: Reading[]
  resolution: "spot" | "daily" | "intraday"
  /** The rows of the readings, in time order. */
  timedRows: TimedRow[]
  /** Later rows for a time that an earlier row already has. They are left out. */
  duplicates: RowValue[]
}

/** Turns the values of one asset and metric into readings that each have a duration. */
export function buildReadingSeries(rowValues: RowValue[], metric: Metric): ReadingSeries {
  const points: RowValue[] = []
  const duplicates: RowValue[] = []
  for (const rowValue of [...rowValues].sort(compareRowValues)) {
    const isDuplicate = rowValue.timedRow.at === points.at(-1)?.timedRow.at
    if (isDuplicate) duplicates.push(rowValue)
    else points.push(rowValue)
  }

  const timedRows = points.map(({ timedRow }) => timedRow)
  return { ...assignDurations(points, metric), timedRows, duplicates }
}

function compareRowValues({ timedRow: first }: RowValue, { timedRow: second }: RowValue): number {
  return first.at - second.at || first.row.rowNumber - second.row.rowNumber
}

function assignDurations(
  points: RowValue[],
  metric: Metric,
): Pick<ReadingSeries, "readings" | "resolution"> {
  const stepsMs = points
    .slice(1)
    .map(({ timedRow }, index) => timedRow.at - (points[index]?.timedRow.at ?? 0))
  const intervalMs = stepsMs.length > 0 ? Math.round(median(stepsMs)) : Infinity
  if (intervalMs < MIN_INTERVAL_MS) {
    throw new UserFacingError(
      "The readings are less than a minute apart. Export averages over 1 to 15 minutes.",
    )
  }
  if (intervalMs >= SHORTEST_DAY_MS) {
    const readings = points.map(({ timedRow: { at }, value }) => ({ at, durationMs: 0, value }))
    if (intervalMs <= LONGEST_DAY_MS) return { readings, resolution: "daily" }
    if (metric !== "energy") return { readings, resolution: "spot" }
    throw new UserFacingError(
      "The period that each energy value covers is unclear. Export at least two days, with a value for each day or more often.",
    )
  }

  const readings = points.map(({ timedRow, value }, index) => {
    const stepMs = stepsMs[index] ?? Infinity
    // Three equal long steps in a row are a logger set to a longer interval, not three gaps.
    const isRegular =
      stepMs === stepsMs[index - 1] && stepMs === stepsMs[index + 1] && stepMs <= millisecondsInHour
    const durationMs = isRegular || stepMs <= intervalMs * MAX_STEP_RATIO ? stepMs : intervalMs
    return { at: timedRow.at, durationMs, value }
  })
  return { readings, resolution: "intraday" }
}
