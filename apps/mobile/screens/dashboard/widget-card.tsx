import type { Project } from "@acrewatt/domain/projects/project"
import { pick } from "es-toolkit"
import { type ReactNode, useMemo } from "react"
import { useShallow } from "zustand/react/shallow"
import { LeaseCapacityCard } from "@/components/land/lease-capacity-card"
import type { WidgetContent } from "./catalog/widget-content"
import type { WidgetDefinition, WidgetInputs } from "./catalog/widget-definition"
import { ChartCard } from "./chart-card"
import { CounterCard } from "./counter-card"
import { useOpenLink } from "./use-open-link"

interface WidgetCardProps {
  project: Project
  definition: WidgetDefinition
  inputs: WidgetInputs
}

/** Recomputes the content only when one of `definition.inputNames` has changed. */
function useWidgetContent(definition: WidgetDefinition, allInputs: WidgetInputs): WidgetContent {
  const pickInputs = useShallow((inputs: WidgetInputs) => pick(inputs, definition.inputNames))
  const ownInputs = pickInputs(allInputs)
  return useMemo(() => definition.computeContent(ownInputs), [definition, ownInputs])
}

export function WidgetCard({ project, definition, inputs }: WidgetCardProps): ReactNode {
  const content = useWidgetContent(definition, inputs)
  const openLink = useOpenLink(project.id)
  const { title } = definition

  switch (content.type) {
    case "capacity":
      return <LeaseCapacityCard project={project} onPress={() => openLink(content.link)} />
    case "counter":
      return <CounterCard title={title} content={content} onOpenLink={openLink} />
    default:
      return <ChartCard project={project} title={title} content={content} onOpenLink={openLink} />
  }
}
