import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { noop } from "es-toolkit"
import type { SyncContext } from "./sync-context"

/**
 * Resolves when the function returns or the project's tombstone arrives, whichever is first. The
 * server can take minutes to remove the content of a large project, and needs no client for that.
 */
export function deleteProject(
  { services, view }: SyncContext,
  projectId: string,
  typedName: string,
): Promise<void> {
  let unsubscribe = noop
  return new Promise<void>((resolve, reject) => {
    unsubscribe = view.subscribe(() => {
      if (view.getDocument(ORG_SCOPE, "projects", projectId)?.deletedAt) resolve()
    })
    services.functions.call("deleteProject", { projectId, typedName }).then(resolve, reject)
  }).finally(() => unsubscribe())
}
