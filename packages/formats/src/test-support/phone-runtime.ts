// Import this first in a test file: libraries look for these globals while they load.
import { runInThisContext } from "node:vm"
import { build } from "esbuild"
import { afterAll, vi } from "vitest"

const ENCODING_MODULE = "@exodus/bytes/encoding-lite.js"

// Node resolves this package to a variant built on Buffer. The phone gets the one bundled here.
const { outputFiles } = await build({
  entryPoints: [ENCODING_MODULE],
  bundle: true,
  write: false,
  platform: "neutral",
  conditions: ["react-native"],
  format: "iife",
  globalName: "phoneEncoding",
})
const encodingSource = `${outputFiles[0].text}; phoneEncoding`
vi.doMock(ENCODING_MODULE, () => runInThisContext(encodingSource))

class Utf8OnlyTextDecoder extends TextDecoder {
  constructor(label = "utf-8", options?: TextDecoderOptions) {
    if (!/^utf-?8$/i.test(label)) throw new RangeError(`label must be utf-8, received ${label}`)
    super(label, options)
  }
}

for (const name of ["Worker", "DOMParser", "DecompressionStream", "Buffer", "WebAssembly"]) {
  vi.stubGlobal(name, undefined)
}
vi.stubGlobal("TextDecoder", Utf8OnlyTextDecoder)

afterAll(() => {
  vi.unstubAllGlobals()
})
