import { kebabCase, zipObject } from "es-toolkit"
import { useMemo } from "react"
import { useCSSVariable, useUniwind } from "uniwind"
import type { Tone } from "@/lib/tones"

const COLOR_NAMES = [
  "background",
  "foreground",
  "card",
  "muted",
  "mutedForeground",
  "border",
  "input",
  "success",
  "successText",
  "warning",
  "info",
  "danger",
  "mapWater",
  "mapLand",
  "mapPower",
  "mapExclusion",
] as const

const VARIABLE_NAMES = COLOR_NAMES.map((name) => `--color-${kebabCase(name)}`)

export type ThemeColors = Record<(typeof COLOR_NAMES)[number], string>

/** Returns the colours of global.css, for maps, charts and other props that take no class name. */
export function useThemeColors(): ThemeColors {
  // Joined into a string, so that `useMemo` compares the colours by value.
  const joinedValues = useCSSVariable(VARIABLE_NAMES).join(";")
  return useMemo(() => zipObject([...COLOR_NAMES], joinedValues.split(";")), [joinedValues])
}

export function useIsDarkTheme(): boolean {
  return useUniwind().theme === "dark"
}

export function getToneColor(colors: ThemeColors, tone: Tone): string {
  return tone === "neutral" ? colors.mutedForeground : colors[tone]
}
