import path from "node:path"
import { createFunctions } from "./create-functions"

// The functions run with the deployed directory as their working directory.
export default createFunctions({
  regionsDirectory: path.resolve("regions"),
})
