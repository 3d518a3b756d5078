// An OpenID Connect provider that signs in any address. Only the Auth emulator accepts its tokens.
import { createHash, randomUUID } from "node:crypto"
import { once } from "node:events"
import { createServer, type ServerResponse } from "node:http"
import { text } from "node:stream/consumers"
import { BACKEND_PORTS, DEV_HOST, getDevUrl } from "../settings"
import { getTestEmail } from "../test-logins"

const ISSUER = getDevUrl("identityProvider")

const DISCOVERY_DOCUMENT = {
  issuer: ISSUER,
  authorization_endpoint: `${ISSUER}/authorize`,
  token_endpoint: `${ISSUER}/token`,
}

const SIGN_IN_PAGE = `<!doctype html>
<meta name="viewport" content="width=device-width">
<title>Development identity provider</title>
<form method="post">
  <label>Email <input name="email" type="email" value="${getTestEmail("owner")}"></label>
  <button>Continue</button>
</form>`

const grantsByCode = new Map<string, { idToken: string; codeChallenge: string | null }>()

function buildIdToken(email: string | null, clientId: string | null): string {
  const claims = { iss: ISSUER, aud: clientId, sub: email, email, email_verified: true }
  const encodePart = (part: object): string =>
    Buffer.from(JSON.stringify(part)).toString("base64url")
  return `${encodePart({ alg: "none", typ: "JWT" })}.${encodePart(claims)}.`
}

/** Returns the redirect URL that answers the authorization request in `query`. */
function authorizeUser(email: string | null, query: URLSearchParams): string {
  const idToken = buildIdToken(email, query.get("client_id"))
  const redirectUri = encodeURI(query.get("redirect_uri") ?? "")
  const state = encodeURIComponent(query.get("state") ?? "")
  if (query.get("response_type") === "id_token") {
    return `${redirectUri}#state=${state}&id_token=${idToken}`
  }
  const code = randomUUID()
  grantsByCode.set(code, { idToken, codeChallenge: query.get("code_challenge") })
  return `${redirectUri}?state=${state}&code=${code}`
}

function sendJson(response: ServerResponse, statusCode: number, body: object): void {
  const headers = { "Content-Type": "application/json", "Access-Control-Allow-Origin": "*" }
  response.writeHead(statusCode, headers).end(JSON.stringify(body))
}

function sendTokens(response: ServerResponse, form: URLSearchParams): void {
  const grant = grantsByCode.get(form.get("code") ?? "")
  const codeVerifier = form.get("code_verifier") ?? ""
  if (grant?.codeChallenge === createHash("sha256").update(codeVerifier).digest("base64url")) {
    sendJson(response, 200, { id_token: grant.idToken, access_token: randomUUID() })
  } else {
    sendJson(response, 400, { error: "invalid_grant" })
  }
}

export async function startIdentityProvider(): Promise<void> {
  const server = createServer(async (request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? "/", ISSUER)
    const form = new URLSearchParams(await text(request))
    switch (`${request.method} ${pathname}`) {
      case "GET /.well-known/openid-configuration":
        return sendJson(response, 200, DISCOVERY_DOCUMENT)
      case "GET /authorize":
        return response.setHeader("Content-Type", "text/html").end(SIGN_IN_PAGE)
      case "POST /authorize":
        response.setHeader("Location", authorizeUser(form.get("email"), searchParams))
        return response.writeHead(303).end()
      case "POST /token":
        return sendTokens(response, form)
      default:
        return response.writeHead(404).end()
    }
  })
  await once(server.listen(BACKEND_PORTS.identityProvider, DEV_HOST), "listening")
}
