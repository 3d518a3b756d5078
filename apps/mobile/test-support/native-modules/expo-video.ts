const player = {
  status: "readyToPlay",
  play() {},
  pause() {},
  release() {},
  generateThumbnailsAsync: async () => [{}],
  addListener(_eventName: string, listener: (event: object) => void) {
    listener({ status: "readyToPlay" })
    return { remove() {} }
  },
}

export const VideoView = "VideoView"
export const useVideoPlayer = () => player
export const createVideoPlayer = () => player
