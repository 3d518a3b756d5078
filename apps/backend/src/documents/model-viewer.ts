import { readFile } from "node:fs/promises"
import type { IncomingMessage, ServerResponse } from "node:http"
import { createRequire } from "node:module"
import path from "node:path"
import { onRequest } from "firebase-functions/v2/https"
import { VIEWER_HTML, VIEWER_SCRIPT } from "./model-viewer-page"

/** A web view that has loaded the viewer can show models without a connection for this long. */
const CACHE_MAX_AGE_SECONDS = 30 * 24 * 60 * 60

/** A model cannot make the page contact another host. The decoders compile code in workers. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'self' blob: data:",
  "script-src 'self' blob: 'unsafe-eval'",
  "style-src 'unsafe-inline'",
].join("; ")

const CONTENT_TYPES: Record<string, string> = {
  ".html": "text/html",
  ".js": "text/javascript",
  ".wasm": "application/wasm",
}

const PAGE_FILES = new Map([
  ["index.html", VIEWER_HTML],
  ["viewer.js", VIEWER_SCRIPT],
  ["empty.js", ""],
])

const PACKAGE_FILES = new Map([
  ["model-viewer.js", "@google/model-viewer/dist/model-viewer.min.js"],
  ["draco_wasm_wrapper.js", "three/examples/jsm/libs/draco/gltf/draco_wasm_wrapper.js"],
  ["draco_decoder.wasm", "three/examples/jsm/libs/draco/gltf/draco_decoder.wasm"],
  ["basis_transcoder.js", "three/examples/jsm/libs/basis/basis_transcoder.js"],
  ["basis_transcoder.wasm", "three/examples/jsm/libs/basis/basis_transcoder.wasm"],
])

async function readViewerFile(fileName: string): Promise<string | Buffer | undefined> {
  const specifier = PACKAGE_FILES.get(fileName)
  if (!specifier) return PAGE_FILES.get(fileName)
  return readFile(createRequire(path.resolve("package.json")).resolve(specifier))
}

export async function serveViewerFile(
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const fileName = path.posix.basename(request.url ?? "")
  const content = await readViewerFile(fileName)
  if (content === undefined) {
    response.writeHead(404).end()
    return
  }
  response.writeHead(200, {
    "Cache-Control": `public, max-age=${CACHE_MAX_AGE_SECONDS}`,
    "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    "Content-Type": CONTENT_TYPES[path.extname(fileName)],
  })
  response.end(content)
}

/** Serves the 3D viewer. It holds no project data: the app passes the model to it by message. */
export const modelViewer = onRequest(serveViewerFile)
