import { isAssetPhase } from "@acrewatt/domain/operation/asset"
import { useNavigation } from "@react-navigation/native"
import Search from "lucide-react-native/icons/search"
import type { ReactNode } from "react"
import { View } from "react-native"
import { DownloadBanner } from "@/components/load-states"
import { ProjectTabHeader, type ProjectTabProps } from "@/components/project-tab-header"
import { SectionLink } from "@/components/section-link"
import { IconButton } from "@/components/ui/icon-button"
import { Screen, ScreenScrollView } from "@/components/ui/screen"
import { Section } from "@/components/ui/section"
import { AdvancePhaseButton } from "./advance-phase-button"
import { ChecklistPanel } from "./checklist-panel"
import { FigureCards } from "./figure-cards"
import { LatestMedia } from "./latest-media"
import { PhaseCard } from "./phase-card"
import { PlantSection } from "./plant-section"
import { ProjectLinks } from "./project-links"
import { ProjectMenu } from "./project-menu"
import { RecentActivity } from "./recent-activity"
import { TeamSection } from "./team-section"
import { useChecklist } from "./use-checklist"
import { useProjectFigures } from "./use-project-figures"

export function OverviewTab({ project }: ProjectTabProps): ReactNode {
  const navigation = useNavigation()
  const checklist = useChecklist(project.id, project.phase)
  const { keyFigures, otherFigure } = useProjectFigures(project)
  const params = { projectId: project.id }

  const headerButtons = (
    <>
      <IconButton
        icon={Search}
        label="Search this project"
        onPress={() => navigation.navigate("ProjectSearch", params)}
      />
      <ProjectMenu project={project} />
    </>
  )
  const checklistLink = (
    <SectionLink label="All phases" onPress={() => navigation.navigate("Checklist", params)} />
  )
  // The operation checklist only gates decommissioning, so it is rendered last.
  const isOperating = project.phase === "operation"
  const checklistSection = (
    <Section title={isOperating ? "End of life" : "Checklist"} trailing={checklistLink}>
      <ChecklistPanel project={project} checklist={checklist} />
      <AdvancePhaseButton project={project} checklist={checklist} />
    </Section>
  )

  return (
    <Screen>
      <ProjectTabHeader project={project} trailing={headerButtons} />
      <ScreenScrollView>
        <View className="gap-2">
          <DownloadBanner scopeId={project.id} />
          <PhaseCard project={project} />
          <FigureCards projectId={project.id} figures={keyFigures} />
        </View>
        {!isOperating && checklistSection}
        {isAssetPhase(project.phase) && <PlantSection project={project} />}
        <LatestMedia project={project} />
        <RecentActivity project={project} />
        <TeamSection />
        <ProjectLinks projectId={project.id} figure={otherFigure} />
        {isOperating && checklistSection}
      </ScreenScrollView>
    </Screen>
  )
}
