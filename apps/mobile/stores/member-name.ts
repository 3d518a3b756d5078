import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import type { LocalView } from "./local-view"

export function getDisplayName(view: LocalView, userId: string): string {
  return view.getDocument(ORG_SCOPE, "users", userId)?.displayName ?? "A former member"
}
