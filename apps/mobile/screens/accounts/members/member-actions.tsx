import { canBeSuccessor, findMemberChangeProblem } from "@acrewatt/domain/accounts/membership"
import type { User } from "@acrewatt/domain/accounts/user"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { useNavigation } from "@react-navigation/native"
import { sortBy } from "es-toolkit"
import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left"
import UserMinus from "lucide-react-native/icons/user-minus"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { MemberChoiceSheet } from "@/components/accounts/member-choice-sheet"
import { Button } from "@/components/ui/button"
import { FormField } from "@/components/ui/form-field"
import { ChoicePills } from "@/components/ui/pills"
import { useAccess, useActor } from "@/hooks/use-access"
import { useDocuments, useMembers } from "@/hooks/use-documents"
import { useServices } from "@/hooks/use-services"
import { showToast } from "@/lib/toast"
import { LONG_CALL_TIMEOUT_MS } from "@/services/cloud-functions"

const REASSIGNMENT_MESSAGE =
  "Their projects, sites, parcels, documents, assets and open assignments pass to the person you choose. Field records still show who wrote them."

interface ProjectChoiceProps {
  projectId: string | null
  onChange: (projectId: string | null) => void
}

function ProjectChoice({ projectId, onChange }: ProjectChoiceProps): ReactNode {
  const projects = sortBy(useDocuments(ORG_SCOPE, "projects"), ["name"])
  if (projects.length < 2) return null
  const options = [
    { value: null, label: "All projects" },
    ...projects.map(({ id, name }) => ({ value: id, label: name })),
  ]
  return (
    <FormField label="Project">
      <ChoicePills label="Project" options={options} value={projectId} onChange={onChange} />
    </FormField>
  )
}

/** The actions that reassign the work of `member` or remove them. Both need a successor. */
export function MemberActions({ member }: { member: User }): ReactNode {
  const navigation = useNavigation()
  const { functions } = useServices()
  const actor = useActor()
  const manageAccess = useAccess("manageMembers")
  const removeAccess = useAccess("removeMembers")
  const successors = useMembers().filter((user) => user.id !== member.id && canBeSuccessor(user))
  const [openSheet, setOpenSheet] = useState<"handover" | "removal" | null>(null)
  const [projectId, setProjectId] = useState<string | null>(null)

  async function reassignWork(successor: User): Promise<void> {
    const { changeCount } = await functions.call<{ changeCount: number }>(
      "reassignDocuments",
      { userId: member.id, successorId: successor.id, projectId },
      LONG_CALL_TIMEOUT_MS,
    )
    showToast(
      changeCount > 0
        ? `Handed over to ${successor.displayName}`
        : "There was nothing to hand over",
    )
  }

  async function removeMember(successor: User): Promise<void> {
    const removal = { userId: member.id, successorId: successor.id }
    await functions.call("removeMember", removal, LONG_CALL_TIMEOUT_MS)
    showToast(`${member.displayName} has been removed`)
    if (navigation.isFocused()) navigation.goBack()
  }

  const sheetProps = {
    choiceLabel: "Who takes over",
    members: successors,
    initialMemberId: actor.id,
    onClose: () => setOpenSheet(null),
  }

  return (
    <View className="gap-3">
      {manageAccess.isAllowed && successors.length > 0 && (
        <Button
          label="Hand over work"
          icon={ArrowRightLeft}
          variant="secondary"
          onPress={() => setOpenSheet("handover")}
        />
      )}
      {removeAccess.isAllowed && findMemberChangeProblem(actor, member) === null && (
        <Button
          label="Remove from organisation"
          icon={UserMinus}
          variant="destructive"
          onPress={() => setOpenSheet("removal")}
        />
      )}
      {openSheet === "handover" && (
        <MemberChoiceSheet
          {...sheetProps}
          title={`Hand over the work of ${member.displayName}`}
          message={REASSIGNMENT_MESSAGE}
          confirmLabel="Hand over"
          onConfirm={reassignWork}
        >
          <ProjectChoice projectId={projectId} onChange={setProjectId} />
        </MemberChoiceSheet>
      )}
      {openSheet === "removal" && (
        <MemberChoiceSheet
          {...sheetProps}
          title={`Remove ${member.displayName}?`}
          message={`They lose access at once, and work that their phone has not sent will not arrive. ${REASSIGNMENT_MESSAGE}`}
          confirmLabel="Remove"
          isDestructive
          onConfirm={removeMember}
        />
      )}
    </View>
  )
}
