import { maybeCompleteAuthSession } from "expo-web-browser"
import type { AppConfig } from "@/lib/app-config"
import type { AccountServices } from "@/services/account-services"
import { createIdentityProvider } from "./expo-identity-provider"
import { createPlatformPasskeys } from "./platform-passkeys"

/** Its libraries have browser implementations, so both entry points use it. */
export function createAccountServices(config: AppConfig): AccountServices {
  // In a browser, a provider redirects its pop-up to the app, which passes the result to the opener.
  maybeCompleteAuthSession()
  return {
    billing: null,
    salesEmail: config.salesEmail,
    termsUrl: config.termsUrl,
    privacyUrl: config.privacyUrl,
    linkScheme: config.urlSchemes.link,
    codeChannels: config.codeChannels,
    identityProviders: config.identityProviders.map((provider) =>
      createIdentityProvider(provider, config.urlSchemes.redirect),
    ),
    passkeys: config.arePasskeysEnabled ? createPlatformPasskeys() : null,
  }
}
