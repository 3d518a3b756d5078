import { useState } from "react"
import { useStore } from "zustand"
import type { UnitSystem } from "@/lib/units"
import type { Preferences } from "@/stores/preference-store"
import type { Workspace } from "@/sync/workspace"
import { useSession } from "./use-services"

/** The navigator is remounted when the workspace changes, so a component only ever sees one. */
export function useWorkspace(): Workspace {
  const [workspace] = useState(useSession().getState().workspace)
  if (!workspace)
    throw new Error("workspace is null: this screen needs a member of an organisation")
  return workspace
}

export function usePreferences(): Preferences {
  return useStore(useWorkspace().preferences)
}

export function useUnitSystem(): UnitSystem {
  return usePreferences().unitSystem
}

export function useIsOffline(): boolean {
  return useStore(
    useWorkspace().connection,
    (state) => state.status === "offline" && !state.isRemoved,
  )
}
