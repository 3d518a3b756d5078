import type { MapView } from "@acrewatt/domain/maps/map-view"
import { buildCreate, buildDelete } from "@acrewatt/domain/sync/document-write"
import { sortBy } from "es-toolkit"
import { useDocuments } from "./use-documents"
import { useWorkspace } from "./use-workspace"

export type ViewContent = Pick<MapView, "bounds" | "baseStyle" | "layerOpacities">

interface SavedViews {
  views: MapView[]
  saveView: (name: string, content: ViewContent) => Promise<void>
  deleteView: (view: MapView) => Promise<void>
}

/** Returns the signed-in user's own views of a project. */
export function useSavedViews(projectId: string): SavedViews {
  const { writer, services, clock, userId } = useWorkspace()
  const views = useDocuments(projectId, "mapViews").filter((view) => view.createdBy === userId)

  return {
    views: sortBy(views, [(view) => view.name.toLowerCase()]),
    saveView(name, content) {
      const fields = {
        ...content,
        name,
        projectId,
        createdBy: userId,
        createdAt: clock.getTimeMs(),
      }
      return writer.saveWrites({
        projectId,
        label: `Map view ${name}`,
        writes: [buildCreate("mapViews", services.createId(), fields)],
      })
    },
    deleteView: ({ id, name }) =>
      writer.saveWrites({
        projectId,
        label: `Delete map view ${name}`,
        writes: [buildDelete("mapViews", id)],
      }),
  }
}
