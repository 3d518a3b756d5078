import type { CandidateSite, SiteStatus } from "@acrewatt/domain/screening/candidate-site"
import {
  MAX_REJECTION_REASON_LENGTH,
  setSiteStatusTransition,
} from "@acrewatt/domain/screening/set-site-status"
import { useNavigation } from "@react-navigation/native"
import Star from "lucide-react-native/icons/star"
import { type ReactNode, useState } from "react"
import { TextPromptSheet } from "@/components/text-prompt-sheet"
import { Button } from "@/components/ui/button"
import { BottomBar } from "@/components/ui/screen"
import { Text } from "@/components/ui/text"
import { useAccess } from "@/hooks/use-access"
import { useAction } from "@/hooks/use-action"
import { useWorkspace } from "@/hooks/use-workspace"
import { playSuccessHaptic } from "@/lib/haptics"
import { showToast } from "@/lib/toast"

export function SiteStatusBar({ site }: { site: CandidateSite }): ReactNode {
  const navigation = useNavigation()
  const { writer } = useWorkspace()
  const access = useAccess("shortlistSites")
  const [isRejecting, setIsRejecting] = useState(false)

  async function saveStatus(status: SiteStatus, rejectionReason = ""): Promise<void> {
    const { projectId } = site
    await writer.saveTransition(setSiteStatusTransition, projectId, {
      siteId: site.id,
      status,
      rejectionReason,
    })
    setIsRejecting(false)
    if (status === "candidate") return
    playSuccessHaptic()
    showToast(`${site.name} is ${status}`)
    navigation.navigate("ProjectHome", { projectId, screen: "Map" }, { pop: true })
  }
  const changeStatus = useAction(saveStatus)

  if (!access.isAllowed) {
    return (
      <BottomBar>
        <Text
          variant="secondary"
          className="flex-1 text-center"
        >{`You cannot shortlist or reject sites. ${access.reason}`}</Text>
      </BottomBar>
    )
  }
  return (
    <BottomBar>
      {site.status !== "rejected" && (
        <Button
          label="Reject"
          variant="secondary"
          className="flex-1"
          onPress={() => setIsRejecting(true)}
        />
      )}
      {site.status !== "candidate" && (
        <Button
          label="Make candidate"
          variant="secondary"
          className="flex-1"
          onPress={() => changeStatus.run("candidate")}
        />
      )}
      {site.status !== "shortlisted" && (
        <Button
          label="Shortlist"
          icon={Star}
          className="flex-1"
          onPress={() => changeStatus.run("shortlisted")}
        />
      )}
      <TextPromptSheet
        isOpen={isRejecting}
        onClose={() => setIsRejecting(false)}
        title={`Reject ${site.name}?`}
        fieldLabel="Reason (optional)"
        placeholder="What should the team know?"
        maxLength={MAX_REJECTION_REASON_LENGTH}
        isMultiline
        submitLabel="Reject site"
        onSubmit={(reason) => saveStatus("rejected", reason)}
      />
    </BottomBar>
  )
}
