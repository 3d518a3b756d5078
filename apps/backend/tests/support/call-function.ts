import { randomUUID } from "node:crypto"
import type { SeededMember } from "../../../../dev/seed/seed-organization"
import type { Callable } from "../../src/core/callable"

/**
 * Runs a callable in this process against the emulators. A null `caller` is signed out.
 * The default `ipAddress` is unique, so that tests do not share a rate limit.
 */
export function callFunction<Result>(
  callable: Callable<Result>,
  caller: Partial<SeededMember> | null,
  data: unknown,
  ipAddress: string = randomUUID(),
) {
  const token = {
    orgId: caller?.orgId,
    role: caller?.role,
    email: caller?.email,
    email_verified: true,
    auth_time: Math.ceil(Date.now() / 1000),
  }
  const rawRequest = { headers: { "x-forwarded-for": ipAddress } }
  const request = { data, auth: caller ? { uid: caller.id, token } : undefined, rawRequest }
  return callable.run(request as never)
}

/** Wraps a transition's input as a phone's queue does. */
export function buildTransitionRequest(projectId: string, input: object, overrides = {}) {
  return {
    mutationId: randomUUID(),
    deviceId: "test-phone",
    editedAt: Date.now(),
    projectId,
    input,
    ...overrides,
  }
}
