import {
  type AnswerSource,
  computeStatistic,
  countChosenOptions,
  listAnsweredRecords,
  listChosenOptions,
  type Statistic,
  STATISTIC_LABELS,
} from "@acrewatt/domain/dashboard/answer-statistics"
import {
  aggregateRecordsByDay,
  listRecentRecords,
  SERIES_DAY_COUNT,
} from "@acrewatt/domain/dashboard/daily-series"
import type { WidgetKey, WidgetKind } from "@acrewatt/domain/dashboard/widget"
import type { RecordEntry } from "@acrewatt/domain/forms/field-record"
import { compact, sortBy } from "es-toolkit"
import { fromStoredNumber, getAnswerUnit } from "@/lib/answer-units"
import { formatCount, formatNumber } from "@/lib/format-number"
import type { WidgetLink } from "./widget-content"
import { defineWidget, type WidgetDefinition, type WidgetInputs } from "./widget-definition"

/** A field with one of these units, or with none, is offered as a total first. */
const ADDITIVE_UNITS = [undefined, "ha", "ac", "h", "L", "people"]

function getWidgetKey(
  kind: WidgetKind,
  { template, field }: AnswerSource,
  statistic?: Statistic,
): WidgetKey {
  return { kind, source: compact(["answers", template.templateId, field.key, statistic]).join("/") }
}

function defineCounter(answerSource: AnswerSource, statistic: Statistic): WidgetDefinition {
  const { template, field } = answerSource
  const key = getWidgetKey("counter", answerSource, statistic)
  return defineWidget({
    ...key,
    title: field.label,
    group: template.name,
    answerSource,
    statistic,
    inputNames: ["effectiveRecords", "unitSystem"],
    listRecords: ({ effectiveRecords }) => listAnsweredRecords(effectiveRecords, answerSource),
    computeContent({ effectiveRecords, unitSystem }) {
      const records = listAnsweredRecords(effectiveRecords, answerSource)
      const value = computeStatistic(records, field, statistic, (answer) =>
        fromStoredNumber(field, answer, unitSystem),
      )
      const link: WidgetLink = { route: "WidgetRecords", ...key }
      if (value === null || records.length === 0) {
        return { type: "counter", value: "–", caption: "No answers yet", link }
      }
      const caption = `${STATISTIC_LABELS[statistic]} of ${formatCount(records.length, "record")}`
      const unit = getAnswerUnit(field, unitSystem)
      return { type: "counter", value: formatNumber(value, 2), unit, caption, link }
    },
  })
}

function defineSeries(answerSource: AnswerSource, statistic: Statistic): WidgetDefinition {
  const { template, field } = answerSource
  const key = getWidgetKey("timeseries", answerSource, statistic)

  function listRecords({
    effectiveRecords,
    today,
  }: Pick<WidgetInputs, "effectiveRecords" | "today">): RecordEntry[] {
    return listRecentRecords(listAnsweredRecords(effectiveRecords, answerSource), today)
  }

  return defineWidget({
    ...key,
    title: field.label,
    group: template.name,
    answerSource,
    statistic,
    inputNames: ["effectiveRecords", "today", "unitSystem"],
    listRecords,
    computeContent(inputs) {
      const records = listRecords(inputs)
      const link: WidgetLink = { route: "WidgetRecords", ...key }
      if (records.length === 0) {
        return { type: "empty", message: `No answers in the last ${SERIES_DAY_COUNT} days.`, link }
      }
      const unit = getAnswerUnit(field, inputs.unitSystem)
      return {
        type: "series",
        variant: statistic === "sum" ? "columns" : "line",
        axisTitle: `Daily ${STATISTIC_LABELS[statistic].toLowerCase()}${unit ? ` (${unit})` : ""}`,
        days: aggregateRecordsByDay(records, inputs.today, (dayRecords) =>
          computeStatistic(dayRecords, field, statistic, (answer) =>
            fromStoredNumber(field, answer, inputs.unitSystem),
          ),
        ),
        unit,
        caption: `${template.name} · ${formatCount(records.length, "record")}`,
        link,
      }
    },
  })
}

/** Shown as bars, since options have no status colour and a record can choose several. */
function defineBreakdown(answerSource: AnswerSource): WidgetDefinition {
  const { template, field } = answerSource
  const key = getWidgetKey("status_breakdown", answerSource)
  return defineWidget({
    ...key,
    title: field.label,
    group: template.name,
    answerSource,
    inputNames: ["effectiveRecords"],
    listRecords: ({ effectiveRecords }, option) =>
      listAnsweredRecords(effectiveRecords, answerSource).filter(
        (record) => option === undefined || listChosenOptions(record, field).includes(option),
      ),
    computeContent({ effectiveRecords }) {
      const records = listAnsweredRecords(effectiveRecords, answerSource)
      const link = { route: "WidgetRecords", ...key } as const
      if (records.length === 0) return { type: "empty", message: "No answers yet.", link }
      const counts = sortBy(
        [...countChosenOptions(records, field)],
        [([, count]) => -count, ([option]) => option],
      )
      return {
        type: "bars",
        rows: counts.map(([option, count]) => ({
          id: option,
          label: option,
          valueText: formatNumber(count),
          segments: [{ value: count, tone: "info" }],
          link: { ...link, option },
        })),
        caption: `${template.name} · ${formatCount(records.length, "record")}`,
        link,
      }
    },
  })
}

export function listAnswerWidgets(answerSource: AnswerSource): WidgetDefinition[] {
  const { type, unit } = answerSource.field
  if (type !== "number") return [defineBreakdown(answerSource)]
  const statistics: Statistic[] = ADDITIVE_UNITS.includes(unit) ? ["sum", "mean"] : ["mean", "sum"]
  return statistics.flatMap((statistic) => [
    defineCounter(answerSource, statistic),
    defineSeries(answerSource, statistic),
  ])
}
