import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { noop } from "es-toolkit"
import Joi from "joi"
import type { FileSystem } from "@/services/file-system"

const FORMAT_VERSION = 1

export class StorageError extends UserFacingError {
  constructor(cause: unknown) {
    super("This could not be saved on your phone. Free some storage and try again.", { cause })
  }
}

/** Throws unless `content` matches `schema`, in which keys are required by default. */
export function validateContent<Content>(content: unknown, schema: Joi.Schema<Content>): Content {
  return Joi.attempt(content, schema, { presence: "required", convert: false })
}

/** Throws if the file is missing, truncated, of another format version or not valid for `schema`. */
export async function readVersionedFile<Content>(
  files: FileSystem,
  path: string,
  schema: Joi.Schema<Content>,
): Promise<Content> {
  const { formatVersion, content } = JSON.parse(await files.readText(path))
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(`formatVersion of ${path} must be ${FORMAT_VERSION}, received ${formatVersion}`)
  }
  return validateContent(content, schema)
}

/** Throws `StorageError`, after removing what a failed write left at `path`. */
export async function writeVersionedFile(
  files: FileSystem,
  path: string,
  content: unknown,
): Promise<void> {
  try {
    await files.writeFile(path, JSON.stringify({ formatVersion: FORMAT_VERSION, content }))
  } catch (error) {
    await files.removePath(path).catch(noop)
    throw new StorageError(error)
  }
}
