import { noop } from "es-toolkit"
import { afterEach, beforeEach, expect, test, vi } from "vitest"
import type { OfflineMapStatus } from "@/services/map-services"
import { offlinePacks } from "@/test-support/native-modules/maplibre-offline"
import { nativeOfflineMaps } from "./native-offline-maps"

vi.mock(
  "@maplibre/maplibre-react-native",
  () => import("@/test-support/native-modules/maplibre-offline"),
)

const COMPLETE_STATUS = { state: "complete", percentage: 100, completedResourceSize: 500 } as const

function startDownload(
  styleUrls: string[],
  onProgress: (status: OfflineMapStatus) => void = noop,
  projectId = "cedar",
) {
  const controller = new AbortController()
  const result = nativeOfflineMaps.download(
    { projectId, styleUrls, bounds: [6, 50, 7, 51], maxZoom: 12 },
    onProgress,
    controller.signal,
  )
  return { result, controller }
}

function waitForPack(styleUrl: string) {
  return vi.waitUntil(
    () => [...offlinePacks.values()].find((pack) => pack.options.mapStyle === styleUrl),
    { interval: 1 },
  )
}

async function completeDownload(styleUrl: string, projectId?: string) {
  const { result } = startDownload([styleUrl], noop, projectId)
  const pack = await waitForPack(styleUrl)
  pack.emitStatus(COMPLETE_STATUS)
  await result
}

function listStoredStyles() {
  return [...offlinePacks.values()].map((pack) => pack.options.mapStyle)
}

beforeEach(() => {
  offlinePacks.clear()
  vi.useFakeTimers()
})

afterEach(() => void vi.useRealTimers())

test("reports the progress and size of all styles together", async () => {
  const onProgress = vi.fn()
  startDownload(["light", "dark"], onProgress)

  const lightPack = await waitForPack("light")
  lightPack.emitStatus(COMPLETE_STATUS)
  const darkPack = await waitForPack("dark")
  darkPack.emitStatus({ state: "active", percentage: 50, completedResourceSize: 200 })

  expect(onProgress).toHaveBeenLastCalledWith({ progress: 0.75, sizeBytes: 700 })
})

test("replaces the earlier map once the new one is complete", async () => {
  await completeDownload("old")

  await completeDownload("new")

  expect(listStoredStyles()).toEqual(["new"])
})

test("completes a download in which one request failed", async () => {
  const { result } = startDownload(["light"])
  const pack = await waitForPack("light")

  pack.emitError("HTTP status code 404")
  pack.emitStatus(COMPLETE_STATUS)

  await expect(result).resolves.toBeUndefined()
})

test("completes a slow download that keeps advancing", async () => {
  const { result } = startDownload(["light"])
  const pack = await waitForPack("light")

  await vi.advanceTimersByTimeAsync(50_000)
  pack.emitStatus({ state: "active", percentage: 50, completedResourceSize: 200 })
  await vi.advanceTimersByTimeAsync(50_000)
  pack.emitStatus(COMPLETE_STATUS)

  await expect(result).resolves.toBeUndefined()
})

test("keeps the earlier map when a download stalls for a minute", async () => {
  await completeDownload("old")
  const { result } = startDownload(["new"])
  const pack = await waitForPack("new")

  pack.emitError("The connection was lost")

  await Promise.all([
    expect(result).rejects.toThrow("The connection was lost"),
    vi.advanceTimersByTimeAsync(60_000),
  ])
  expect(listStoredStyles()).toEqual(["old"])
})

test("removes the partial pack of an aborted download", async () => {
  const { result, controller } = startDownload(["light"])
  await waitForPack("light")

  controller.abort()

  await expect(result).rejects.toThrow("aborted")
  expect(await nativeOfflineMaps.getStatus("cedar")).toBeNull()
})

test("does not report an interrupted pack as complete", async () => {
  startDownload(["light"])
  const pack = await waitForPack("light")

  pack.emitStatus({ state: "inactive", percentage: 100, completedResourceSize: 10 })

  expect((await nativeOfflineMaps.getStatus("cedar"))?.progress).toBeLessThan(1)
})

test("removes only the packs of the given project", async () => {
  await completeDownload("cedar-style", "cedar")
  await completeDownload("willow-style", "willow")

  await nativeOfflineMaps.remove("cedar")

  expect(listStoredStyles()).toEqual(["willow-style"])
})
