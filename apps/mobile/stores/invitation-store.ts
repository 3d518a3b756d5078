import Joi from "joi"
import type { FileSystem } from "@/services/file-system"
import { openValueStore, type ValueStore } from "./value-store"

/** Belongs to the device, because an invitation's link can be opened before there is a user. */
interface SavedInvitation {
  /** The code of the last opened link. It outlasts sign-up, verification and a restart. */
  pendingCode: string | null
  /** The link that started the app is delivered again on each change of user. This one is skipped. */
  acceptedCode: string | null
}

export type InvitationStore = ValueStore<SavedInvitation>

const invitationSchema = Joi.object<SavedInvitation>({
  pendingCode: Joi.string().allow(null),
  acceptedCode: Joi.string().allow(null),
})

export function openInvitationStore(files: FileSystem): Promise<InvitationStore> {
  return openValueStore(files, "invitation", invitationSchema, {
    pendingCode: null,
    acceptedCode: null,
  })
}
