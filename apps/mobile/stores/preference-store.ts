import Joi from "joi"
import type { UnitSystem } from "@/lib/units"
import type { FileSystem } from "@/services/file-system"
import { openValueStore, type ValueStore } from "./value-store"

export interface Preferences {
  unitSystem: UnitSystem
  theme: "system" | "light" | "dark"
  isVideoWifiOnly: boolean
  /** Unreadable files that the user has been told about. */
  reportedPaths: string[]
  /** The issue for which the camera or photo library is open. */
  pickerIssueId: string | null
}

const DEFAULT_PREFERENCES: Preferences = {
  unitSystem: "metric",
  theme: "system",
  isVideoWifiOnly: false,
  reportedPaths: [],
  pickerIssueId: null,
}

const preferencesSchema = Joi.object<Preferences>({
  unitSystem: Joi.valid("metric", "us"),
  theme: Joi.valid("system", "light", "dark"),
  isVideoWifiOnly: Joi.boolean(),
  reportedPaths: Joi.array().items(Joi.string()),
  pickerIssueId: Joi.string().allow(null).optional().default(null),
})

export function openPreferenceStore(files: FileSystem): Promise<ValueStore<Preferences>> {
  return openValueStore(files, "preferences", preferencesSchema, DEFAULT_PREFERENCES)
}
