import { isOpenIssue } from "@acrewatt/domain/issues/issue"
import { isAssetPhase } from "@acrewatt/domain/operation/asset"
import type { Project } from "@acrewatt/domain/projects/project"
import type { LucideIcon } from "lucide-react-native"
import Grid2x2 from "lucide-react-native/icons/grid-2x2"
import LandPlot from "lucide-react-native/icons/land-plot"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { TECHNOLOGY_ICONS } from "@/components/technology-icons"
import { useAssets } from "@/hooks/use-assets"
import { useDocuments } from "@/hooks/use-documents"

export interface ProjectFigure {
  /** Both the label and the route of the list behind the figure. */
  name: "Sites" | "Parcels" | "Issues" | "Assets"
  icon: LucideIcon
  /** How many of `totalCount` are in `status`. */
  count: number
  totalCount: number
  status: string
}

interface ProjectFigures {
  /** The three figures that have a card in the project's phase. */
  keyFigures: ProjectFigure[]
  otherFigure: ProjectFigure
}

function countMatches<Item>(
  items: readonly Item[],
  isMatch: (item: Item) => boolean,
): Pick<ProjectFigure, "count" | "totalCount"> {
  return { count: items.filter(isMatch).length, totalCount: items.length }
}

export function useProjectFigures(project: Project): ProjectFigures {
  const sites: ProjectFigure = {
    name: "Sites",
    icon: LandPlot,
    status: "shortlisted",
    ...countMatches(useDocuments(project.id, "sites"), (site) => site.status === "shortlisted"),
  }
  const parcels: ProjectFigure = {
    name: "Parcels",
    icon: Grid2x2,
    status: "signed",
    ...countMatches(
      useDocuments(project.id, "parcels"),
      (parcel) => parcel.leaseStatus === "signed",
    ),
  }
  const issues: ProjectFigure = {
    name: "Issues",
    icon: TriangleAlert,
    status: "open",
    ...countMatches(useDocuments(project.id, "issues"), isOpenIssue),
  }
  const assets: ProjectFigure = {
    name: "Assets",
    icon: TECHNOLOGY_ICONS[project.technology],
    status: "healthy",
    ...countMatches(useAssets(project.id), (asset) => asset.health === "ok"),
  }

  return isAssetPhase(project.phase)
    ? { keyFigures: [assets, parcels, issues], otherFigure: sites }
    : { keyFigures: [sites, parcels, issues], otherFigure: assets }
}
