import path from "node:path"
import { asyncNoop } from "es-toolkit"
import { createFunctions } from "./create-functions"

// The functions run with the deployed directory as their working directory.
export default createFunctions({
  regionsDirectory: path.resolve("regions"),
  // With no media vendor, original files exist only on the phones, which remove their own copies.
  removeProjectMedia: asyncNoop,
})
