import type { DocumentTypes } from "@acrewatt/domain/sync/collections"
import { buildCreate, buildUpdate, type DocumentFields } from "@acrewatt/domain/sync/document-write"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { getBoundingBox } from "@acrewatt/geo/bounding-box"
import { groupBy, isEqual, once, pickBy } from "es-toolkit"
import type { Geometry } from "geojson"
import type { LayerFeature } from "../features/feature-layer"
import { mapInSteps, scaleProgress } from "../progress"
import { orientRings } from "../writers/orient-rings"
import { createBatchWriter } from "./batch-writer"
import { describeOtherOwner, getMatchKey, type ImportPlan, type PlanContext } from "./import-plan"
import { type LabelledFeatures, labelFeatures, type RepeatedLabelPolicy } from "./label-features"

type MatchedCollection = "sites" | "parcels" | "assets"

/** The content that a file gives one document. */
interface ImportedContent<Collection extends MatchedCollection> {
  geometry: Geometry
  description?: string
  /** Written to an existing document only if its geometry differs. */
  geometryFields: Partial<DocumentFields<Collection>>
  /** Only what the file has a value for, so that an empty cell erases nothing. */
  attributeFields: Partial<DocumentFields<Collection>>
  buildNewFields: (label: string) => DocumentFields<Collection>
}

interface DocumentImport<Collection extends MatchedCollection> {
  collection: Collection
  documents: readonly DocumentTypes[Collection][]
  labelColumn: string | null
  maxLabelLength: number
  repeatedLabelPolicy: RepeatedLabelPolicy
  /** A feature without a label becomes "Site 1", "Site 2" and so on. */
  defaultLabelPrefix: string
  getLabel: (document: DocumentTypes[Collection]) => string
  getGeometry: (document: DocumentTypes[Collection]) => Geometry
  /** Throws `UserFacingError` to skip the features, with the reason. */
  readContent: (features: LabelledFeatures["features"]) => ImportedContent<Collection>
}

/** Matches features to documents by label, or by geometry where they have no label. */
export async function planDocuments<Collection extends MatchedCollection>(
  sourceFeatures: LayerFeature[],
  target: DocumentImport<Collection>,
  context: PlanContext,
): Promise<ImportPlan> {
  const { collection, documents, getGeometry, getLabel } = target
  const groups = await labelFeatures(
    sourceFeatures,
    target.labelColumn,
    target.repeatedLabelPolicy,
    scaleProgress(context.onProgress, 0, 0.1),
  )
  const findDocument = createDocumentFinder(target)
  const createDefaultLabel = createLabelGenerator(target.defaultLabelPrefix, () => [
    ...documents.map(getLabel),
    ...groups.map((group) => group.label),
  ])
  const plan: ImportPlan = { features: [], skippedFeatures: [], batches: [] }
  const addWrite = createBatchWriter(plan.batches)

  function planGroup({ label, features }: LabelledFeatures): void {
    if (label.length > target.maxLabelLength) {
      throw new UserFacingError(
        `Its name or number is longer than ${target.maxLabelLength} characters.`,
      )
    }
    const { geometry, description, geometryFields, attributeFields, buildNewFields } =
      target.readContent(features)
    const document = findDocument(label, geometry)
    if (!document) {
      const newLabel = label || createDefaultLabel()
      addWrite(buildCreate(collection, context.createId(), buildNewFields(newLabel)))
      plan.features.push({ label: newLabel, description, geometry, action: "create" })
      return
    }
    if (document.createdBy !== context.userId) {
      throw new UserFacingError(describeOtherOwner(document.createdBy, context))
    }
    const changes = {
      ...pickBy(attributeFields, (value, name) => value !== Reflect.get(document, name)),
      ...(!isSameGeometry(getGeometry(document), geometry) && geometryFields),
    }
    const isChanged = Object.keys(changes).length > 0
    if (isChanged) addWrite(buildUpdate(collection, document.id, changes))
    plan.features.push({
      label: getLabel(document),
      description,
      geometry,
      action: isChanged ? "update" : "unchanged",
    })
  }

  await mapInSteps(groups, scaleProgress(context.onProgress, 0.1, 1), (group) => {
    try {
      planGroup(group)
    } catch (error) {
      if (!(error instanceof UserFacingError)) throw error
      plan.skippedFeatures.push({
        label: group.label || group.features[0].id,
        reason: error.message,
      })
    }
  })
  return plan
}

function createDocumentFinder<Collection extends MatchedCollection>({
  documents,
  getLabel,
  getGeometry,
}: DocumentImport<Collection>): (
  label: string,
  geometry: Geometry,
) => DocumentTypes[Collection] | undefined {
  const documentsByKey = new Map(
    documents.map((document) => [getMatchKey(getLabel(document)), document]),
  )
  const getDocumentsByBox = once(() =>
    groupBy(documents, (document) => getBoundingBox(getGeometry(document)).join()),
  )
  return (label, geometry) => {
    if (label !== "") return documentsByKey.get(getMatchKey(label))
    const candidates = getDocumentsByBox()[getBoundingBox(geometry).join()]
    return candidates?.find((document) => isSameGeometry(getGeometry(document), geometry))
  }
}

function isSameGeometry(first: Geometry, second: Geometry): boolean {
  return isEqual(orientRings(first), orientRings(second))
}

function createLabelGenerator(prefix: string, listUsedLabels: () => string[]): () => string {
  const getUsedKeys = once(() => new Set(listUsedLabels().map(getMatchKey)))
  let number = 0
  return () => {
    do number++
    while (getUsedKeys().has(getMatchKey(`${prefix} ${number}`)))
    return `${prefix} ${number}`
  }
}
