import type { Attachment } from "@acrewatt/domain/media/media-item"
import { MAX_FLIGHT_IMAGE_COUNT } from "@acrewatt/domain/operation/drone-flight"
import type { Project } from "@acrewatt/domain/projects/project"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { useEffect, useState } from "react"
import { suggestImageAssetId } from "@/components/operation/asset-placement"
import { type FlightWithImages, getImageAssetId } from "@/components/operation/use-flights"
import { useAttachFiles } from "@/hooks/use-attach-files"
import { useDocuments } from "@/hooks/use-documents"
import { type ProgressTask, useProgressTask } from "@/hooks/use-progress-task"
import { useWorkspace } from "@/hooks/use-workspace"
import { formatCount } from "@/lib/format-number"
import type { PickedFile } from "@/services/file-picker"
import { removeAttachmentFiles } from "@/sync/attachments"
import type { FlightImage } from "./flight-writes"

interface FlightImages {
  images: FlightImage[]
  removedImageIds: string[]
  hasChanges: boolean
  /** One message for each file of the last pick that was not added. */
  fileErrors: string[]
  task: ProgressTask
  addFiles: (files: PickedFile[]) => void
  assignImage: (image: FlightImage, assetId: string | null) => void
  assignUnmatchedImages: (assetId: string | null) => void
  removeImage: (image: FlightImage) => void
  /** Runs `save`. Unless it rejects, the copies of `images` stay, also if the user leaves meanwhile. */
  runSave: (save: () => Promise<void>) => Promise<void>
}

function isSameFile({ attachment }: FlightImage, file: PickedFile): boolean {
  return attachment.fileName === file.fileName && attachment.sizeBytes === file.sizeBytes
}

/** The images of a flight while it is edited. Copies that were never saved are removed on leaving. */
export function useFlightImages(
  project: Project,
  flight: FlightWithImages | undefined,
): FlightImages {
  const projectId = project.id
  const { files } = useWorkspace()
  const assets = useDocuments(projectId, "assets")
  const attachFiles = useAttachFiles(project)
  const task = useProgressTask()
  const [savedImages] = useState<FlightImage[]>(
    () =>
      flight?.images.map((image) => ({ attachment: image, assetId: getImageAssetId(image) })) ?? [],
  )
  const [images, setImages] = useState(savedImages)
  const [removedImageIds, setRemovedImageIds] = useState<string[]>([])
  const [fileErrors, setFileErrors] = useState<string[]>([])
  const [unsavedCopies] = useState(() => new Set<Attachment>())

  useEffect(
    () => () => {
      removeAttachmentFiles(files, projectId, [...unsavedCopies]).catch((error: unknown) =>
        console.warn("Cannot remove unsaved flight images", error),
      )
    },
    [files, projectId, unsavedCopies],
  )

  async function addFile(file: PickedFile): Promise<void> {
    const { attachments, errorMessages } = images.some((image) => isSameFile(image, file))
      ? { attachments: [], errorMessages: [`${file.fileName} is already in this flight.`] }
      : await attachFiles([file], "drone")
    setFileErrors((current) => [...current, ...errorMessages])
    for (const attachment of attachments) {
      unsavedCopies.add(attachment)
      setImages((current) => [
        ...current,
        { attachment, assetId: suggestImageAssetId(assets, attachment.location) },
      ])
    }
  }

  return {
    images,
    removedImageIds,
    hasChanges: images !== savedImages,
    fileErrors,
    task,
    addFiles(pickedFiles) {
      setFileErrors([])
      task.start(`Adding ${formatCount(pickedFiles.length, "image")}`, async (onProgress) => {
        if (images.length + pickedFiles.length > MAX_FLIGHT_IMAGE_COUNT) {
          throw new UserFacingError(
            `A flight holds up to ${formatCount(MAX_FLIGHT_IMAGE_COUNT, "image")}. Add the rest as another flight.`,
          )
        }
        for (const [index, file] of pickedFiles.entries()) {
          await onProgress(index / pickedFiles.length)
          await addFile(file)
        }
      })
    },
    assignImage: (image, assetId) =>
      setImages(images.map((other) => (other === image ? { ...image, assetId } : other))),
    assignUnmatchedImages: (assetId) =>
      setImages(images.map((image) => (image.assetId === null ? { ...image, assetId } : image))),
    removeImage(image) {
      setImages(images.filter((other) => other !== image))
      setRemovedImageIds([...removedImageIds, image.attachment.id])
    },
    async runSave(save) {
      const copies = images
        .map((image) => image.attachment)
        .filter((copy) => unsavedCopies.has(copy))
      for (const copy of copies) unsavedCopies.delete(copy)
      try {
        await save()
      } catch (error) {
        for (const copy of copies) unsavedCopies.add(copy)
        throw error
      }
    },
  }
}
