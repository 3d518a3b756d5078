import { randomUUID } from "node:crypto"
import { findTemplate } from "@acrewatt/domain/forms/template-catalog"
import { range } from "es-toolkit"
import { createDraft } from "@/lib/drafts"
import type { Draft } from "@/stores/draft-store"
import { submitDraft } from "@/sync/submit-draft"
import { attachFile } from "./attach-file"

interface DraftOptions extends Partial<Draft> {
  photoCount?: number
}

/** Saves a draft of a built-in template with `photoCount` photos. `submit` works after a restart too. */
export async function saveDraft(
  client: Parameters<typeof attachFile>[0],
  projectId: string,
  templateId: string,
  { photoCount = 0, answers, ...fields }: DraftOptions = {},
) {
  const { userId, drafts } = client.workspace
  const template = findTemplate([], { templateId, templateVersion: 1 })!
  const attachments = await Promise.all(
    range(photoCount).map(() => attachFile(client, projectId, "photo")),
  )
  const draft = createDraft({ id: projectId, timeZone: "UTC" }, template, {
    id: randomUUID(),
    authorId: userId,
    createdAt: Date.now(),
    attachments,
    answers: { photos: attachments.map(({ id }) => id), ...answers },
    ...fields,
  })
  await drafts.saveItem(draft)
  return { draft, submit: () => submitDraft(client.workspace, draft, template) }
}
