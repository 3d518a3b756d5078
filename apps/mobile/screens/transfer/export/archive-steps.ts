import type { Attachment } from "@acrewatt/domain/media/media-item"
import type { FeatureProperties } from "@acrewatt/formats/features/feature-layer"
import { type ReportProgress, scaleProgress } from "@acrewatt/formats/progress"
import type { ExportLayer } from "@acrewatt/formats/writers/export-layer"
import {
  EXPORT_FORMATS,
  type ExportFormat,
  writeLayer,
} from "@acrewatt/formats/writers/write-layer"
import type { ZipWriter } from "@acrewatt/formats/writers/zip"
import { toSafeFileName } from "@/services/file-sharing"
import type { FileSystem } from "@/services/file-system"

/** Adds one or more members to an archive. */
export type ArchiveStep = (zip: ZipWriter, onProgress?: ReportProgress) => Promise<void>

/** Runs `steps` in order. Each takes an equal share of the progress. */
export function combineSteps(steps: ArchiveStep[]): ArchiveStep {
  return async (zip, onProgress) => {
    for (const [index, runStep] of steps.entries()) {
      await onProgress?.(index / steps.length)
      await runStep(
        zip,
        scaleProgress(onProgress, index / steps.length, (index + 1) / steps.length),
      )
    }
  }
}

/** Writes `layer` once in each format, unless it is empty. `directory` is empty or ends in `/`. */
export function createLayerStep(
  directory: string,
  layer: ExportLayer,
  formats: readonly ExportFormat[] = EXPORT_FORMATS,
): ArchiveStep {
  const steps = formats.map((format): ArchiveStep => async (zip, onProgress) => {
    const bytes = await writeLayer(layer, format, scaleProgress(onProgress, 0, 0.5))
    await zip.addBytes(
      `${directory}${layer.name}.${format}`,
      bytes,
      scaleProgress(onProgress, 0.5, 1),
    )
  })
  return combineSteps(layer.features.length > 0 ? steps : [])
}

export function createTableStep(
  directory: string,
  name: string,
  rows: FeatureProperties[],
): ArchiveStep {
  const features = rows.map((properties) => ({ name, geometry: null, properties }))
  return createLayerStep(directory, { name, features }, ["csv"])
}

export function createJsonStep(path: string, value: unknown): ArchiveStep {
  return (zip, onProgress) =>
    zip.addBytes(path, new TextEncoder().encode(JSON.stringify(value)), onProgress)
}

/** Copies the file at `localPath`, if it exists. */
export function createFileStep(path: string, files: FileSystem, localPath: string): ArchiveStep {
  return async (zip, onProgress) => {
    const sizeBytes = await files.getSizeBytes(localPath)
    if (sizeBytes === null) return
    await zip.addFile(
      path,
      { sizeBytes, readRange: (offset, length) => files.readByteRange(localPath, offset, length) },
      onProgress,
    )
  }
}

/** `id` makes the path unique for files with the same `fileName`. */
export function getAttachmentPath({ id, fileName }: Pick<Attachment, "id" | "fileName">): string {
  return `Files/${id} ${toSafeFileName(fileName)}`
}
