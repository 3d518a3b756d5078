import { existsSync } from "node:fs"
import { cp, rm } from "node:fs/promises"
import { createFunctionsBundler } from "./bundle-functions"

await rm("dist", { recursive: true, force: true })
const bundler = await createFunctionsBundler("src/index.ts", "dist")
await bundler.rebuild()
await bundler.dispose()

for (const deployedPath of ["regions", ".env"].filter(existsSync)) {
  await cp(deployedPath, `dist/${deployedPath}`, { recursive: true })
}
