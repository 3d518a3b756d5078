import { mkdir, writeFile } from "node:fs/promises"
import path from "node:path"
import { omitBy } from "es-toolkit"
import { type BuildContext, context } from "esbuild"
import backendManifest from "../package.json" with { type: "json" }

/**
 * Prepares a directory that installs and loads on its own. The backend's registry dependencies are
 * listed in a generated package.json. The workspaces are bundled with theirs, some of which have no
 * CommonJS build. So are the devDependencies, whose unused modules would slow each cold start.
 * Call `rebuild` or `watch` on the result.
 */
export async function createFunctionsBundler(
  entryPoint: string,
  outputDirectory: string,
): Promise<BuildContext> {
  const dependencies = omitBy(backendManifest.dependencies, (_, name) =>
    name.startsWith("@acrewatt/"),
  )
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
