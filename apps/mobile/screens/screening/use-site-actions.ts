import type { CandidateSite, SiteStatus } from "@acrewatt/domain/screening/candidate-site"
import { setSiteStatusTransition } from "@acrewatt/domain/screening/set-site-status"
import { buildDelete } from "@acrewatt/domain/sync/document-write"
import { useWorkspace } from "@/hooks/use-workspace"
import { requestConfirmation } from "@/lib/confirmation"
import { formatCount } from "@/lib/format-number"

interface SiteActions {
  /** The name of a single site, or the number of several. */
  sitesLabel: string
  /** A site that already has `status` keeps its rejection reason. */
  saveStatus: (status: SiteStatus, rejectionReason: string) => Promise<void>
  /** Resolves with false if the user cancels. */
  deleteSites: () => Promise<boolean>
}

export function useSiteActions(projectId: string, sites: CandidateSite[]): SiteActions {
  const { writer } = useWorkspace()
  const singleSite = sites.length === 1 ? sites[0] : undefined
  const sitesLabel = singleSite?.name ?? formatCount(sites.length, "site")

  return {
    sitesLabel,

    async saveStatus(status, rejectionReason) {
      for (const { id: siteId } of sites.filter((site) => site.status !== status)) {
        const input = { siteId, status, rejectionReason }
        await writer.saveTransition(setSiteStatusTransition, projectId, input)
      }
    },

    async deleteSites() {
      const isConfirmed = await requestConfirmation({
        title: `Delete ${sitesLabel}?`,
        message: singleSite
          ? "Its outline and screening are removed for everyone. To keep a record of it, reject it instead."
          : "Their outlines and screening are removed for everyone. To keep a record of them, reject them instead.",
        confirmLabel: singleSite ? "Delete site" : "Delete sites",
        isDestructive: true,
      })
      if (!isConfirmed) return false
      await writer.saveWrites({
        projectId,
        label: `Deleted ${sitesLabel}`,
        writes: sites.map(({ id }) => buildDelete("sites", id)),
      })
      return true
    },
  }
}
