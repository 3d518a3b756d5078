import path from "node:path"
import { asyncNoop } from "es-toolkit"
import { createFunctions } from "../../apps/backend/src/create-functions"
import { DEV_ACCOUNT_DEPENDENCIES } from "./account-dependencies"

// The emulator runs the functions in dev/backend/dist.
export default createFunctions({
  ...DEV_ACCOUNT_DEPENDENCIES,
  regionsDirectory: path.resolve("../../../.cache/regions"),
  // The fake MediaStore keeps its files on the device.
  removeProjectMedia: asyncNoop,
  removeMediaFile: asyncNoop,
})
