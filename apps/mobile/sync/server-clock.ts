import Joi from "joi"
import type { FileSystem } from "@/services/file-system"
import type { Mutation } from "@/stores/mutation-store"
import { openValueStore } from "@/stores/value-store"

/** A measured offset includes network delay, so a difference below this one is noise. */
const OFFSET_TOLERANCE_MS = 30_000
/** Precedes the first release, so it is a lower bound of the time until the first calibration. */
const MIN_SERVER_TIME_MS = Date.UTC(2025, 0, 1)

interface Calibration {
  /** Server time minus device time. */
  offsetMs: number
  serverTimeMs: number
}

const calibrationSchema = Joi.object<Calibration>({
  offsetMs: Joi.number(),
  serverTimeMs: Joi.number(),
})

type EditTimes = Pick<Mutation, "editedAt" | "deviceTimeMs" | "notBeforeMs">

export interface ServerClock {
  /** Returns the device time corrected by the last known offset. Use it in place of `Date.now`. */
  getTimeMs: () => number
  getEditTimes: () => EditTimes
  /**
   * Returns the first possible one of: the edit time by the offset known then, by the current offset
   * (the clock was set before the edit), and the current time (it was set before and after).
   */
  correctEditTime: (times: EditTimes) => number
  calibrate: (serverTimeMs: number) => Promise<void>
  /** False before the first calibration of this run, and after the device clock has been set. */
  isCalibrated: () => boolean
}

export async function openServerClock(
  files: FileSystem,
  getDeviceTimeMs: () => number,
): Promise<ServerClock> {
  const saved = await openValueStore(files, "clock", calibrationSchema, {
    offsetMs: 0,
    serverTimeMs: MIN_SERVER_TIME_MS,
  })
  let calibration = saved.getState()
  let calibratedOriginMs: number | undefined

  const getTimeMs = (): number => getDeviceTimeMs() + calibration.offsetMs
  /** Constant until the device clock is set, because `performance.now` is monotonic. */
  const getOriginMs = (): number => getDeviceTimeMs() - performance.now()
  const isWithinTolerance = (firstMs: number, secondMs: number): boolean =>
    Math.abs(firstMs - secondMs) <= OFFSET_TOLERANCE_MS

  return {
    getTimeMs,

    getEditTimes: () => ({
      editedAt: getTimeMs(),
      deviceTimeMs: getDeviceTimeMs(),
      notBeforeMs: calibration.serverTimeMs,
    }),

    correctEditTime({ editedAt, deviceTimeMs, notBeforeMs }) {
      const nowMs = getTimeMs()
      const isPossible = (timeMs: number): boolean =>
        timeMs >= notBeforeMs - OFFSET_TOLERANCE_MS && timeMs <= nowMs
      return [editedAt, deviceTimeMs + calibration.offsetMs].find(isPossible) ?? nowMs
    },

    async calibrate(serverTimeMs) {
      const measuredMs = serverTimeMs - getDeviceTimeMs()
      const offsetMs =
        [0, calibration.offsetMs].find((knownMs) => isWithinTolerance(knownMs, measuredMs)) ??
        measuredMs
      calibration = { offsetMs, serverTimeMs }
      calibratedOriginMs = getOriginMs()
      // Full storage must not stop the queue from being sent.
      await saved
        .saveChanges(calibration)
        .catch((error) => console.warn("Cannot save the clock offset", error))
    },

    isCalibrated: () =>
      calibratedOriginMs !== undefined && isWithinTolerance(calibratedOriginMs, getOriginMs()),
  }
}
