// Bundles the script of this directory that the first argument names, and runs it with the other
// arguments. That starts three times as fast as tsx, which loads its hundreds of modules one by one.
import { mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import path from "node:path"
import { pathToFileURL } from "node:url"
import { build } from "esbuild"

const [scriptName] = process.argv.splice(2, 1)
const outputDirectory = await mkdtemp(path.join(tmpdir(), "acrewatt-"))
const outfile = path.join(outputDirectory, "command.mjs")

try {
  await build({
    entryPoints: [path.join(import.meta.dirname, `${scriptName}.ts`)],
    outfile,
    bundle: true,
    platform: "node",
    format: "esm",
    // The CommonJS dependencies load Node's own modules with `require`.
    banner: { js: "globalThis.require = process.getBuiltinModule;" },
  })
  await import(pathToFileURL(outfile).href)
} finally {
  await rm(outputDirectory, { recursive: true })
}
