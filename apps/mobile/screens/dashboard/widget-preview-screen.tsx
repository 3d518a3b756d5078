import { type Statistic, STATISTIC_LABELS } from "@acrewatt/domain/dashboard/answer-statistics"
import {
  findAdditionProblem,
  WIDGET_KIND_LABELS,
  type WidgetKind,
} from "@acrewatt/domain/dashboard/widget"
import type { Project } from "@acrewatt/domain/projects/project"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { CommonActions, type StaticScreenProps, useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { View } from "react-native"
import { MissingItemScreen, WhenLoaded } from "@/components/load-states"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { ChoicePills, toPillOptions } from "@/components/ui/pills"
import { BottomBar, Screen, ScreenScrollView } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { FigureSkeleton } from "@/components/ui/skeleton"
import { Text } from "@/components/ui/text"
import { useAccess } from "@/hooks/use-access"
import { useAction } from "@/hooks/use-action"
import { useProject } from "@/hooks/use-documents"
import { playSuccessHaptic } from "@/lib/haptics"
import { showToast } from "@/lib/toast"
import { findDefinition } from "./catalog/widget-catalog"
import type { WidgetDefinition } from "./catalog/widget-definition"
import { useDashboard } from "./use-dashboard"
import { useWidgetCatalog } from "./use-widget-catalog"
import { useWidgetInputs } from "./use-widget-inputs"
import { WidgetCard } from "./widget-card"

const STATISTIC_OPTIONS = toPillOptions(STATISTIC_LABELS)

interface WidgetPreviewProps {
  project: Project
  definition: WidgetDefinition
  onChangeStatistic: (statistic: Statistic) => void
}

function WidgetPreview({ project, definition, onChangeStatistic }: WidgetPreviewProps): ReactNode {
  const navigation = useNavigation()
  const access = useAccess("editOwnViews")
  const inputs = useWidgetInputs(project)
  const { widgets, addWidgets } = useDashboard(project.id)
  const problem = access.isAllowed ? findAdditionProblem(widgets, definition) : access.reason

  const addAction = useAction(async () => {
    await addWidgets([definition])
    playSuccessHaptic()
    showToast("Widget added")
    navigation.navigate(
      "ProjectHome",
      { projectId: project.id, screen: "Dashboard" },
      { pop: true },
    )
  })

  return (
    <Screen>
      <ScreenHeader
        title="Preview"
        subtitle={`${WIDGET_KIND_LABELS[definition.kind]} · ${definition.group}`}
      />
      <WhenLoaded scopeId={project.id} skeleton={<FigureSkeleton />}>
        <ScreenScrollView className="gap-4">
          {definition.statistic && (
            <ChoicePills
              label="Figure to show"
              options={STATISTIC_OPTIONS}
              value={definition.statistic}
              onChange={onChangeStatistic}
            />
          )}
          <View style={{ pointerEvents: "none" }}>
            <WidgetCard project={project} definition={definition} inputs={inputs} />
          </View>
          <Text variant="secondary">
            This is the project’s own data. It updates as the team works, and stays readable without
            signal.
            {definition.answerSource &&
              " Drafts are left out, and a correction replaces the record that it corrects."}
          </Text>
          {problem && !addAction.isPending ? <Banner message={problem} /> : null}
        </ScreenScrollView>
        {access.isAllowed && (
          <BottomBar>
            <Button
              label="Add to dashboard"
              isDisabled={problem !== null}
              isLoading={addAction.isPending}
              onPress={addAction.run}
              className="flex-1"
            />
          </BottomBar>
        )}
      </WhenLoaded>
    </Screen>
  )
}

export function WidgetPreviewScreen({
  route,
}: StaticScreenProps<{ projectId: string; kind: WidgetKind; source: string }>): ReactNode {
  const { projectId, kind } = route.params
  const navigation = useNavigation()
  const project = useProject(projectId)
  const catalog = useWidgetCatalog(projectId)
  const definition = findDefinition(catalog, route.params)

  function selectStatistic(statistic: Statistic): void {
    const variant = catalog.find(
      (candidate) =>
        candidate.kind === kind &&
        candidate.answerSource === definition?.answerSource &&
        candidate.statistic === statistic,
    )
    navigation.dispatch(CommonActions.setParams({ source: variant?.source }))
  }

  if (!project) return <MissingItemScreen scopeId={ORG_SCOPE} noun="project" />
  if (!definition) return <MissingItemScreen scopeId={projectId} noun="widget" />
  return (
    <WidgetPreview project={project} definition={definition} onChangeStatistic={selectStatistic} />
  )
}
