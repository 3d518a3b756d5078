import { toCalendarDate } from "@acrewatt/domain/calendar-date"
import type { Asset } from "@acrewatt/domain/operation/asset"
import { type Metric, METRIC_DEFINITIONS } from "@acrewatt/domain/operation/metric"
import { packReadings } from "@acrewatt/domain/operation/reading"
import { queueReadings } from "@acrewatt/domain/operation/reading-transitions"
import type { Project } from "@acrewatt/domain/projects/project"
import { joiResolver } from "@hookform/resolvers/joi"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useController, useForm } from "react-hook-form"
import { View } from "react-native"
import { DateField } from "@/components/form/date-field"
import { MissingItemScreen } from "@/components/load-states"
import { getAssetTitle, getDisplayUnit, METRIC_OPTIONS } from "@/components/operation/asset-display"
import { OperationGate } from "@/components/operation/operation-gate"
import { Button } from "@/components/ui/button"
import { ControlledNumberField, ControlledTextField } from "@/components/ui/controlled-fields"
import { FormField } from "@/components/ui/form-field"
import { ChoicePills } from "@/components/ui/pills"
import { BottomBar, Screen, ScreenScrollView } from "@/components/ui/screen"
import { CloseButton, ScreenHeader } from "@/components/ui/screen-header"
import { FormSkeleton } from "@/components/ui/skeleton"
import { useAction } from "@/hooks/use-action"
import { useDiscardPrompt } from "@/hooks/use-discard-prompt"
import { useDocument } from "@/hooks/use-documents"
import { useNow } from "@/hooks/use-now"
import { useUnitSystem, useWorkspace } from "@/hooks/use-workspace"
import { formatSiteTime } from "@/lib/format-date"
import { playSuccessHaptic } from "@/lib/haptics"
import { showToast } from "@/lib/toast"
import { buildReadingSchema, type ReadingFormValues, toReading } from "./reading-form"
import { UnitPills } from "./unit-pills"

const TITLE = "Enter a reading"

export function ReadingEditorScreen({
  route,
}: StaticScreenProps<{ projectId: string; assetId: string }>): ReactNode {
  const { projectId, assetId } = route.params
  const asset = useDocument(projectId, "assets", assetId)
  if (!asset)
    return <MissingItemScreen scopeId={projectId} noun="asset" skeleton={<FormSkeleton />} />
  return (
    <OperationGate projectId={projectId} title={TITLE} action="addReadings">
      {(project) => <ReadingEditor project={project} asset={asset} />}
    </OperationGate>
  )
}

function ReadingEditor({
  project: { id: projectId, timeZone },
  asset,
}: {
  project: Project
  asset: Asset
}): ReactNode {
  const navigation = useNavigation()
  const { writer } = useWorkspace()
  const unitSystem = useUnitSystem()
  const nowMs = useNow()
  const today = toCalendarDate(nowMs, timeZone)
  const initialMetric = asset.type === "met_mast" ? "wind_speed" : "energy"
  const { control, handleSubmit, formState } = useForm<ReadingFormValues>({
    resolver: joiResolver(
      buildReadingSchema({ timeZone, nowMs, ratedPowerKw: asset.ratedPowerKw }),
    ),
    defaultValues: {
      metric: initialMetric,
      unit: getDisplayUnit(initialMetric, 0, unitSystem),
      value: "",
      date: today,
      time: formatSiteTime(nowMs, timeZone),
    },
  })
  const { value: metric, onChange: setMetric } = useController({ control, name: "metric" }).field
  const { value: unit, onChange: setUnit } = useController({ control, name: "unit" }).field
  const { value: date, onChange: setDate } = useController({ control, name: "date" }).field
  const markSaved = useDiscardPrompt(formState.dirtyFields.value === true)

  async function saveReading(values: ReadingFormValues): Promise<void> {
    const runs = packReadings([toReading(values, timeZone)])
    await writer.saveTransition(queueReadings, projectId, { assetId: asset.id, metric, runs })
    playSuccessHaptic()
    showToast("Reading saved")
    markSaved()
    navigation.goBack()
  }

  const save = useAction(() => handleSubmit(saveReading)())

  function selectMetric(selectedMetric: Metric): void {
    setMetric(selectedMetric)
    setUnit(getDisplayUnit(selectedMetric, 0, unitSystem))
  }

  return (
    <Screen>
      <ScreenHeader title={TITLE} subtitle={getAssetTitle(asset)} leading={<CloseButton />} />
      <ScreenScrollView>
        <FormField label="Metric">
          <ChoicePills
            label="Metric"
            options={METRIC_OPTIONS}
            value={metric}
            onChange={selectMetric}
          />
        </FormField>
        <View className="gap-1">
          <ControlledNumberField
            control={control}
            name="value"
            label={metric === "energy" ? "Total for the day" : "Value"}
            isRequired
            unit={unit.symbol}
            allowsNegative={METRIC_DEFINITIONS[metric].min < 0}
          />
          <UnitPills label="Unit" metric={metric} value={unit} onChange={setUnit} />
        </View>
        <DateField
          label="Date"
          isRequired
          value={date}
          onChange={setDate}
          maxDate={today}
          error={formState.errors.date?.message}
          hint={metric === "energy" ? "This replaces any energy readings of that day." : undefined}
        />
        {metric !== "energy" && (
          <ControlledTextField
            control={control}
            name="time"
            label="Time at the plant"
            isRequired
            keyboardType="numbers-and-punctuation"
            maxLength={5}
          />
        )}
      </ScreenScrollView>
      <BottomBar>
        <Button
          label="Save reading"
          onPress={save.run}
          isLoading={save.isPending}
          className="flex-1"
        />
      </BottomBar>
    </Screen>
  )
}
