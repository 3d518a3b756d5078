import { withTimeout } from "es-toolkit"
import { ImageManipulator } from "expo-image-manipulator"
import { createVideoPlayer, type VideoPlayer } from "expo-video"
import { MAX_FRAME_SIZE, VIDEO_LOAD_TIMEOUT_MS } from "@/services/video-frames"

function waitUntilLoaded(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener("statusChange", ({ status, error }) => {
      if (status === "readyToPlay") resolve()
      if (status === "error") reject(new Error(`Cannot load the video: ${error?.message}`))
    })
  })
}

export async function extractVideoFrame(videoUri: string): Promise<string> {
  const player = createVideoPlayer(videoUri)
  try {
    // On iOS a player returns no frames until its source has loaded.
    await withTimeout(() => waitUntilLoaded(player), VIDEO_LOAD_TIMEOUT_MS)
    const [frame] = await player.generateThumbnailsAsync([0], {
      maxWidth: MAX_FRAME_SIZE,
      maxHeight: MAX_FRAME_SIZE,
    })
    if (!frame) throw new Error(`No frame could be read from videoUri ${videoUri}`)
    const image = await ImageManipulator.manipulate(frame).renderAsync()
    return (await image.saveAsync()).uri
  } finally {
    player.release()
  }
}
