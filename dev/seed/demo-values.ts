import { mkdir, writeFile } from "node:fs/promises"
import path from "node:path"
import { randomLcg } from "d3-random"
import { millisecondsInDay } from "date-fns/constants"

export const DEMO_FILES_DIRECTORY = ".cache/demo-files"

export interface SeededRandom {
  /** Returns a number from `min` up to `max`. */
  getNumber: (min: number, max: number) => number
  /** Returns an integer from `min` to `max`, both included. */
  getInteger: (min: number, max: number) => number
  pickItem: <Item>(items: readonly Item[]) => Item
}

export function createSeededRandom(seed: number): SeededRandom {
  const getFraction = randomLcg(seed)
  const getNumber = (min: number, max: number): number => min + getFraction() * (max - min)
  const getInteger = (min: number, max: number): number => Math.floor(getNumber(min, max + 1))
  return {
    getNumber,
    getInteger,
    pickItem: (items) => items[getInteger(0, items.length - 1)] as (typeof items)[number],
  }
}

/** Returns the instant `dayCount` days ago. `dayCount` may be fractional or negative. */
export function getTimeDaysAgo(dayCount: number): number {
  return Math.round(Date.now() - dayCount * millisecondsInDay)
}

/** Stores a file that the fake MediaStore resolves under `storageKey`. */
export async function writeDemoFile(storageKey: string, content: Uint8Array): Promise<void> {
  const filePath = path.join(DEMO_FILES_DIRECTORY, storageKey)
  await mkdir(path.dirname(filePath), { recursive: true })
  await writeFile(filePath, content)
}
