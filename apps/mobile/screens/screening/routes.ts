import { DRAWING_OPTIONS, POSITION_PARSERS } from "@/lib/route-options"
import { BuildableAreaScreen } from "./buildable-area-screen"
import { ComparisonScreen } from "./comparison-screen"
import { ConstraintLayersScreen } from "./constraint-layers-screen"
import { ConstraintSketchScreen } from "./constraint-sketch-screen"
import { SiteEditorScreen } from "./site-editor-screen"
import { SiteScreen } from "./site-screen"
import { SitesScreen } from "./sites-screen"
import { WeightsScreen } from "./weights-screen"

export const SCREENING_SCREENS = {
  Sites: { screen: SitesScreen, linking: "projects/:projectId/sites" },
  Site: { screen: SiteScreen, linking: "projects/:projectId/sites/:siteId" },
  BuildableArea: {
    screen: BuildableAreaScreen,
    linking: "projects/:projectId/sites/:siteId/buildable-area",
  },
  SiteWeights: { screen: WeightsScreen, linking: "projects/:projectId/weights" },
  SiteComparison: {
    screen: ComparisonScreen,
    linking: {
      path: "projects/:projectId/site-comparison",
      // A repeated query parameter is already an array, and is not passed to its parser.
      parse: { siteIds: (siteId: string) => [siteId] },
    },
  },
  SiteEditor: {
    screen: SiteEditorScreen,
    linking: { path: "projects/:projectId/site-editor", parse: POSITION_PARSERS },
    options: DRAWING_OPTIONS,
  },
  ConstraintLayers: { screen: ConstraintLayersScreen, linking: "projects/:projectId/constraints" },
  ConstraintSketch: {
    screen: ConstraintSketchScreen,
    linking: { path: "projects/:projectId/constraints/new/:kind", parse: POSITION_PARSERS },
    options: DRAWING_OPTIONS,
  },
}
