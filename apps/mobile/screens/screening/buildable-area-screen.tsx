import { type Project, TECHNOLOGY_LABELS } from "@acrewatt/domain/projects/project"
import type { CandidateSite } from "@acrewatt/domain/screening/candidate-site"
import { listDataGaps } from "@acrewatt/domain/screening/data-gaps"
import {
  getScreeningSettings,
  listGenerationTypes,
} from "@acrewatt/domain/screening/default-settings"
import type {
  GenerationType,
  ScreeningSettings,
  SolarSettings,
  WindSettings,
} from "@acrewatt/domain/screening/screening-settings"
import { getBoundingBox } from "@acrewatt/geo/bounding-box"
import type { StaticScreenProps } from "@react-navigation/native"
import { isEqual } from "es-toolkit"
import { type ReactNode, useMemo, useState } from "react"
import { View } from "react-native"
import { useKeyboardState } from "react-native-keyboard-controller"
import { MissingItemScreen } from "@/components/load-states"
import { ThemedMap } from "@/components/map/themed-map"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { ChoicePills } from "@/components/ui/pills"
import { BottomBar, Screen, ScreenScrollView } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { Stat } from "@/components/ui/stat"
import { Text } from "@/components/ui/text"
import { useAction } from "@/hooks/use-action"
import { useComputation } from "@/hooks/use-computation"
import { useDiscardPrompt } from "@/hooks/use-discard-prompt"
import { useDocument, useProject } from "@/hooks/use-documents"
import { useProjectConstraints } from "@/hooks/use-project-constraints"
import { cn } from "@/lib/cn"
import { formatNumber } from "@/lib/format-number"
import { playSuccessHaptic } from "@/lib/haptics"
import { showToast } from "@/lib/toast"
import { getSiteAnalyzer } from "@/sync/site-assessments"
import { ArrayControls, TurbineControls } from "./capacity-controls"
import { SetbackControls } from "./setback-controls"
import { SITE_MAP_PADDING } from "./site-overlays"
import { useSaveSettings } from "./use-save-settings"
import { useSiteOverlays } from "./use-site-overlays"
import { YieldStats } from "./yield-stats"

export function BuildableAreaScreen({
  route,
}: StaticScreenProps<{ projectId: string; siteId: string; type?: GenerationType }>): ReactNode {
  const { projectId, siteId, type } = route.params
  const project = useProject(projectId)
  const site = useDocument(projectId, "sites", siteId)
  if (!project || !site) return <MissingItemScreen scopeId={projectId} noun="site" />
  return <BuildableAreaEditor key={siteId} project={project} site={site} initialType={type} />
}

interface BuildableAreaEditorProps {
  project: Project
  site: CandidateSite
  initialType: GenerationType | undefined
}

function BuildableAreaEditor({ project, site, initialType }: BuildableAreaEditorProps): ReactNode {
  const { technology } = project
  const { geometry } = site
  const { access, saveSettings } = useSaveSettings(project)
  const { constraints } = useProjectConstraints(project.id)
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible)
  const [chosenType, setChosenType] = useState(initialType)
  const [edits, setEdits] = useState<Partial<ScreeningSettings>>({})

  const types = listGenerationTypes(technology)
  const type = types.find((candidate) => candidate === chosenType) ?? types[0]
  const savedSettings = getScreeningSettings(project)
  const settings = useMemo(() => ({ ...savedSettings, ...edits }), [savedSettings, edits])
  const hasEdits = !isEqual(settings, savedSettings)
  useDiscardPrompt(hasEdits && access.isAllowed)

  const { result: analysis } = useComputation(
    useMemo(
      () => constraints && (() => getSiteAnalyzer(geometry)(constraints, technology, settings)),
      [geometry, constraints, technology, settings],
    ),
  )
  const layout = analysis?.layouts.find((candidate) => candidate.type === type)
  const isUpperBound = analysis !== null && listDataGaps(analysis).length > 0
  const boundPrefix = isUpperBound && layout?.capacityMw ? "≤" : ""
  const overlays = useSiteOverlays(site, layout?.buildableArea, layout?.turbinePositions)

  function changeSettings(changes: Partial<WindSettings | SolarSettings>): void {
    setEdits({ ...edits, [type]: { ...settings[type], ...changes } })
  }

  const save = useAction(async () => {
    await saveSettings(edits)
    setEdits({})
    playSuccessHaptic()
    showToast(`Saved for all sites of ${project.name}`)
  })

  return (
    <Screen>
      <ScreenHeader title="Buildable area" subtitle={site.name} />
      <View
        className={cn(
          "mx-4 mt-2 h-[30%] overflow-hidden rounded-xl",
          isKeyboardVisible && "hidden",
        )}
      >
        <ThemedMap
          initialBounds={getBoundingBox(geometry)}
          overlays={overlays}
          padding={SITE_MAP_PADDING}
        />
      </View>
      <View aria-live="polite" className="flex-row gap-3 border-b border-border px-4 py-3">
        <YieldStats
          figures={
            layout
              ? { buildableHa: layout.buildableArea.areaHa, capacityMw: layout.capacityMw }
              : null
          }
          isUpperBound={isUpperBound}
        />
        {layout?.type === "wind" && (
          <Stat
            label="Turbines"
            value={boundPrefix + formatNumber(layout.turbinePositions.length)}
            className="min-w-16"
          />
        )}
        {layout?.type === "solar" && (
          <Stat
            label="Of the site"
            value={boundPrefix + formatNumber((100 * layout.buildableArea.areaHa) / site.areaHa)}
            unit="%"
            className="min-w-16"
          />
        )}
      </View>
      <ScreenScrollView className="pt-1">
        <View>
          {types.length > 1 && (
            <View className="pt-2">
              <ChoicePills
                label="Technology"
                options={types.map((value) => ({ value, label: TECHNOLOGY_LABELS[value] }))}
                value={type}
                onChange={setChosenType}
              />
            </View>
          )}
          <SetbackControls
            key={type}
            type={type}
            settings={settings}
            analysis={analysis}
            onChange={changeSettings}
          />
        </View>
        {type === "wind" ? (
          <TurbineControls wind={settings.wind} onChange={changeSettings} />
        ) : (
          <ArrayControls solar={settings.solar} onChange={changeSettings} />
        )}
        {types.length > 1 && (
          <Banner message="The site's estimate adds wind and solar, as panels can stand between turbines." />
        )}
      </ScreenScrollView>
      {hasEdits && (
        <BottomBar className="items-center">
          <Button label="Reset" variant="secondary" className="px-6" onPress={() => setEdits({})} />
          {access.isAllowed ? (
            <Button
              label="Save for all sites"
              className="flex-1"
              isLoading={save.isPending}
              onPress={save.run}
            />
          ) : (
            <Text
              variant="secondary"
              className="flex-1"
            >{`This trial is not saved. ${access.reason}`}</Text>
          )}
        </BottomBar>
      )}
    </Screen>
  )
}
