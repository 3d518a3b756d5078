import { noop, retry } from "es-toolkit"
import { StorageLockedError } from "@/services/file-system"

const LOCK_NAME = "acrewatt-files"
/** After a reload, the browser can release the previous page's lock a moment late. */
const RETRY_OPTIONS = { retries: 10, delay: 200 }

let acquisition: Promise<void> | undefined

function acquireLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK_NAME, { ifAvailable: true }, (lock) => {
        if (!lock) throw new StorageLockedError(`Another tab holds the lock ${LOCK_NAME}`)
        resolve()
        // The lock is held until this promise settles or the page closes.
        return new Promise(noop)
      })
      .catch(reject)
  })
}

/**
 * Resolves once this tab is the only one that uses the app's files. The stores read their files only
 * at start, so a second tab would overwrite the drafts of the first and delete its unsent photos.
 */
export function ensureTabLock(): Promise<void> {
  acquisition ??= retry(acquireLock, RETRY_OPTIONS).catch((error) => {
    acquisition = undefined
    throw error
  })
  return acquisition
}
