import { applyTransition } from "../../sync/transition"

export const MEMBERS = Object.fromEntries(
  ["admin", "landman", "surveyor", "contractor", "operator", "viewer"].map((role) => [
    role,
    { id: role, role, displayName: `The ${role}`, deletedAt: null },
  ]),
)

/** Holds one document, and applies transitions to it in the order in which a server receives them. */
export function createSharedDocument(collection, fields) {
  const document = { id: "subject", deletedAt: null, ...fields }
  const members = Object.values(MEMBERS).map((member) => ({
    collection: "users",
    document: member,
  }))

  function applyCall(transition, actor, input, editedAt = 0) {
    const result = applyTransition(transition, input, {
      actor,
      editedAt,
      deviceId: actor.id,
      project: { timeZone: "America/Chicago" },
      documents: [{ collection, document }, ...members],
    })
    Object.assign(document, result.writes[0]?.fields)
    return result
  }

  return { document, applyCall }
}
