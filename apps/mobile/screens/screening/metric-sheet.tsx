import {
  type CandidateSite,
  METRIC_LABELS,
  type MetricKey,
  type MetricSource,
} from "@acrewatt/domain/screening/candidate-site"
import { METRIC_SCALES, type MetricScore } from "@acrewatt/domain/screening/score"
import {
  MANUAL_METRIC_SCHEMAS,
  MAX_METRIC_VALUES,
  screenSiteTransition,
} from "@acrewatt/domain/screening/screen-site"
import { joiResolver } from "@hookform/resolvers/joi"
import { round } from "es-toolkit"
import Joi from "joi"
import type { ReactNode } from "react"
import { useForm } from "react-hook-form"
import { View } from "react-native"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { ControlledNumberField } from "@/components/ui/controlled-fields"
import { Sheet } from "@/components/ui/sheet"
import { Stat } from "@/components/ui/stat"
import { Text } from "@/components/ui/text"
import { useAccess } from "@/hooks/use-access"
import { useAction } from "@/hooks/use-action"
import { useMemberName } from "@/hooks/use-documents"
import { useUnitSystem, useWorkspace } from "@/hooks/use-workspace"
import { formatDate } from "@/lib/format-date"
import { formatMetric, getMetricUnit } from "@/lib/format-metric"
import { formatNumber } from "@/lib/format-number"
import { parseNumber, toNumberText } from "@/lib/parse-number"
import type { UnitSystem } from "@/lib/units"

const METRIC_DESCRIPTIONS: Record<MetricKey, string> = {
  windSpeedMs: "The long-term mean over the site.",
  irradianceKwhM2: "The sunlight that reaches level ground in a year.",
  slopePct: "The mean slope of the ground.",
  gridDistanceKm: "From the edge of the site to the nearest power line or substation.",
  protectedOverlapPct: "The share of the site that is protected.",
  dwellingsWithin500m: "Homes on the site or within 500 m of its edge.",
}

interface ManualMetricFormProps {
  metricKey: MetricKey
  manualValue: number | undefined
  unitSystem: UnitSystem
  onSave: (value: number | null) => Promise<void>
}

function ManualMetricForm({
  metricKey,
  manualValue,
  unitSystem,
  onSave,
}: ManualMetricFormProps): ReactNode {
  const { symbol, factor } = getMetricUnit(metricKey, unitSystem)
  const parseValue = (text: string): number => (parseNumber(text) ?? NaN) / factor
  const maxText = formatNumber(Math.floor(MAX_METRIC_VALUES[metricKey] * factor))
  const textSchema = Joi.string()
    .custom((text: string, helpers) =>
      MANUAL_METRIC_SCHEMAS[metricKey].validate(parseValue(text)).error
        ? helpers.error("any.invalid")
        : text,
    )
    .messages({ "*": `Enter a ${symbol ? "number" : "whole number"} from 0 to ${maxText}.` })
  const { control, handleSubmit } = useForm({
    defaultValues: { text: toNumberText(manualValue && round(manualValue * factor, 2)) },
    resolver: joiResolver(Joi.object({ text: textSchema })),
  })
  const save = useAction(handleSubmit(({ text }) => onSave(parseValue(text))))
  const remove = useAction(() => onSave(null))

  return (
    <>
      <ControlledNumberField
        control={control}
        name="text"
        label="Your own value"
        unit={symbol}
        hint="It replaces the mapped value in the score, for the whole team."
      />
      <View className="flex-row gap-3">
        {manualValue !== undefined && (
          <Button label="Remove" variant="secondary" className="flex-1" onPress={remove.run} />
        )}
        <Button
          label="Save value"
          className="flex-1"
          isLoading={save.isPending}
          onPress={save.run}
        />
      </View>
    </>
  )
}

interface MetricSheetProps {
  site: CandidateSite
  metric: MetricScore
  source: MetricSource | undefined
  onClose: () => void
}

/** Explains one metric, names its source, and takes a value by hand. */
export function MetricSheet({
  site,
  metric: { key, value, subScore },
  source,
  onClose,
}: MetricSheetProps): ReactNode {
  const { writer } = useWorkspace()
  const access = useAccess("editSites")
  const unitSystem = useUnitSystem()
  const memberName = useMemberName(source?.enteredBy ?? site.createdBy)
  const formatValue = (number: number | null): string => formatMetric(key, number, unitSystem)
  const { best, worst } = METRIC_SCALES[key]

  async function saveValue(manualValue: number | null): Promise<void> {
    await writer.saveTransition(screenSiteTransition, site.projectId, {
      siteId: site.id,
      manualMetrics: { [key]: manualValue },
    })
    onClose()
  }

  return (
    <Sheet isOpen onClose={onClose} title={METRIC_LABELS[key]}>
      <View className="flex-row gap-3">
        <Stat label="Value" value={formatValue(value)} className="flex-2" />
        <Stat
          label="Score"
          value={subScore === null ? "–" : formatNumber(subScore)}
          className="flex-1"
        />
      </View>
      <Text variant="secondary">{`${METRIC_DESCRIPTIONS[key]}\nIt scores 100 at ${formatValue(best)} and 0 at ${formatValue(worst)}.`}</Text>
      <Banner
        message={
          source
            ? `${source.enteredBy ? `Entered by ${memberName}` : `Source: ${source.name}`}, ${formatDate(source.at)}`
            : "No data covers this site, so the score leaves this metric out."
        }
      />
      {access.isAllowed ? (
        <ManualMetricForm
          metricKey={key}
          manualValue={site.manualMetrics[key]}
          unitSystem={unitSystem}
          onSave={saveValue}
        />
      ) : (
        <Text variant="secondary">{`A value can be entered by hand. ${access.reason}`}</Text>
      )}
    </Sheet>
  )
}
