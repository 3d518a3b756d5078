export const VIEWER_HTML = `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>3D model</title>
    <style>
      html, body, model-viewer { width: 100%; height: 100%; margin: 0; overflow: hidden; }
    </style>
    <script type="module" src="viewer.js"></script>
  </head>
  <body>
    <model-viewer alt="3D model" camera-controls loading="eager" touch-action="none"
      camera-orbit="25deg 68deg 100%" min-camera-orbit="auto auto 5%" interaction-prompt="none">
      <div slot="progress-bar"></div>
    </model-viewer>
  </body>
</html>`

/** The page's side of the protocol in `@acrewatt/domain/documents/model-viewer-protocol`. */
export const VIEWER_SCRIPT = `
// The default locations are on a CDN. The meshopt decoder is part of model-viewer.js, which enables
// it only after the script at meshoptDecoderLocation has loaded.
self.ModelViewerElement = {
  dracoDecoderLocation: "./",
  ktx2TranscoderLocation: "./",
  meshoptDecoderLocation: "./empty.js",
}

const viewer = document.querySelector("model-viewer")
viewer.toggleAttribute("autoplay", !matchMedia("(prefers-reduced-motion: reduce)").matches)

const parts = []
let offset = 0

function sendMessage(message) {
  const text = JSON.stringify(message)
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text)
  else window.top.postMessage(text, "*")
}

function decodeBase64(base64) {
  const text = atob(base64)
  const bytes = new Uint8Array(text.length)
  for (let index = 0; index < text.length; index++) bytes[index] = text.charCodeAt(index)
  return bytes
}

function receiveChunk(event) {
  const { base64, isLast } = JSON.parse(event.data)
  const bytes = decodeBase64(base64)
  parts.push(new Blob([bytes]))
  offset += bytes.length
  if (isLast) viewer.src = URL.createObjectURL(new Blob(parts))
  else sendMessage({ type: "read", offset })
}

// react-native-webview dispatches on the window on iOS, and on the document on Android.
window.addEventListener("message", receiveChunk)
document.addEventListener("message", receiveChunk)
viewer.addEventListener("load", () => sendMessage({ type: "loaded" }))
viewer.addEventListener("error", () => sendMessage({ type: "modelError" }))

import("./model-viewer.js").then(
  () => sendMessage({ type: "read", offset }),
  () => sendMessage({ type: "pageError" }),
)
`
