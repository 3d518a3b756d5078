// Fails if a production bundle holds anything from dev/, or a phone bundle is not Hermes bytecode.
import { readdir, readFile } from "node:fs/promises"
import path from "node:path"
import { FAKE_RECEIPT_PREFIX } from "../fakes/fake-receipt"
import { DEV_PROJECT_ID } from "../settings"
import { TEST_PASSWORD } from "../test-logins"
import { exitWithMessage } from "./prerequisites"

const DEV_ONLY_STRINGS = [
  TEST_PASSWORD,
  FAKE_RECEIPT_PREFIX,
  DEV_PROJECT_ID,
  "acrewatt.test",
  "fake-media-store",
  "Developer menu",
]

async function listBundlePaths(directory: string): Promise<string[]> {
  const names = await readdir(directory, { recursive: true })
  return names.filter((name) => /\.(js|hbc)$/.test(name)).map((name) => path.join(directory, name))
}

const bundlePaths = [
  ...(await listBundlePaths("apps/mobile/dist")),
  ...(await listBundlePaths("apps/backend/dist")),
]

for (const platform of ["ios", "android"]) {
  const hasBytecode = bundlePaths.some(
    (bundlePath) => bundlePath.includes(platform) && bundlePath.endsWith(".hbc"),
  )
  if (!hasBytecode) exitWithMessage(`apps/mobile/dist has no Hermes bytecode for ${platform}`)
}

for (const bundlePath of bundlePaths) {
  const content = await readFile(bundlePath)
  const devOnlyString = DEV_ONLY_STRINGS.find((text) => content.includes(text))
  if (devOnlyString)
    exitWithMessage(`${bundlePath} contains "${devOnlyString}", which belongs to dev/`)
}

console.log(`Checked ${bundlePaths.length} production bundles: none holds a fake or a test login`)
