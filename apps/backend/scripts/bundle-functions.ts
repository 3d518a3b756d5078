import { mkdir, readFile, writeFile } from "node:fs/promises"
import path from "node:path"
import { omitBy } from "es-toolkit"
import { type BuildContext, context } from "esbuild"

const PROJECT_ROOT = path.resolve(import.meta.dirname, "../../..")
const BUNDLED_WORKSPACES = ["apps/backend", "packages/domain", "packages/geo"]

async function readRegistryDependencies(): Promise<Record<string, string>> {
  const dependencies: Record<string, string> = {}
  for (const workspace of BUNDLED_WORKSPACES) {
    const manifest = await readFile(path.join(PROJECT_ROOT, workspace, "package.json"), "utf8")
    Object.assign(dependencies, JSON.parse(manifest).dependencies)
  }
  return omitBy(dependencies, (_, name) => name.startsWith("@acrewatt/")) as Record<string, string>
}

/**
 * Prepares a directory that installs and loads on its own: the workspaces are bundled, and registry
 * packages are listed in a generated package.json. Call `rebuild` or `watch` on the result.
 */
export async function createFunctionsBundler(
  entryPoint: string,
  outputDirectory: string,
): Promise<BuildContext> {
  const dependencies = await readRegistryDependencies()
  const manifest = { name: "acrewatt-functions", private: true, main: "index.js", dependencies }
  await mkdir(outputDirectory, { recursive: true })
  await writeFile(path.join(outputDirectory, "package.json"), JSON.stringify(manifest, null, 2))

  return context({
    entryPoints: [entryPoint],
    outfile: path.join(outputDirectory, "index.js"),
    bundle: true,
    platform: "node",
    target: "node20",
    external: Object.keys(dependencies),
    // Firebase deploys each export under its name, and the entry point exports them as one object.
    footer: { js: "module.exports = module.exports.default" },
  })
}
