/** Paper is white in both themes, so these repeat the light theme of global.css. */
export const PAPER_COLORS = {
  background: "#ffffff",
  foreground: "#171717",
  muted: "#f4f4f4",
  "muted-foreground": "#666666",
  border: "#e5e5e5",
  input: "#d4d4d4",
  success: "#22c55e",
  "success-soft": "#def6e7",
  "success-text": "#166534",
  warning: "#f59e0b",
  "warning-soft": "#fef0da",
  "warning-text": "#92400e",
  info: "#3b82f6",
  "info-soft": "#e2ecfe",
  "info-text": "#1d4ed8",
  danger: "#ef4444",
  "danger-soft": "#fde3e3",
  "danger-text": "#b91c1c",
  "map-land": "#f1efe3",
  "map-power": "#9333ea",
}

const COLOR_VARIABLES = Object.entries(PAPER_COLORS).map(([name, value]) => `--${name}: ${value};`)

const TONE_RULES = ["success", "warning", "info", "danger"].map(
  (tone) =>
    `.${tone} { --tone: var(--${tone}); --soft: var(--${tone}-soft); --text: var(--${tone}-text) }`,
)

// Widths are relative, because WebKit prints 1.25 CSS pixels to a point and Chromium 1.33. The fonts
// are the system's, because expo-print does not wait for a web font.
export const STYLESHEET = `
:root { ${COLOR_VARIABLES.join(" ")} color-scheme: only light }
.neutral { --tone: var(--input); --soft: var(--muted); --text: var(--foreground) }
${TONE_RULES.join("\n")}
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
html { font: 11.5px/1.45 "Helvetica Neue", Roboto, Arial, sans-serif; color: var(--foreground);
  background: var(--background); overflow-wrap: anywhere; -webkit-text-size-adjust: none }
body { padding: 0 1px }
@media screen { body { padding: 56px } }

h1 { font-size: 30px; line-height: 1.15; letter-spacing: -.02em; margin: 20px 0 4px }
h2 { font-size: 15px; letter-spacing: -.01em }
h3 { font-size: 13px }
.masthead { padding-bottom: 10px; border-bottom: 2px solid var(--foreground) }
.subtitle { font-size: 13px; color: var(--muted-foreground) }
.secondary { color: var(--muted-foreground); font-weight: 400 }
.caption { font-size: 10px; color: var(--muted-foreground); font-weight: 400 }
.toned { color: var(--text); font-weight: 700 }
section { margin-top: 22px }
footer { break-before: avoid; margin-top: 22px; padding-top: 8px; border-top: 1px solid var(--border) }

.unbroken, tr, footer { break-inside: avoid }
.unbroken:has(.long-text) { break-inside: auto }
.nowrap { white-space: nowrap }
.spaced { margin-top: 14px }
.stack > * + * { margin-top: 7px }
.split { display: flex; justify-content: space-between; align-items: baseline; gap: 16px }
.split > .fixed { flex: none }
.columns { display: flex; gap: 24px }
.columns.narrow { gap: 10px }
.columns > * { flex: 1; min-width: 0 }
.item { padding: 10px 0 5px; border-top: 1px solid var(--border) }
section > .property-row { margin-top: 0 }
.property { display: flex; gap: 16px; padding: 5px 0; border-top: 1px solid var(--border) }
.property > :first-child { flex: 0 0 32% }
.property > :last-child { flex: 1; min-width: 0 }

table { width: 100%; border-collapse: collapse; table-layout: fixed }
th, td { padding: 4px 8px 4px 0; text-align: left; vertical-align: baseline }
th { padding-top: 0; vertical-align: bottom }
td { border-top: 1px solid var(--border) }
.numeric { text-align: right; padding-left: 8px; padding-right: 0; font-variant-numeric: tabular-nums }

.chip { display: inline-block; padding: 1px 8px; border-radius: 9px; font-size: 10px;
  font-weight: 700; background: var(--soft); color: var(--text) }
.chip + .chip { margin-left: 4px }
.notice { padding: 8px 12px; border-radius: 8px; background: var(--soft); color: var(--text) }
.figure { padding: 10px 12px; border: 1px solid var(--border); border-radius: 10px }
.figure b { display: block; font-size: 22px; line-height: 1.3; letter-spacing: -.02em }
.figure small { font-size: 11.5px; letter-spacing: 0 }
.bar { display: flex; height: 7px; border-radius: 4px; overflow: hidden; background: var(--muted) }
.bar > *, .swatch { background: var(--tone) }
.swatch { display: inline-block; width: 8px; height: 8px; margin-right: 6px; border-radius: 2px }
.phases { gap: 4px }
.phase { padding-top: 6px; border-top: 5px solid var(--border); color: var(--muted-foreground) }
.phase.reached { border-color: var(--foreground); color: var(--foreground) }
.phase.current { border-color: var(--success); font-weight: 700 }

svg { display: block; width: 100% }
svg text { font-size: 10px; fill: var(--foreground) }
.plan { border-radius: 10px; background: var(--map-land); fill: none; fill-rule: evenodd;
  stroke-linejoin: round }
.legend > span { display: inline-block; margin: 5px 11px 0 0 }
.legend svg { display: inline-block; width: 14px; margin-right: 5px; vertical-align: -1px; fill: none }
.boundary { stroke: var(--foreground); stroke-width: 1.6 }
.site { stroke: var(--foreground); stroke-dasharray: 4 2.5 }
.area { fill: var(--tone); fill-opacity: .5; stroke: var(--background); stroke-width: .6 }
.area.neutral { fill: var(--muted-foreground); fill-opacity: .3 }
.protected-land { fill: var(--success-text); fill-opacity: .3; stroke: var(--success-text);
  stroke-width: .8; stroke-dasharray: 2 2 }
.road { stroke: var(--muted-foreground); stroke-opacity: .35 }
.power-line { stroke: var(--map-power); stroke-width: 1.2 }
.point { fill: var(--tone, var(--foreground)); stroke: var(--foreground); stroke-width: .8 }
.marker circle { fill: var(--text); stroke: var(--background) }
.marker text { fill: var(--background); font-weight: 700; text-anchor: middle }
.grid-line { stroke: var(--border) }
.series-line { fill: none; stroke: var(--info); stroke-width: 1.8; stroke-linejoin: round }
.series-area { fill: var(--info); fill-opacity: .14 }

.photo { display: flex; align-items: center; justify-content: center; width: 100%; aspect-ratio: 4/3;
  margin-bottom: 3px; border-radius: 8px; object-fit: contain; background: var(--muted); text-align: center }
.signature { width: 240px; height: 90px; border-bottom: 1px solid var(--foreground); fill: none;
  stroke: var(--foreground); stroke-width: 5; stroke-linecap: round; stroke-linejoin: round }
`
