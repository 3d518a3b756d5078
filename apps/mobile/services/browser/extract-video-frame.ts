import { withTimeout } from "es-toolkit"
import { MAX_FRAME_SIZE, VIDEO_LOAD_TIMEOUT_MS } from "@/services/video-frames"

export async function extractVideoFrame(videoUri: string): Promise<string> {
  const video = document.createElement("video")
  const seek = new Promise((resolve, reject) => {
    video.addEventListener("seeked", resolve)
    video.addEventListener("error", () => reject(new Error(`Cannot decode videoUri ${videoUri}`)))
  })
  video.src = videoUri
  video.currentTime = 0.1
  await withTimeout(() => seek, VIDEO_LOAD_TIMEOUT_MS)

  const scale = MAX_FRAME_SIZE / Math.max(video.videoWidth, video.videoHeight)
  const canvas = document.createElement("canvas")
  canvas.width = video.videoWidth * scale
  canvas.height = video.videoHeight * scale
  canvas.getContext("2d")?.drawImage(video, 0, 0, canvas.width, canvas.height)
  return canvas.toDataURL("image/jpeg")
}
