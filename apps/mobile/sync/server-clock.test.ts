import { describe, expect, test } from "vitest"
import { createMemoryFileSystem } from "../../../dev/fakes/memory-file-system"
import { openServerClock } from "./server-clock"

const SERVER_TIME_MS = Date.UTC(2027, 0, 8)
const HOUR_MS = 3_600_000

async function openClockAt(timeMs: number) {
  const files = createMemoryFileSystem()
  const device = { timeMs }
  const reopenClock = () => openServerClock(files, () => device.timeMs)
  return { device, clock: await reopenClock(), reopenClock }
}

describe.each([
  { year: 1970, deviceTimeMs: 0 },
  { year: 2028, deviceTimeMs: Date.UTC(2028, 0, 8) },
])("a device clock that says $year", ({ deviceTimeMs }) => {
  test("is still corrected after a restart offline", async () => {
    const { clock, reopenClock } = await openClockAt(deviceTimeMs)

    await clock.calibrate(SERVER_TIME_MS)

    expect((await reopenClock()).getTimeMs()).toBe(SERVER_TIME_MS)
  })

  test("dates an edit from before the calibration by its true time", async () => {
    const { clock, device } = await openClockAt(deviceTimeMs)
    const editTimes = clock.getEditTimes()

    device.timeMs += HOUR_MS
    await clock.calibrate(SERVER_TIME_MS)

    expect(clock.correctEditTime(editTimes)).toBe(SERVER_TIME_MS - HOUR_MS)
  })

  test("dates an edit by its arrival if the clock was set right in between", async () => {
    const { clock, device } = await openClockAt(SERVER_TIME_MS - HOUR_MS)
    await clock.calibrate(device.timeMs)
    device.timeMs = deviceTimeMs
    const editTimes = clock.getEditTimes()

    device.timeMs = SERVER_TIME_MS
    await clock.calibrate(SERVER_TIME_MS)

    expect(clock.correctEditTime(editTimes)).toBe(SERVER_TIME_MS)
  })
})

test("keeps the time of an edit when the clock is put back an hour after it", async () => {
  const { clock, device } = await openClockAt(SERVER_TIME_MS)
  await clock.calibrate(SERVER_TIME_MS)
  const editTimes = clock.getEditTimes()

  device.timeMs = SERVER_TIME_MS + 4 * HOUR_MS
  await clock.calibrate(SERVER_TIME_MS + 5 * HOUR_MS)

  expect(clock.correctEditTime(editTimes)).toBe(SERVER_TIME_MS)
})

test("does not mistake network delay for a wrong clock", async () => {
  const { clock } = await openClockAt(SERVER_TIME_MS)

  await clock.calibrate(SERVER_TIME_MS - 5000)

  expect(clock.getTimeMs()).toBe(SERVER_TIME_MS)
})

test("needs a new calibration after the device clock has been set", async () => {
  const { clock, device } = await openClockAt(SERVER_TIME_MS)
  await clock.calibrate(SERVER_TIME_MS)

  device.timeMs += HOUR_MS

  expect(clock.isCalibrated()).toBe(false)
})
