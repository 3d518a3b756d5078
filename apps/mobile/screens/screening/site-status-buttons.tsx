import type { CandidateSite, SiteStatus } from "@acrewatt/domain/screening/candidate-site"
import {
  describeSites,
  MAX_REJECTION_REASON_LENGTH,
} from "@acrewatt/domain/screening/set-site-status"
import Star from "lucide-react-native/icons/star"
import { type ReactNode, useState } from "react"
import { TextPromptSheet } from "@/components/text-prompt-sheet"
import { Button } from "@/components/ui/button"
import { Text } from "@/components/ui/text"
import { useAccess } from "@/hooks/use-access"
import { useAction } from "@/hooks/use-action"
import { playSuccessHaptic } from "@/lib/haptics"
import { showToast } from "@/lib/toast"
import { useSiteActions } from "./use-site-actions"

interface SiteStatusButtonsProps {
  projectId: string
  sites: CandidateSite[]
  onSaved: (status: SiteStatus) => void
}

/** The two buttons of a `BottomBar` that shortlist, reject or reopen one site or several. */
export function SiteStatusButtons({
  projectId,
  sites,
  onSaved,
}: SiteStatusButtonsProps): ReactNode {
  const access = useAccess("shortlistSites")
  const { saveStatus } = useSiteActions(projectId, sites)
  const [isRejecting, setIsRejecting] = useState(false)
  const sitesLabel = describeSites(sites)
  const firstStatus = sites[0]?.status
  const commonStatus = sites.every(({ status }) => status === firstStatus) ? firstStatus : undefined

  async function applyStatus(status: SiteStatus, rejectionReason = ""): Promise<void> {
    await saveStatus(status, rejectionReason)
    setIsRejecting(false)
    playSuccessHaptic()
    showToast(`${sitesLabel} ${status === "candidate" ? "moved back to candidates" : status}`)
    onSaved(status)
  }
  const changeStatus = useAction(applyStatus)
  const buttonProps = {
    className: "flex-1 px-2",
    isDisabled: sites.length === 0 || changeStatus.isPending,
  }

  if (!access.isAllowed) {
    return (
      <Text variant="secondary" className="flex-1 text-center">
        {`You cannot shortlist or reject sites. ${access.reason}`}
      </Text>
    )
  }
  return (
    <>
      {commonStatus !== "rejected" && (
        <Button
          label="Reject"
          variant="secondary"
          onPress={() => setIsRejecting(true)}
          {...buttonProps}
        />
      )}
      {(commonStatus === "rejected" || commonStatus === "shortlisted") && (
        <Button
          label="Make candidate"
          variant="secondary"
          onPress={() => changeStatus.run("candidate")}
          {...buttonProps}
        />
      )}
      {commonStatus !== "shortlisted" && (
        <Button
          label="Shortlist"
          icon={Star}
          onPress={() => changeStatus.run("shortlisted")}
          {...buttonProps}
        />
      )}
      <TextPromptSheet
        isOpen={isRejecting}
        onClose={() => setIsRejecting(false)}
        title={`Reject ${sitesLabel}?`}
        fieldLabel="Reason (optional)"
        placeholder="What should the team know?"
        maxLength={MAX_REJECTION_REASON_LENGTH}
        isMultiline
        submitLabel={sites.length === 1 ? "Reject site" : "Reject sites"}
        onSubmit={(reason) => applyStatus("rejected", reason)}
      />
    </>
  )
}
