/**
 * Returns an upright JPEG of at most `MAX_PREVIEW_BYTES` of the image at `uri`. Rejects if the
 * platform cannot decode the image.
 */
export type PreviewEncoder = (uri: string) => Promise<Uint8Array>
