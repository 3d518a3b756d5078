/** Returns the URI of a temporary image of a frame near the start of a local video. */
export type VideoFrameExtractor = (videoUri: string) => Promise<string>

/** The longer side of the image, in pixels. */
export const MAX_FRAME_SIZE = 720

export const VIDEO_LOAD_TIMEOUT_MS = 10_000
