import { BuildableAreaScreen } from "./buildable-area-screen"
import { ComparisonScreen } from "./comparison-screen"
import { ConstraintLayersScreen } from "./constraint-layers-screen"
import { ConstraintSketchScreen } from "./constraint-sketch-screen"
import { SiteEditorScreen } from "./site-editor-screen"
import { SiteScreen } from "./site-screen"
import { SitesScreen } from "./sites-screen"
import { WeightsScreen } from "./weights-screen"

const POSITION_PARSERS = { latitude: Number, longitude: Number }

/** A swipe from the edge pans the map instead of closing the screen. */
const DRAWING_OPTIONS = { animation: "slide_from_bottom", gestureEnabled: false } as const

export const SCREENING_SCREENS = {
  Sites: { screen: SitesScreen, linking: "projects/:projectId/sites" },
  Site: { screen: SiteScreen, linking: "projects/:projectId/sites/:siteId" },
  BuildableArea: {
    screen: BuildableAreaScreen,
    linking: "projects/:projectId/sites/:siteId/buildable-area",
  },
  SiteWeights: { screen: WeightsScreen, linking: "projects/:projectId/weights" },
  SiteComparison: { screen: ComparisonScreen, linking: "projects/:projectId/site-comparison" },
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
