import { readFile } from "node:fs/promises"
import { buildCreate, type DocumentWrite } from "@acrewatt/domain/sync/document-write"
import type { DemoProject } from "../demo-projects"
import { getTimeDaysAgo } from "../demo-values"
import { storeDemoFile } from "../documents/demo-file"
import type { SeededOrganization } from "../seed-organization"

/** Renderings of a fictional wind farm and solar plant, made for this project. */
export const SAMPLE_MEDIA_DIRECTORY = "dev/seed/lifecycle/files"

const SAMPLES = [
  {
    id: "flyover",
    kind: "video",
    extension: "mp4",
    mimeType: "video/mp4",
    caption: "Site flyover",
  },
  {
    id: "layout",
    kind: "model3d",
    extension: "glb",
    mimeType: "model/gltf-binary",
    caption: "Layout concept",
  },
] as const

export async function createProjectMedia(
  { orgId, members }: SeededOrganization,
  project: DemoProject,
): Promise<DocumentWrite[]> {
  const projectId = project.id
  const writes: DocumentWrite[] = []
  for (const { id, extension, caption, ...fileType } of SAMPLES) {
    const baseName = `${project.technology === "solar" ? "solar" : "wind"}-${id}`
    const fileName = `${baseName}.${extension}`
    const origin = { createdBy: members.surveyor.id, createdAt: getTimeDaysAgo(4) }
    const media = await storeDemoFile(
      { orgId, projectId },
      { ...fileType, ...origin, id, fileName, ownerType: "project", ownerId: projectId },
      await readFile(`${SAMPLE_MEDIA_DIRECTORY}/${fileName}`),
    )
    const jpegBase64 = await readFile(`${SAMPLE_MEDIA_DIRECTORY}/${baseName}.jpg`, "base64")
    writes.push(
      buildCreate("media", id, { ...media, caption, hasPreview: true }),
      buildCreate("mediaPreviews", id, { ...origin, projectId, jpegBase64 }),
    )
  }
  return writes
}
