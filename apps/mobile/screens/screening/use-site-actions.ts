import type { CandidateSite, SiteStatus } from "@acrewatt/domain/screening/candidate-site"
import { describeSites, setSiteStatusTransition } from "@acrewatt/domain/screening/set-site-status"
import { buildDelete } from "@acrewatt/domain/sync/document-write"
import { splitIntoCalls } from "@acrewatt/domain/sync/split-into-calls"
import { useWorkspace } from "@/hooks/use-workspace"
import { requestConfirmation } from "@/lib/confirmation"

interface SiteActions {
  /** A site that already has `status` keeps its rejection reason. */
  saveStatus: (status: SiteStatus, rejectionReason: string) => Promise<void>
  /** Resolves with false if the user cancels. */
  deleteSites: () => Promise<boolean>
}

export function useSiteActions(projectId: string, sites: CandidateSite[]): SiteActions {
  const { writer } = useWorkspace()

  return {
    async saveStatus(status, rejectionReason) {
      const calls = splitIntoCalls(sites.filter((site) => site.status !== status))
      const inputs = calls.map((siteIds) => ({ siteIds, status, rejectionReason }))
      await writer.saveTransitions(setSiteStatusTransition, projectId, inputs)
    },

    async deleteSites() {
      const isConfirmed = await requestConfirmation({
        title: `Delete ${describeSites(sites)}?`,
        message:
          sites.length === 1
            ? "Its outline and screening are removed for everyone. To keep a record of it, reject it instead."
            : "Their outlines and screening are removed for everyone. To keep a record of them, reject them instead.",
        confirmLabel: sites.length === 1 ? "Delete site" : "Delete sites",
        isDestructive: true,
      })
      if (!isConfirmed) return false
      await writer.saveWrites({
        projectId,
        label: `Deleted ${describeSites(sites)}`,
        writes: sites.map(({ id }) => buildDelete("sites", id)),
      })
      return true
    },
  }
}
