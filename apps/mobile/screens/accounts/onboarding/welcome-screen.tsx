import Users from "lucide-react-native/icons/users"
import type { ReactNode } from "react"
import { ErrorBanner } from "@/components/error-banner"
import { useAsyncValue } from "@/hooks/use-async-value"
import { useServices, useSessionState } from "@/hooks/use-services"
import { openInvitationStore } from "@/stores/invitation-store"
import { AccountMenu } from "./account-menu"
import { MembershipForm } from "./membership-form"
import { StepScreen } from "./step-screen"
import { VerifyEmailStep } from "./verify-email-step"

/** Takes a signed-in user who has no organisation through verification into one. */
export function WelcomeScreen(): ReactNode {
  const { fileSystem } = useServices()
  const { user } = useSessionState()
  const invitationStore = useAsyncValue(() => openInvitationStore(fileSystem))

  if (!user) return null
  if (!user.isEmailVerified) return <VerifyEmailStep email={user.email} />

  return (
    <StepScreen
      icon={Users}
      title="Welcome to Acrewatt"
      message="Projects belong to an organisation. Set up yours, or join the one that invited you."
      trailing={<AccountMenu email={user.email} />}
    >
      <ErrorBanner message={invitationStore.errorMessage} onRetry={invitationStore.reload} />
      {invitationStore.value && <MembershipForm invitationStore={invitationStore.value} />}
    </StepScreen>
  )
}
