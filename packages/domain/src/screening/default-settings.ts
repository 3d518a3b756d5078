import type { Project, Technology } from "../projects/project"
import type {
  GenerationType,
  ScreeningSettings,
  Setbacks,
  WindSettings,
} from "./screening-settings"

type TurbineSize = Pick<WindSettings, "hubHeightM" | "rotorDiameterM">

interface SetbackPreset {
  name: string
  description: string
  /** Only the distances that the preset's source sets. */
  setbacksM: Partial<Setbacks>
}

export const DEFAULT_SCREENING_SETTINGS: ScreeningSettings = {
  weights: {
    windSpeedMs: 1,
    irradianceKwhM2: 1,
    slopePct: 1,
    gridDistanceKm: 1,
    protectedOverlapPct: 1,
    dwellingsWithin500m: 1,
  },
  wind: {
    setbacksM: {
      protectedAreas: 100,
      dwellings: 420,
      roads: 80,
      powerLines: 220,
      exclusions: 0,
      propertyLines: 220,
    },
    maxSlopePct: null,
    ratedPowerMw: 5.5,
    rotorDiameterM: 160,
    hubHeightM: 120,
    spacingRotorDiameters: 4,
  },
  solar: {
    setbacksM: {
      protectedAreas: 0,
      dwellings: 30,
      roads: 15,
      powerLines: 30,
      exclusions: 0,
      propertyLines: 15,
    },
    maxSlopePct: null,
    arrayType: "tracking",
  },
}

export function getScreeningSettings(project: Pick<Project, "screening">): ScreeningSettings {
  return project.screening ?? DEFAULT_SCREENING_SETTINGS
}

export function listGenerationTypes(technology: Technology): [GenerationType, ...GenerationType[]] {
  return technology === "hybrid" ? ["wind", "solar"] : [technology]
}

export function getTipHeightM({ hubHeightM, rotorDiameterM }: TurbineSize): number {
  return hubHeightM + rotorDiameterM / 2
}

export function listSetbackPresets(type: GenerationType, turbine: TurbineSize): SetbackPreset[] {
  if (type === "solar") {
    return [
      {
        name: "Jackson County, Georgia",
        description: "Sets homes and property lines",
        setbacksM: { dwellings: 30, propertyLines: 15 },
      },
      {
        name: "Cautious",
        description: "Wider margins where the rules are not yet known",
        setbacksM: { dwellings: 150, protectedAreas: 50, roads: 30, propertyLines: 30 },
      },
    ]
  }
  const scaleTipHeight = (factor: number): number => Math.round(factor * getTipHeightM(turbine))
  return [
    {
      name: "Will County, Illinois",
      description: "2.1 × tip height to homes, 1.1 × to power and property lines",
      setbacksM: {
        dwellings: scaleTipHeight(2.1),
        powerLines: scaleTipHeight(1.1),
        propertyLines: scaleTipHeight(1.1),
      },
    },
    {
      name: "Cautious",
      description: "4 × tip height to homes, 1.5 × to roads, power and property lines",
      setbacksM: {
        dwellings: scaleTipHeight(4),
        roads: scaleTipHeight(1.5),
        powerLines: scaleTipHeight(1.5),
        propertyLines: scaleTipHeight(1.5),
      },
    },
  ]
}
