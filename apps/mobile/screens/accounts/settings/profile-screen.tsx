import { displayNameSchema } from "@acrewatt/domain/accounts/account-fields"
import { OWNER_CANNOT_LEAVE_MESSAGE } from "@acrewatt/domain/accounts/membership"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { buildUpdate } from "@acrewatt/domain/sync/document-write"
import { useNavigation } from "@react-navigation/native"
import Trash from "lucide-react-native/icons/trash"
import UserIcon from "lucide-react-native/icons/user"
import { type ReactNode, useState } from "react"
import { useStore } from "zustand"
import { DeleteAccountSheet } from "@/components/accounts/delete-account-sheet"
import { SingleFieldForm } from "@/components/single-field-form"
import { Screen, ScreenScrollView } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { Panel } from "@/components/ui/section"
import { Sheet } from "@/components/ui/sheet"
import { useDocument, useMembers } from "@/hooks/use-documents"
import { useSessionState } from "@/hooks/use-services"
import { useWorkspace } from "@/hooks/use-workspace"
import { EmailRow } from "./email-row"
import { SettingsRow } from "./settings-row"
import { SignInMethodsSection } from "./sign-in-methods-section"

export function ProfileScreen(): ReactNode {
  const navigation = useNavigation()
  const { userId, writer, connection } = useWorkspace()
  const { role, isRemoved } = useStore(connection)
  const email = useSessionState().user?.email ?? ""
  const member = useDocument(ORG_SCOPE, "users", userId)
  const hasColleagues = useMembers().length > 1
  const [openSheet, setOpenSheet] = useState<"name" | "delete" | null>(null)
  const closeSheet = (): void => setOpenSheet(null)

  async function saveName(displayName: string): Promise<void> {
    const writes = [buildUpdate("users", userId, { displayName })]
    await writer.saveWrites({ projectId: ORG_SCOPE, label: "Your name", writes })
    closeSheet()
  }

  return (
    <Screen>
      <ScreenHeader title="Profile" />
      <ScreenScrollView>
        <Panel>
          {member && (
            <SettingsRow
              icon={UserIcon}
              title="Name"
              subtitle={member.displayName}
              onPress={isRemoved ? undefined : () => setOpenSheet("name")}
            />
          )}
          <EmailRow email={email} />
        </Panel>
        <SignInMethodsSection email={email} />
        <Panel>
          {role === "owner" && hasColleagues ? (
            <SettingsRow
              icon={Trash}
              title="Delete account"
              subtitle={OWNER_CANNOT_LEAVE_MESSAGE}
              onPress={() => navigation.navigate("Organization")}
            />
          ) : (
            <SettingsRow
              icon={Trash}
              title="Delete account"
              isDestructive
              onPress={() => setOpenSheet("delete")}
            />
          )}
        </Panel>
      </ScreenScrollView>

      <Sheet title="Change your name" isOpen={openSheet === "name"} onClose={closeSheet}>
        <SingleFieldForm
          field={{
            label: "Your name",
            autoComplete: "name",
            autoCapitalize: "words",
            autoFocus: true,
          }}
          schema={displayNameSchema}
          initialValue={member?.displayName}
          submitLabel="Save"
          onSubmit={saveName}
        />
      </Sheet>
      <DeleteAccountSheet isOpen={openSheet === "delete"} onClose={closeSheet} />
    </Screen>
  )
}
