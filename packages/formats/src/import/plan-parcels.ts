import type { AreaGeometry } from "@acrewatt/domain/geometry"
import {
  MAX_OWNER_REF_LENGTH,
  MAX_PARCEL_NUMBER_LENGTH,
  NEW_PARCEL_STATE,
  type Parcel,
} from "@acrewatt/domain/land/parcel"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { createOverlapTest } from "@acrewatt/geo/outline/overlap"
import { compact } from "es-toolkit"
import type { LayerFeature } from "../features/feature-layer"
import { getColumnText, getCreationFields, type ImportPlan, type PlanContext } from "./import-plan"
import { buildOutline } from "./outline"
import { planDocuments } from "./plan-documents"

interface ParcelImportSettings {
  numberColumn: string | null
  ownerColumn: string | null
  /** Where given, only the parcels that overlap it are imported. */
  filterArea: AreaGeometry | null
}

export function planParcels(
  features: LayerFeature[],
  { numberColumn, ownerColumn, filterArea }: ParcelImportSettings,
  parcels: readonly Parcel[],
  context: PlanContext,
): Promise<ImportPlan> {
  const overlapsFilterArea = filterArea && createOverlapTest(filterArea)
  return planDocuments(
    features,
    {
      collection: "parcels",
      documents: parcels,
      labelColumn: numberColumn,
      maxLabelLength: MAX_PARCEL_NUMBER_LENGTH,
      repeatedLabelPolicy: "merge",
      defaultLabelPrefix: "Unnumbered",
      getLabel: (parcel) => parcel.parcelNumber,
      getGeometry: (parcel) => parcel.geometry,
      readContent: (pieces) => {
        const geometry = buildOutline(pieces.map((piece) => piece.geometry))
        if (overlapsFilterArea && !overlapsFilterArea(geometry)) {
          throw new UserFacingError("It is outside the project boundary.")
        }
        const owners = new Set(pieces.map((piece) => getColumnText(piece, ownerColumn)))
        const ownerRef = [...owners].filter(Boolean).join("; ")
        if (ownerRef.length > MAX_OWNER_REF_LENGTH) {
          throw new UserFacingError(
            `Its landowner is longer than ${MAX_OWNER_REF_LENGTH} characters.`,
          )
        }
        return {
          geometry,
          description: compact([
            ownerRef,
            pieces.length > 1 && `${pieces.length} features joined`,
          ]).join(" · "),
          geometryFields: { geometry },
          attributeFields: ownerRef === "" ? {} : { ownerRef },
          buildNewFields: (parcelNumber) => ({
            ...getCreationFields(context),
            ...NEW_PARCEL_STATE,
            parcelNumber,
            geometry,
            ownerRef,
          }),
        }
      },
    },
    context,
  )
}
