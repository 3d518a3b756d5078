// The viewer page requests the model one chunk at a time, so the app never holds the whole file.

/** From the page to the app, as JSON. */
export type ViewerMessage =
  | { type: "read"; offset: number }
  | { type: "loaded" | "modelError" | "pageError" }

/** The app's answer to `read`, as JSON. */
export interface ModelChunk {
  base64: string
  isLast: boolean
}

/** Relative to the base URL of the HTTP functions. */
export const MODEL_VIEWER_PATH = "/modelViewer/index.html"
