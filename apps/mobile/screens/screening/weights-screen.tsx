import type { Project } from "@acrewatt/domain/projects/project"
import { type CandidateSite, METRIC_LABELS } from "@acrewatt/domain/screening/candidate-site"
import { getScreeningSettings } from "@acrewatt/domain/screening/default-settings"
import { listMetricKeys } from "@acrewatt/domain/screening/score"
import { MAX_WEIGHT, screenSiteTransition } from "@acrewatt/domain/screening/screen-site"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { isEqual, sumBy } from "es-toolkit"
import RotateCcw from "lucide-react-native/icons/rotate-ccw"
import Scale from "lucide-react-native/icons/scale"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { MissingItemScreen } from "@/components/load-states"
import { Button } from "@/components/ui/button"
import { Icon } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { BottomBar, Screen, ScreenScrollView } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { Panel } from "@/components/ui/section"
import { ListSkeleton } from "@/components/ui/skeleton"
import { Text } from "@/components/ui/text"
import { useAccess } from "@/hooks/use-access"
import { useAction } from "@/hooks/use-action"
import { useDiscardPrompt } from "@/hooks/use-discard-prompt"
import { useDocument, useProject } from "@/hooks/use-documents"
import { useWorkspace } from "@/hooks/use-workspace"
import { formatNumber } from "@/lib/format-number"
import { playSuccessHaptic } from "@/lib/haptics"
import { METRIC_ICONS } from "./metric-display"
import { StepperRow } from "./stepper-row"
import { useSaveSettings } from "./use-save-settings"
import { RankingPreview, SiteScorePreview } from "./weights-preview"

/** Edits the weights of one site, or without `siteId` the project's default weights. */
export function WeightsScreen({
  route,
}: StaticScreenProps<{ projectId: string; siteId?: string }>): ReactNode {
  const { projectId, siteId } = route.params
  const project = useProject(projectId)
  const site = useDocument(projectId, "sites", siteId)
  if (!project || (siteId && !site))
    return (
      <MissingItemScreen
        scopeId={projectId}
        noun={project ? "site" : "project"}
        skeleton={<ListSkeleton />}
      />
    )
  return <WeightsEditor project={project} site={site} />
}

function WeightsEditor({
  project,
  site,
}: {
  project: Project
  site: CandidateSite | undefined
}): ReactNode {
  const navigation = useNavigation()
  const { writer } = useWorkspace()
  const siteAccess = useAccess("editSites")
  const { access: projectAccess, saveSettings } = useSaveSettings(project)
  const access = site ? siteAccess : projectAccess
  const defaultWeights = getScreeningSettings(project).weights
  const savedWeights = site?.weights ?? defaultWeights
  const [weights, setWeights] = useState(savedWeights)
  const hasEdits = !isEqual(weights, savedWeights)
  const markSaved = useDiscardPrompt(hasEdits && access.isAllowed)

  const metricKeys = listMetricKeys(project.technology)
  const weightSum = sumBy(metricKeys, (key) => weights[key])
  const matchesDefaults = isEqual(weights, defaultWeights)

  const save = useAction(async (target: "site" | "project") => {
    if (target === "project") await saveSettings({ weights })
    if (site) {
      const siteWeights = target === "project" || matchesDefaults ? null : weights
      await writer.saveTransition(screenSiteTransition, project.id, {
        siteId: site.id,
        weights: siteWeights,
      })
    }
    markSaved()
    playSuccessHaptic()
    navigation.goBack()
  })

  return (
    <Screen>
      <ScreenHeader
        title={site ? "Weights" : "Default weights"}
        subtitle={site?.name ?? project.name}
      />
      <ScreenScrollView className="gap-4">
        {site && <SiteScorePreview project={project} site={site} weights={weights} />}
        <View>
          {metricKeys.map((key) => (
            <StepperRow
              key={key}
              // A no-break space keeps "500 m" on one line.
              label={METRIC_LABELS[key].replace(/(\d) /, "$1\u00a0")}
              accessibilityLabel={`${METRIC_LABELS[key]} weight`}
              description={
                weights[key] === 0
                  ? "Not counted"
                  : `${formatNumber((100 * weights[key]) / weightSum, 1)}% of the total`
              }
              leading={<Icon as={METRIC_ICONS[key]} className="text-muted-foreground" />}
              value={weights[key]}
              min={0}
              max={MAX_WEIGHT}
              step={1}
              onChange={(weight) => setWeights({ ...weights, [key]: weight })}
            />
          ))}
        </View>
        {!site && <RankingPreview project={project} weights={weights} />}
        {site && !matchesDefaults && (
          <Panel>
            <ListRow
              title="Use the project's defaults"
              leading={<Icon as={RotateCcw} />}
              trailing={null}
              onPress={() => setWeights(defaultWeights)}
            />
            {projectAccess.isAllowed && (
              <ListRow
                title="Save as the project's defaults"
                leading={<Icon as={Scale} />}
                trailing={null}
                onPress={() => save.run("project")}
              />
            )}
          </Panel>
        )}
      </ScreenScrollView>
      <BottomBar>
        {access.isAllowed ? (
          <Button
            label={site ? "Save for this site" : "Save defaults"}
            className="flex-1"
            isDisabled={!hasEdits}
            isLoading={save.isPending}
            onPress={() => save.run(site ? "site" : "project")}
          />
        ) : (
          <Text
            variant="secondary"
            className="flex-1 text-center"
          >{`You can try other weights without saving them. ${access.reason}`}</Text>
        )}
      </BottomBar>
    </Screen>
  )
}
