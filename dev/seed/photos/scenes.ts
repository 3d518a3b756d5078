import type { SeededRandom } from "../demo-values"
import { BARN, drawTurbine, EXCAVATOR, INVERTER_SKID, SURVEY_TRIPOD, WORKER } from "./equipment"
import {
  drawCountryside,
  drawGroundTexture,
  drawRidge,
  drawSky,
  drawTree,
  FIELD_COLORS,
  PHOTO_HEIGHT,
  transformShape,
  repeatShape,
} from "./scenery"

const SOIL_COLORS = ["#7d5f40", "#cdb28a", "#94734e"]

function drawGradedSite(random: SeededRandom): string {
  return (
    drawCountryside(random, 380) +
    drawRidge(random, 470, 12, "#b39269") +
    drawGroundTexture(random, 490, SOIL_COLORS, false)
  )
}

function drawLandscape(random: SeededRandom): string {
  const roadX = random.getNumber(420, 780)
  const road = `<path d="M${roadX - 3} 450Q${roadX - 40} 620 300 900H760Q${roadX + 70} 620 ${roadX + 5} 450Z" fill="#cdbd9c"/>`
  const posts = repeatShape(9, (index) => {
    const depth = 0.72 ** index
    return transformShape(
      roadX + 30 + (950 - roadX) * depth,
      455 + 420 * depth,
      depth,
      `<rect x="-9" y="-170" width="18" height="170" rx="4" fill="#6b573f"/>`,
    )
  })
  return (
    drawCountryside(random, 410) +
    road +
    posts +
    transformShape(random.getNumber(90, 260), 600, 2.4, drawTree(random))
  )
}

function drawSurvey(random: SeededRandom): string {
  const stake = `<rect x="-4" y="-110" width="8" height="110" fill="#dcc79c"/><path d="M4-106q30 0 46 20q-24-6-46-6Z" fill="#f0428a"/>`
  const stakes = repeatShape(4, (index) =>
    transformShape(180 + index * 110, 840 - index * 80, 1.3 - index * 0.27, stake),
  )
  return (
    drawCountryside(random, random.getNumber(340, 440)) +
    stakes +
    transformShape(random.getNumber(660, 860), 850, 1.9, SURVEY_TRIPOD)
  )
}

function drawFarmstead(random: SeededRandom): string {
  const trees = repeatShape(5, (index) =>
    transformShape(
      120 + index * 240 + random.getNumber(-50, 50),
      600,
      random.getNumber(1.6, 2.6),
      drawTree(random),
    ),
  )
  const fence = repeatShape(
    9,
    (index) => `<rect x="${index * 150 - 10}" y="730" width="16" height="130" fill="#efeae0"/>`,
  )
  const rails = `<path d="M0 760H1200M0 812H1200" stroke="#e2dccf" stroke-width="14"/>`
  return (
    drawCountryside(random, 450) +
    trees +
    transformShape(random.getNumber(520, 740), 650, 1.8, BARN) +
    rails +
    fence
  )
}

function drawWetland(random: SeededRandom): string {
  const { getNumber } = random
  const pond = `<path d="M90 640Q260 540 640 560T1150 660Q1080 790 600 790T90 640Z" fill="#7fb0d2" stroke="#5d7443" stroke-width="12"/>`
  const ripples = repeatShape(
    30,
    () =>
      `<path d="M${getNumber(260, 900)} ${getNumber(595, 750)}h${getNumber(30, 110)}" stroke="#e3f0f8" stroke-width="2.5" opacity=".6"/>`,
  )
  const reed = `<path d="M0 0Q2-80 10-150M0 0Q-8-60-28-104" fill="none" stroke="#56702f" stroke-width="3.5"/><path d="M7-122L11-156" stroke="#5a3c22" stroke-width="9" stroke-linecap="round"/>`
  const reeds = repeatShape(60, () =>
    transformShape(getNumber(0, 1200), getNumber(860, 940), getNumber(0.7, 1.5), reed),
  )
  const birds = repeatShape(9, () =>
    transformShape(
      getNumber(300, 950),
      getNumber(110, 270),
      getNumber(0.7, 1.3),
      `<path d="M-18-4Q-8-10 0 0Q8-10 18-4" fill="none" stroke="#39424b" stroke-width="3"/>`,
    ),
  )
  return drawCountryside(random, 400) + pond + ripples + reeds + birds
}

function drawConstruction(random: SeededRandom): string {
  const x = random.getNumber(340, 480)
  const spoil = `<path d="M${x + 300} 770Q${x + 520} 540 ${x + 800} 770Z" fill="#86653f"/><path d="M${x + 560} 656Q${x + 670} 664 ${x + 800} 770H${x + 600}Z" fill="#705333"/>`
  return (
    drawGradedSite(random) +
    spoil +
    transformShape(x, 740, 1.35, EXCAVATOR) +
    transformShape(random.getNumber(150, 260), 850, 1.5, WORKER)
  )
}

function drawPiles(random: SeededRandom): string {
  const vanishingX = random.getNumber(420, 780)
  const pile = `<path d="M0 0l110 16" stroke="#000" stroke-width="14" stroke-opacity=".16"/><rect x="-12" y="-260" width="24" height="260" fill="#c2c9ce"/><rect x="-4" y="-260" width="10" height="260" fill="#8a949b"/>`
  const piles = repeatShape(12, (step) => {
    const depth = 1 / (1 + (11 - step) * 0.42)
    return repeatShape(12, (row) =>
      transformShape(vanishingX + (row - 5.5) * 560 * depth, 410 + 470 * depth, depth, pile),
    )
  })
  return drawGradedSite(random) + piles + transformShape(vanishingX + 20, 720, 1.3, WORKER)
}

function drawTurbines(random: SeededRandom): string {
  const positions = [
    [1040, 590, 0.38],
    [150, 600, 0.5],
    [880, 630, 0.72],
    [480, 770, 1.4],
  ] as const
  const turbines = positions.map(([x, y, scale]) =>
    transformShape(x + random.getNumber(-70, 70), y, scale, drawTurbine(random.getNumber(0, 120))),
  )
  return drawCountryside(random, 540) + turbines.join("")
}

function drawFoundation(random: SeededRandom): string {
  const bolts = repeatShape(23, (index) => {
    const angle = (Math.PI * (index + 0.5)) / 23
    return transformShape(
      600 + 352 * Math.cos(angle),
      622 + 74 * Math.sin(angle),
      1,
      `<rect x="-5" y="-40" width="10" height="40" fill="#4c5258"/><rect x="-11" y="-14" width="22" height="14" rx="2" fill="#727a81"/>`,
    )
  })
  const crack = repeatShape(6, () => `l${random.getNumber(-14, 20)} 13`)
  return `${drawGradedSite(random)}
    <linearGradient id="tower"><stop stop-color="#cfd5da"/><stop offset=".35" stop-color="#fbfcfc"/><stop offset="1" stop-color="#a9b2ba"/></linearGradient>
    <path d="M150 640V730A450 110 0 0 0 1050 730V640Z" fill="#a5a299"/><ellipse cx="600" cy="640" rx="450" ry="110" fill="#cbc8bf"/>
    <ellipse cx="600" cy="622" rx="378" ry="86" fill="#98a1a8"/><path d="M290 0L275 612A325 64 0 0 0 925 612L910 0Z" fill="url(#tower)"/>
    ${bolts}<path d="M${random.getNumber(480, 700)} 748${crack}" fill="none" stroke="#4d4a44" stroke-width="4"/>`
}

function drawBlade(random: SeededRandom): string {
  const { getNumber, pickItem } = random
  const pits = repeatShape(260, () => {
    const x = getNumber(-190, 190) + getNumber(-190, 190)
    return `<ellipse cx="${x}" cy="${112 - x * 0.045 - getNumber(0, 7) ** 2}" rx="${getNumber(2, 15)}" ry="${getNumber(1.5, 5)}" fill="${pickItem(["#8d8471", "#b0a488", "#6b6558"])}" fill-opacity=".8"/>`
  })
  return `${drawSky(random, PHOTO_HEIGHT)}
    <linearGradient id="blade" x2="0" y2="1"><stop stop-color="#d5dbe0"/><stop offset=".45" stop-color="#fff"/><stop offset=".8" stop-color="#dde2e6"/><stop offset="1" stop-color="#9aa4ad"/></linearGradient>
    <g transform="translate(600 440) rotate(${getNumber(-34, -16)})">
      <path d="M-900-230L900-70V80L-900 160Z" fill="url(#blade)"/><path d="M-900-130L900-38" stroke="#c7ced4" stroke-width="2"/>
      <path d="M470-108L580-98V94L470 99Z" fill="#d2402f"/><circle cx="330" cy="-10" r="13" fill="#8e979e"/>${pits}
    </g>`
}

function drawSolarRows(random: SeededRandom): string {
  const vanishingX = random.getNumber(150, 500)
  const rows = repeatShape(8, (step) => {
    const depth = 0.7 ** (7 - step)
    const modules = repeatShape(Math.ceil(9 / depth), (index) => {
      const x = index * 170 - vanishingX / depth - 170
      const cellLines = `M${x + 81} -50l60 -170M${x + 15} -92h162M${x + 30} -135h162M${x + 45} -177h162`
      return `<rect x="${x + 90}" y="-60" width="10" height="60" fill="#7f888e"/>
        <path d="M${x} -50h162l60 -170h-162Z" fill="url(#module)" stroke="#d7dee4" stroke-width="4"/>
        <path d="${cellLines}" stroke="#9db6d8" stroke-width="1.2" stroke-opacity=".7"/>`
    })
    const shadow = `<rect y="${430 + 400 * depth}" width="1200" height="${46 * depth}" fill="#000" opacity=".22"/>`
    return shadow + transformShape(vanishingX, 430 + 430 * depth, depth, modules)
  })
  return `${drawCountryside(random, 360)}
    <linearGradient id="module" x2=".4" y2="1"><stop stop-color="#4670ad"/><stop offset="1" stop-color="#14284d"/></linearGradient>
    <g transform="rotate(-2 600 600) translate(-30 0) scale(1.05 1)">${rows}</g>`
}

function drawElectrical(random: SeededRandom): string {
  return (
    drawGradedSite(random) +
    transformShape(random.getNumber(540, 620), 760, 1.45, INVERTER_SKID) +
    transformShape(random.getNumber(900, 1080), 860, 2, WORKER)
  )
}

function drawFieldsFromAbove({ getNumber, pickItem }: SeededRandom): string {
  const fields = repeatShape(20, (index) => {
    const furrows = repeatShape(22, (row) =>
      index % 3 ? `M0 ${row * 18}h380` : `M${row * 17} 0v400`,
    )
    return transformShape(
      (index % 5) * 380 - 350,
      Math.floor(index / 5) * 400 - 350,
      1,
      `<rect width="380" height="400" fill="${pickItem(FIELD_COLORS)}" stroke="#587238" stroke-width="6"/><path d="${furrows}" stroke="#000" stroke-width="4" opacity=".07"/>`,
    )
  })
  const hedge = repeatShape(
    60,
    () =>
      `<circle cx="${getNumber(-100, 1300)}" cy="${getNumber(36, 64)}" r="${getNumber(10, 22)}" fill="${pickItem(["#35552f", "#456a39"])}"/>`,
  )
  return `${fields}${hedge}<path d="M-300 850H1500M410 850V520Q410 450 480 450H600" fill="none" stroke="#d6cbb0" stroke-width="28"/>`
}

function drawAerialTurbine(random: SeededRandom): string {
  const shadow = drawTurbine(random.getNumber(0, 120)).replaceAll(/#[0-9a-f]{3,6}/g, "#000")
  return `<g transform="rotate(${random.getNumber(-18, 18)} 600 450)">${drawFieldsFromAbove(random)}
    <g transform="translate(620 450)">
      <circle r="76" fill="#d6cbb0"/><g transform="rotate(62)" opacity=".28">${shadow}</g><circle r="26" fill="#d9dee2"/>
      <rect x="-21" y="-50" width="42" height="122" rx="12" fill="#f4f6f7" stroke="#b9c1c8" stroke-width="2"/>
      <path d="M-350-70Q-90-44 0-54Q80-42 250-68Q90-72 0-72Z" fill="#fff" stroke="#c3cad0"/><ellipse cy="-64" rx="18" ry="24" fill="#fff" stroke="#b9c1c8"/>
    </g></g>`
}

function drawAerialSolar(random: SeededRandom): string {
  const rows = repeatShape(
    52,
    (index) =>
      `<path d="M${215 + (index % 26) * 31} ${index < 26 ? 140 : 480}v280" stroke="#1f3b6b" stroke-width="19" stroke-dasharray="26 2"/>`,
  )
  return `<g transform="rotate(${random.getNumber(-18, 18)} 600 450)">${drawFieldsFromAbove(random)}
    <rect x="175" y="110" width="855" height="680" fill="#a8a877" stroke="#d6cbb0" stroke-width="16"/>
    <path d="M175 450H1030" stroke="#d6cbb0" stroke-width="26"/>${rows}<rect x="570" y="436" width="66" height="28" fill="#f2f4f5" stroke="#9aa2a7"/></g>`
}

/** Each returns the content of an SVG of `PHOTO_WIDTH` by `PHOTO_HEIGHT`. */
export const SCENES = {
  landscape: drawLandscape,
  survey: drawSurvey,
  farmstead: drawFarmstead,
  wetland: drawWetland,
  construction: drawConstruction,
  piles: drawPiles,
  foundation: drawFoundation,
  turbines: drawTurbines,
  blade: drawBlade,
  solarRows: drawSolarRows,
  electrical: drawElectrical,
  aerialTurbine: drawAerialTurbine,
  aerialSolar: drawAerialSolar,
}

export type PhotoScene = keyof typeof SCENES
