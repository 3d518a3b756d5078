import { range } from "es-toolkit"
import type { SeededRandom } from "../demo-values"

export const PHOTO_WIDTH = 1200
export const PHOTO_HEIGHT = 900

const SKY_GRADIENTS = [
  ["#3f83cf", "#d5e8f5"],
  ["#5b97d6", "#eef0e6"],
  ["#7d97b3", "#dfe5e8"],
  ["#4a78b5", "#f8dcb0"],
] as const

export const FIELD_COLORS = ["#7fa24c", "#6a9343", "#9bb05a", "#c7b362", "#b39b58", "#8aa956"]

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return range(count).map(drawShape).join("")
}

/** Draws `shape`, whose origin is its foot, at a position and scale. */
export function transformShape(x: number, y: number, scale: number, shape: string): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${shape}</g>`
}

export function drawSky({ pickItem, getNumber }: SeededRandom, horizonY: number): string {
  const [zenith, horizon] = pickItem(SKY_GRADIENTS)
  const clouds = repeatShape(7, () => {
    const y = getNumber(40, horizonY - 70)
    const puffs = repeatShape(
      7,
      () =>
        `<ellipse cx="${getNumber(-110, 110)}" cy="${getNumber(-16, 10)}" rx="${getNumber(60, 120)}" ry="${getNumber(18, 38)}" fill="url(#cloud)"/>`,
    )
    return transformShape(getNumber(0, PHOTO_WIDTH), y, 1.4 - y / horizonY, puffs)
  })
  return `
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${zenith}"/><stop offset="1" stop-color="${horizon}"/></linearGradient>
    <radialGradient id="cloud"><stop offset=".3" stop-color="#fff" stop-opacity=".6"/><stop offset="1" stop-color="#fff" stop-opacity="0"/></radialGradient>
    <rect width="${PHOTO_WIDTH}" height="${horizonY + 60}" fill="url(#sky)"/>${clouds}`
}

export function drawRidge(
  { getNumber }: SeededRandom,
  y: number,
  relief: number,
  fill: string,
): string {
  const getY = (): number => y + getNumber(-relief, relief)
  return `<path d="M0 ${getY()}C200 ${getY()} 400 ${getY()} 600 ${y}S1000 ${getY()} 1200 ${getY()}V900H0Z" fill="${fill}"/>`
}

export function drawTree({ getNumber, pickItem }: SeededRandom): string {
  const crown = repeatShape(
    14,
    () =>
      `<circle cx="${getNumber(-26, 26)}" cy="${getNumber(-78, -32)}" r="${getNumber(13, 22)}" fill="${pickItem(["#3c5f37", "#486e3c", "#587f45"])}"/>`,
  )
  return `<rect x="-3" y="-34" width="6" height="34" fill="#4d3d2c"/>${crown}`
}

/** Draws short strokes that grow towards the camera: grass if `isUpright`, otherwise ruts and stones. */
export function drawGroundTexture(
  { getNumber, pickItem }: SeededRandom,
  topY: number,
  colors: string[],
  isUpright: boolean,
): string {
  return repeatShape(700, () => {
    const depth = getNumber(0, 1)
    const size = 3 + depth * depth * getNumber(10, 36)
    const stroke = isUpright ? `l${getNumber(-0.3, 0.3) * size} ${-size}` : `h${size}`
    return `<path d="M${getNumber(0, PHOTO_WIDTH)} ${topY + depth * (910 - topY)}${stroke}" stroke="${pickItem(colors)}" stroke-width="${1 + depth * 2.5}" stroke-linecap="round" stroke-opacity=".5"/>`
  })
}

/** Draws the sky, distant hills, a tree line and fields down to the bottom edge. */
export function drawCountryside(random: SeededRandom, horizonY: number): string {
  const { getNumber, pickItem } = random
  const treeLineX = getNumber(0, 800)
  return [
    drawSky(random, horizonY),
    drawRidge(random, horizonY - 12, 30, "#9db5bd"),
    drawRidge(random, horizonY + 8, 20, "#86a583"),
    drawRidge(random, horizonY + 36, 12, pickItem(FIELD_COLORS)),
    repeatShape(16, () =>
      transformShape(
        treeLineX + getNumber(0, 420),
        horizonY + getNumber(42, 50),
        getNumber(0.25, 0.5),
        drawTree(random),
      ),
    ),
    drawRidge(random, horizonY + 95, 30, pickItem(FIELD_COLORS)),
    drawRidge(random, horizonY + 200, 50, pickItem(FIELD_COLORS)),
    drawGroundTexture(random, horizonY + 110, ["#55772f", "#d3c47c", "#6f8f3d"], true),
  ].join("")
}
