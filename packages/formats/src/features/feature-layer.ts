import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import type { Feature, Geometry, Position } from "geojson"
import type { ReportProgress } from "../progress"

export type PropertyValue = string | number | boolean | null

export type FeatureProperties = Record<string, PropertyValue>

/** A two-dimensional WGS84 feature with closed rings. */
export interface LayerFeature extends Feature<Geometry, FeatureProperties> {
  /** Where a user finds it in the file: "Row 12" or "Feature 3". */
  id: string
}

export interface SkippedFeature {
  label: string
  /** A sentence for users. */
  reason: string
}

/** A shapefile, a KML folder, a worksheet or the like. */
export interface FeatureLayer {
  name: string
  features: LayerFeature[]
  skippedFeatures: SkippedFeature[]
}

interface CoordinateColumns {
  x: string
  y: string
}

/** Values from the user for what a file does not specify. None overrides a value in the file. */
export interface ReadAnswers {
  /** An EPSG code, such as "EPSG:32605". */
  crs?: string
  coordinateColumns?: CoordinateColumns
  /** A WHATWG encoding label, such as "windows-1252". */
  encoding?: string
}

export interface ReadOptions extends ReadAnswers {
  /** Replaces `MAX_FEATURE_COUNT`, for operator commands that do not run on a phone. */
  maxFeatureCount?: number
  onProgress?: ReportProgress
}

/** Reading can succeed once `ReadAnswers.crs` is given. */
export class UnknownCrsError extends UserFacingError {
  /** The first coordinates of the file, as they are written there. */
  readonly samplePosition: Position

  constructor(message: string, samplePosition: Position) {
    super(message)
    this.samplePosition = samplePosition
  }
}

export interface Column {
  name: string
  /** Some of its values, without empty ones. */
  sampleValues: string[]
}

/** Reading can succeed once `ReadAnswers.coordinateColumns` is given. */
export class UnknownCoordinateColumnsError extends UserFacingError {
  readonly columns: Column[]

  constructor(message: string, columns: Column[]) {
    super(message)
    this.columns = columns
  }
}
