import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import {
  AuthRequest,
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  makeRedirectUri,
} from "expo-auth-session"
import { randomUUID } from "expo-crypto"
import type { IdentityProviderConfig } from "@/lib/app-config"
import type { IdentityProvider } from "@/services/account-services"

const REDIRECT_PATH = "oauthredirect"

async function requestIdToken(
  config: IdentityProviderConfig,
  redirectScheme: string,
): Promise<string | null> {
  const { issuer, clientId, responseType, prompt } = config
  const isCodeFlow = responseType === "code"
  const redirectUri = makeRedirectUri({
    native: `${redirectScheme}:/${REDIRECT_PATH}`,
    path: REDIRECT_PATH,
  })
  const discovery = await fetchDiscoveryAsync(issuer)
  const request = new AuthRequest({
    clientId,
    redirectUri,
    responseType,
    scopes: ["openid", "email", "profile"],
    usePKCE: isCodeFlow,
    extraParams: isCodeFlow ? { prompt } : { prompt, nonce: randomUUID() },
  })

  async function exchangeCode(code = ""): Promise<string | undefined> {
    const extraParams = { code_verifier: request.codeVerifier ?? "" }
    const tokens = await exchangeCodeAsync({ clientId, redirectUri, code, extraParams }, discovery)
    return tokens.idToken
  }

  const result = await request.promptAsync(discovery)
  if (result.type === "error") throw result.error
  if (result.type !== "success") return null

  const idToken = isCodeFlow ? await exchangeCode(result.params.code) : result.params.id_token
  if (!idToken) throw new Error(`The response of issuer ${issuer} has no id_token`)
  return idToken
}

export function createIdentityProvider(
  config: IdentityProviderConfig,
  redirectScheme: string,
): IdentityProvider {
  const { providerId, name } = config
  return {
    providerId,
    name,
    requestIdToken: () =>
      requestIdToken(config, redirectScheme).catch((cause) => {
        const message = `${name} did not sign you in. Check your connection and try again.`
        throw new UserFacingError(message, { cause })
      }),
  }
}
