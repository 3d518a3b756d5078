import type { ScopeId } from "@acrewatt/domain/sync/collections"
import Joi from "joi"
import type { FileSystem } from "@/services/file-system"
import { getDownloadDirectory } from "./local-paths"
import { readVersionedFile, writeVersionedFile } from "./versioned-file"

/** Replaceable copies of server data that is read on demand. `key` must be a valid file name. */
export interface DownloadCache {
  /** Returns undefined if there is no readable copy. */
  readValue: <Value>(scopeId: ScopeId, key: string) => Promise<Value | undefined>
  writeValue: (scopeId: ScopeId, key: string, value: unknown) => Promise<void>
}

function getPath(scopeId: ScopeId, key: string): string {
  return `${getDownloadDirectory(scopeId)}/${key}.json`
}

export function createDownloadCache(files: FileSystem): DownloadCache {
  return {
    readValue: (scopeId, key) =>
      readVersionedFile(files, getPath(scopeId, key), Joi.any()).catch(() => undefined),
    writeValue: (scopeId, key, value) => writeVersionedFile(files, getPath(scopeId, key), value),
  }
}
