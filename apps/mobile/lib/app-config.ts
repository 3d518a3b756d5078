import type { MapStyleUrls } from "@/services/map-services"

export interface AppConfig {
  firebase: { apiKey: string; projectId: string; appId: string }
  mapStyleUrls: MapStyleUrls
}

export class ConfigError extends Error {
  override name = "ConfigError"
}

function requireVariable(name: string, value: string | undefined): string {
  if (!value)
    throw new ConfigError(`${name} is not set. Add it to apps/mobile/.env and build again.`)
  return value
}

/** Expo inlines a variable only where it is written out as `process.env.EXPO_PUBLIC_NAME`. */
export function readAppConfig(): AppConfig {
  return {
    firebase: {
      apiKey: requireVariable(
        "EXPO_PUBLIC_FIREBASE_API_KEY",
        process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      ),
      projectId: requireVariable(
        "EXPO_PUBLIC_FIREBASE_PROJECT_ID",
        process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      ),
      appId: requireVariable(
        "EXPO_PUBLIC_FIREBASE_APP_ID",
        process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
      ),
    },
    mapStyleUrls: {
      street: process.env.EXPO_PUBLIC_MAP_STYLE_URL || undefined,
      streetDark: process.env.EXPO_PUBLIC_MAP_DARK_STYLE_URL || undefined,
      satellite: process.env.EXPO_PUBLIC_MAP_SATELLITE_STYLE_URL || undefined,
    },
  }
}
