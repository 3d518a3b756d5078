import { randomUUID } from "node:crypto"
import type { SeededMember } from "../../../../dev/seed/seed-organization"
import type { Callable } from "../../src/core/callable"

/** Runs a callable in this process against the emulators. A null `caller` is signed out. */
export function callFunction<Result>(
  callable: Callable<Result>,
  caller: Partial<SeededMember> | null,
  data: unknown,
) {
  const token = {
    orgId: caller?.orgId,
    role: caller?.role,
    email: caller?.email,
    email_verified: true,
  }
  const request = { data, auth: caller ? { uid: caller.id, token } : undefined, rawRequest: {} }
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
