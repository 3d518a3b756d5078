import { repeatShape } from "./scenery"

// Each shape has its origin at its foot.

export function drawTurbine(rotorDegrees: number): string {
  const blades = repeatShape(
    3,
    (index) =>
      `<path transform="rotate(${rotorDegrees + index * 120})" d="M-3 0L-4-30L-1-190H1Q9-80 12-38L3-12V0Z" fill="#fbfcfd" stroke="#c9d1d8" stroke-width=".6"/>`,
  )
  return `
    <ellipse rx="34" ry="5" fill="#c8c0ac"/>
    <path d="M-10 0L-5-320H5L10 0Z" fill="#f3f5f7"/><path d="M3 0L2-320H5L10 0Z" fill="#cdd4da"/>
    <rect x="-8" y="-332" width="38" height="17" rx="6" fill="#dfe4e8"/>
    <g transform="translate(-6 -324)">${blades}<circle r="8" fill="#fff" stroke="#c9d1d8"/></g>`
}

export const EXCAVATOR = `
  <ellipse rx="190" ry="16" fill="#000" opacity=".2"/>
  <rect x="-125" y="-52" width="240" height="52" rx="26" fill="#2b2c2e"/>
  ${repeatShape(5, (index) => `<circle cx="${index * 46 - 97}" cy="-26" r="15" fill="#55585c"/>`)}
  <rect x="-130" y="-122" width="215" height="64" rx="10" fill="#eba821"/>
  <rect x="-130" y="-76" width="215" height="18" fill="#33353a"/>
  <path d="M-15-70V-186H48L80-120V-70Z" fill="#33353a"/><path d="M-5-112V-176H42L68-120V-112Z" fill="#a9cbe0"/>
  <path d="M60-95L150-260L290-300L298-272L172-226L92-82Z" fill="#f3b52b"/>
  <path d="M272-310L302-306L362-104L342-98Z" fill="#dd9a17"/>
  <path d="M100-110L170-215M180-272L278-312" stroke="#45474b" stroke-width="8"/>
  <path d="M335-112L372-116Q402-50 330-22L296-40L330-66Z" fill="#3b3d41"/>`

export const WORKER = `
  <ellipse rx="26" ry="5" fill="#000" opacity=".22"/>
  <path d="M-8-62V-3M9-62V-3" stroke="#2f3e55" stroke-width="13" stroke-linecap="round"/>
  <path d="M-20-108L-25-64M20-108L25-64" stroke="#46566b" stroke-width="10" stroke-linecap="round"/>
  <rect x="-18" y="-116" width="36" height="58" rx="9" fill="#f7731c"/><path d="M-18-80H18" stroke="#f1f3e4" stroke-width="6"/>
  <circle cy="-128" r="11" fill="#c8936c"/><path d="M-15-130A15 16 0 0 1 15-130Z" fill="#fff"/>`

export const BARN = `
  <rect x="78" y="-150" width="46" height="150" fill="#c3c9cd"/><rect x="108" y="-150" width="16" height="150" fill="#a3abb1"/>
  <path d="M78-150A23 20 0 0 1 124-150Z" fill="#8d969d"/>
  <path d="M-190 0V-70H-70V0Z" fill="#7f2c24"/><path d="M-196-68L-166-116L-120-136H0L-70-68Z" fill="#585e66"/>
  <path d="M-70 0V-70L-46-114L0-136L46-114L70-70V0Z" fill="#a93a2e" stroke="#f2eee6" stroke-width="4"/>
  <path d="M-26 0V-56H26V0L-26-56M-26 0L26-56M-10-100H10V-80H-10Z" fill="none" stroke="#f2eee6" stroke-width="4"/>`

export const SURVEY_TRIPOD = `
  <path d="M0-190L-70 0M0-190L66 6M0-190L12-30" stroke="#e9a71d" stroke-width="9" stroke-linecap="round"/>
  <path d="M-52-48L-70 0M49-44L66 6" stroke="#33353a" stroke-width="10" stroke-linecap="round"/>
  <rect x="-24" y="-204" width="48" height="16" rx="4" fill="#33353a"/>
  <rect x="-21" y="-262" width="42" height="58" rx="8" fill="#f2c230"/><circle cy="-238" r="12" fill="#23262b"/><circle cy="-238" r="6" fill="#6fa3c9"/>`

export const INVERTER_SKID = `
  <path d="M-330 20L-300-14H300L340 20Z" fill="#c9c6bd"/>
  ${repeatShape(
    3,
    (index) => `
    <g transform="translate(${index * 128 - 280} -250)">
      <rect width="124" height="240" rx="4" fill="#e6e9ea" stroke="#aab1b5" stroke-width="3"/>
      ${repeatShape(7, (row) => `<rect x="18" y="${148 + row * 11}" width="88" height="5" fill="#8b9398"/>`)}
      <path d="M62 44L84 82H40Z" fill="#f6c915" stroke="#222" stroke-width="3"/><path d="M65 56L58 68H66L60 79" fill="none" stroke="#222" stroke-width="2.5"/>
      <rect x="104" y="100" width="7" height="30" rx="3" fill="#45494d"/>
    </g>`,
  )}
  <rect x="-288" y="-262" width="396" height="14" rx="3" fill="#b7bec2"/>
  <rect x="124" y="-196" width="160" height="186" rx="4" fill="#5d7668"/>
  ${repeatShape(9, (index) => `<rect x="${136 + index * 16}" y="-170" width="7" height="140" fill="#465a4f"/>`)}
  ${repeatShape(3, (index) => `<path d="M${158 + index * 46}-196v-52" stroke="#7b4a35" stroke-width="17" stroke-dasharray="7 3"/>`)}`
