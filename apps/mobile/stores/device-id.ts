import Joi from "joi"
import type { FileSystem } from "@/services/file-system"
import { readVersionedFile, writeVersionedFile } from "./versioned-file"

const PATH = "device-id.json"

/** Returns the random id of this user's queue on this phone, which is created on first use. */
export async function readDeviceId(files: FileSystem, createId: () => string): Promise<string> {
  try {
    return await readVersionedFile(files, PATH, Joi.string())
  } catch {
    const deviceId = createId()
    await writeVersionedFile(files, PATH, deviceId).catch((error) =>
      console.warn("Cannot save the device id", error),
    )
    return deviceId
  }
}
