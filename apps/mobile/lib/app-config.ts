import type { CodeChannel } from "@acrewatt/domain/accounts/sign-in-methods"
import { compact, trimEnd } from "es-toolkit"
import { Platform } from "react-native"
import type { MapStyleUrls } from "@/services/map-services"

export interface IdentityProviderConfig {
  providerId: string
  name: string
  issuer: string
  clientId: string
  responseType: "code" | "id_token"
  /** Stops the provider from reusing the previous user's session on a shared phone. */
  prompt: "select_account" | "login"
}

/** The schemes that the app config registers. */
export interface UrlSchemes {
  link: string
  /** Receives an identity provider's response. Google requires a reverse-DNS scheme. */
  redirect: string
}

export interface AppConfig {
  urlSchemes: UrlSchemes
  firebase: { apiKey: string; projectId: string; appId: string }
  /** The base URL of the HTTP functions, without a trailing slash. */
  functionsUrl: string
  mapStyleUrls: MapStyleUrls
  salesEmail: string
  termsUrl: string | null
  privacyUrl: string | null
  codeChannels: CodeChannel[]
  arePasskeysEnabled: boolean
  identityProviders: IdentityProviderConfig[]
}

export class ConfigError extends Error {
  override name = "ConfigError"
}

function requireVariable(name: string, value: string | undefined): string {
  if (!value)
    throw new ConfigError(`${name} is not set. Add it to apps/mobile/.env and build again.`)
  return value
}

function readGoogleConfig(): IdentityProviderConfig | null {
  const clientId = Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    web: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  })
  if (!clientId) return null
  return {
    providerId: "google.com",
    name: "Google",
    issuer: "https://accounts.google.com",
    clientId,
    // Google exchanges a web client's code only with the client secret, which an app cannot hold.
    responseType: Platform.select({ web: "id_token", default: "code" }),
    prompt: "select_account",
  }
}

function readOidcConfig(): IdentityProviderConfig | null {
  const issuer = process.env.EXPO_PUBLIC_OIDC_ISSUER
  if (!issuer) return null
  return {
    providerId: requireVariable(
      "EXPO_PUBLIC_OIDC_PROVIDER_ID",
      process.env.EXPO_PUBLIC_OIDC_PROVIDER_ID,
    ),
    name: requireVariable("EXPO_PUBLIC_OIDC_NAME", process.env.EXPO_PUBLIC_OIDC_NAME),
    issuer: trimEnd(issuer, "/"),
    clientId: requireVariable("EXPO_PUBLIC_OIDC_CLIENT_ID", process.env.EXPO_PUBLIC_OIDC_CLIENT_ID),
    responseType: "code",
    prompt: "login",
  }
}

/** Expo inlines a variable only where it is written out as `process.env.EXPO_PUBLIC_NAME`. */
export function readAppConfig(): AppConfig {
  const projectId = requireVariable(
    "EXPO_PUBLIC_FIREBASE_PROJECT_ID",
    process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  )
  return {
    urlSchemes: { link: "acrewatt", redirect: "com.acrewatt.app" },
    firebase: {
      apiKey: requireVariable(
        "EXPO_PUBLIC_FIREBASE_API_KEY",
        process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      ),
      projectId,
      appId: requireVariable(
        "EXPO_PUBLIC_FIREBASE_APP_ID",
        process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
      ),
    },
    functionsUrl: trimEnd(
      process.env.EXPO_PUBLIC_FUNCTIONS_URL ||
        `https://us-central1-${projectId}.cloudfunctions.net`,
      "/",
    ),
    mapStyleUrls: {
      street: process.env.EXPO_PUBLIC_MAP_STYLE_URL || undefined,
      streetDark: process.env.EXPO_PUBLIC_MAP_DARK_STYLE_URL || undefined,
      satellite: process.env.EXPO_PUBLIC_MAP_SATELLITE_STYLE_URL || undefined,
    },
    salesEmail: requireVariable("EXPO_PUBLIC_SALES_EMAIL", process.env.EXPO_PUBLIC_SALES_EMAIL),
    termsUrl: process.env.EXPO_PUBLIC_TERMS_URL || null,
    privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL || null,
    codeChannels: compact([
      process.env.EXPO_PUBLIC_EMAIL_CODES === "true" && "email",
      process.env.EXPO_PUBLIC_PHONE_CODES === "true" && "phone",
    ] as const),
    arePasskeysEnabled: process.env.EXPO_PUBLIC_PASSKEYS === "true",
    identityProviders: compact([readGoogleConfig(), readOidcConfig()]),
  }
}
