import path from "node:path"
import { asyncNoop } from "es-toolkit"
import { createFunctions } from "../../apps/backend/src/create-functions"

// The emulator runs the functions in dev/backend/dist.
export default createFunctions({
  regionsDirectory: path.resolve("../../../.cache/regions"),
  // The fake MediaStore keeps its files on the device.
  removeProjectMedia: asyncNoop,
})
