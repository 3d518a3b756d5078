import type { AppConfig } from "@/lib/app-config"
import { EMULATOR_OPTIONS } from "../emulator-clients"
import { DEV_PROJECT_ID, getDevUrl } from "../settings"

export const DEV_CONFIG: AppConfig = {
  urlSchemes: { link: "acrewatt.dev", redirect: "com.acrewatt.app.dev" },
  firebase: EMULATOR_OPTIONS,
  functionsUrl: `${getDevUrl("functions")}/${DEV_PROJECT_ID}/us-central1`,
  mapStyleUrls: {
    street: `${getDevUrl("baseMap")}/light.json`,
    streetDark: `${getDevUrl("baseMap")}/dark.json`,
    satellite: undefined,
  },
  salesEmail: "sales@acrewatt.test",
  termsUrl: "https://acrewatt.test/terms",
  privacyUrl: "https://acrewatt.test/privacy",
  codeChannels: ["email", "phone"],
  arePasskeysEnabled: true,
  identityProviders: [
    {
      providerId: "google.com",
      name: "Google",
      issuer: getDevUrl("identityProvider"),
      clientId: "dev-google-client",
      responseType: "id_token",
      prompt: "select_account",
    },
    {
      providerId: "oidc.company",
      name: "Company SSO",
      issuer: getDevUrl("identityProvider"),
      clientId: "dev-oidc-client",
      responseType: "code",
      prompt: "login",
    },
  ],
}
