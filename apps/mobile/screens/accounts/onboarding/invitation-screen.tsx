import { invitationCodeSchema, type InvitationPreview } from "@acrewatt/domain/accounts/invitation"
import { ROLE_DESCRIPTIONS, ROLE_LABELS } from "@acrewatt/domain/accounts/user"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import {
  StackActions,
  type StaticScreenProps,
  useNavigation,
  useNavigationState,
} from "@react-navigation/native"
import IdCard from "lucide-react-native/icons/id-card"
import Mail from "lucide-react-native/icons/mail"
import MailOpen from "lucide-react-native/icons/mail-open"
import MailX from "lucide-react-native/icons/mail-x"
import X from "lucide-react-native/icons/x"
import type { ReactNode } from "react"
import { View } from "react-native"
import { useSignOut } from "@/components/accounts/use-sign-out"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { IconTile } from "@/components/ui/icon"
import { IconButton } from "@/components/ui/icon-button"
import { ListRow } from "@/components/ui/list-row"
import { Panel } from "@/components/ui/section"
import { ListSkeleton } from "@/components/ui/skeleton"
import { useAsyncValue } from "@/hooks/use-async-value"
import { useServices, useSessionState } from "@/hooks/use-services"
import { openInvitationStore } from "@/stores/invitation-store"
import { StepScreen } from "./step-screen"

/** Leads to the welcome screen, where the saved code is accepted. */
function NextStep({ email }: { email: string }): ReactNode {
  const navigation = useNavigation()
  const { user, workspace } = useSessionState()
  const signOut = useSignOut()

  if (!user) {
    const signUpRoutes = [{ name: "SignIn" }, { name: "SignUp", params: { email } }] as const
    return (
      <View className="gap-3">
        <Button
          label="Create an account"
          onPress={() => navigation.reset({ routes: [...signUpRoutes] })}
        />
        <Button
          label="I already have an account"
          variant="secondary"
          onPress={() => navigation.reset({ routes: [{ name: "SignIn", params: { email } }] })}
        />
      </View>
    )
  }
  if (user.email.toLowerCase() !== email) {
    const message = `You are signed in as ${user.email}. Sign out, then use the invited address.`
    return (
      <View className="gap-3">
        <Banner tone="warning" message={message} />
        <Button label="Sign out" onPress={signOut} />
      </View>
    )
  }
  if (workspace) {
    // A removed member leaves by the card at the top of Settings.
    const leavingRoute = user.membership ? "Organization" : "Settings"
    return (
      <View className="gap-3">
        <Banner
          tone="warning"
          message="You can belong to one organisation at a time. Leave yours to join this one."
        />
        <Button label="Go to my organisation" onPress={() => navigation.navigate(leavingRoute)} />
      </View>
    )
  }
  return (
    <Button label="Continue" onPress={() => navigation.reset({ routes: [{ name: "Welcome" }] })} />
  )
}

/** The target of an invitation link, for signed-in and signed-out users. */
export function InvitationScreen({ route }: StaticScreenProps<{ code: string }>): ReactNode {
  const navigation = useNavigation()
  const firstRouteName = useNavigationState((state) => state.routeNames[0] ?? "SignIn")
  const { fileSystem, functions } = useServices()
  const { value: code, error: codeError } = invitationCodeSchema.validate(route.params.code)

  function closeScreen(): void {
    if (navigation.canGoBack()) navigation.goBack()
    else navigation.dispatch(StackActions.replace(firstRouteName))
  }

  async function openInvitation(): Promise<InvitationPreview | undefined> {
    if (codeError)
      throw new UserFacingError("The link is incomplete. Open it again from the email.")
    const store = await openInvitationStore(fileSystem)
    if (code === store.getState().acceptedCode) {
      closeScreen()
      return undefined
    }
    // Saved first, so that it survives a failed connection. A refused code is not kept.
    const { pendingCode: previousCode } = store.getState()
    await store.saveChanges({ pendingCode: code })
    try {
      return await functions.call<InvitationPreview>("previewInvitation", { code })
    } catch (failure) {
      if (failure instanceof UserFacingError) await store.saveChanges({ pendingCode: previousCode })
      throw failure
    }
  }

  const { value: preview, errorMessage, reload } = useAsyncValue(openInvitation, route.params.code)
  const closeButton = <IconButton icon={X} label="Close" onPress={closeScreen} />

  if (errorMessage) {
    return (
      <StepScreen
        icon={MailX}
        title="This invitation cannot be opened"
        message={errorMessage}
        leading={closeButton}
      >
        <View className="gap-3">
          <Button label="Continue to Acrewatt" onPress={closeScreen} />
          {!codeError && <Button label="Try again" variant="secondary" onPress={reload} />}
        </View>
      </StepScreen>
    )
  }

  return (
    <StepScreen
      icon={MailOpen}
      title={preview ? `Join ${preview.organizationName}` : "Your invitation"}
      message="You are invited to work on wind and solar projects in Acrewatt."
      leading={closeButton}
    >
      {preview ? (
        <>
          <Panel>
            <ListRow
              title={ROLE_LABELS[preview.role]}
              subtitle={ROLE_DESCRIPTIONS[preview.role]}
              leading={<IconTile icon={IdCard} />}
            />
            <ListRow
              title={preview.email}
              subtitle="Only this address can accept"
              leading={<IconTile icon={Mail} />}
            />
          </Panel>
          <NextStep email={preview.email} />
        </>
      ) : (
        <Panel>
          <ListSkeleton rowCount={2} />
        </Panel>
      )}
    </StepScreen>
  )
}
