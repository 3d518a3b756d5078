import type { FileSystem } from "@/services/file-system"
import { openCheckpointStore, type PullCheckpoint } from "./checkpoint-store"
import { openCursorStore, type PullCursor } from "./cursor-store"
import { type Discard, openDiscardStore } from "./discard-store"
import { createDocumentCache, type DocumentCache } from "./document-cache"
import { createDownloadCache, type DownloadCache } from "./download-cache"
import { type Draft, listAttachmentIds, openDraftStore } from "./draft-store"
import type { ItemStore } from "./item-store"
import { createLocalView, type LocalView } from "./local-view"
import { type Mutation, openMutationStore } from "./mutation-store"
import { type Notice, openNoticeStore } from "./notice-store"
import { openPreferenceStore, type Preferences } from "./preference-store"
import { openUploadStore, type Upload } from "./upload-store"
import type { ValueStore } from "./value-store"

/** The local data of one user in one organisation. */
export interface UserStores {
  /** The user's own directory. See local-paths.ts. */
  files: FileSystem
  drafts: ItemStore<Draft>
  /** The attachments that `drafts` held when it was opened. */
  initialDraftMediaIds: ReadonlySet<string>
  discards: ItemStore<Discard>
  mutations: ItemStore<Mutation>
  uploads: ItemStore<Upload>
  notices: ItemStore<Notice>
  cursors: ItemStore<PullCursor>
  checkpoints: ItemStore<PullCheckpoint>
  preferences: ValueStore<Preferences>
  cache: DocumentCache
  downloads: DownloadCache
  view: LocalView
}

export async function openUserStores(
  files: FileSystem,
  createId: () => string,
): Promise<UserStores> {
  const [drafts, discards, mutations, uploads, notices, cursors, checkpoints, preferences] =
    await Promise.all([
      openDraftStore(files),
      openDiscardStore(files),
      openMutationStore(files),
      openUploadStore(files),
      openNoticeStore(files),
      openCursorStore(files),
      openCheckpointStore(files),
      openPreferenceStore(files),
    ])
  const cache = createDocumentCache(files, [cursors, checkpoints], createId)
  const view = createLocalView(cache, mutations)
  const downloads = createDownloadCache(files)
  return {
    files,
    drafts,
    initialDraftMediaIds: new Set(drafts.listItems().flatMap(listAttachmentIds)),
    discards,
    mutations,
    uploads,
    notices,
    cursors,
    checkpoints,
    preferences,
    cache,
    downloads,
    view,
  }
}
