import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { noop } from "es-toolkit"
import MailCheck from "lucide-react-native/icons/mail-check"
import { type ReactNode, useEffect } from "react"
import { View } from "react-native"
import { ErrorBanner } from "@/components/error-banner"
import { Button } from "@/components/ui/button"
import { useAction } from "@/hooks/use-action"
import { useFormAction } from "@/hooks/use-form-action"
import { useServices, useSession } from "@/hooks/use-services"
import { showToast } from "@/lib/toast"
import { AccountMenu } from "./account-menu"
import { StepScreen } from "./step-screen"

export function VerifyEmailStep({ email }: { email: string }): ReactNode {
  const { auth, network } = useServices()
  const session = useSession()

  // The network also reports a return to the foreground, as from the mail app.
  useEffect(() => network.subscribe(() => session.refreshUser().catch(noop)), [network, session])

  const check = useFormAction(async () => {
    await session.refreshUser()
    if (!session.getState().user?.isEmailVerified) {
      throw new UserFacingError("Your address is not verified yet. Open the link in the email.")
    }
  })
  const resend = useAction(async () => {
    await auth.sendVerificationEmail()
    showToast("A new link is on its way")
  })
  const signOut = useAction(session.signOut)

  return (
    <StepScreen
      icon={MailCheck}
      title="Verify your email"
      message={`Open the link that we sent to ${email}, then come back here. If it is not there, look in your spam.`}
      trailing={<AccountMenu email={email} />}
    >
      <ErrorBanner message={check.errorMessage} />
      <View className="gap-1">
        <Button label="I have opened the link" onPress={check.run} isLoading={check.isPending} />
        <Button
          label="Send it again"
          variant="ghost"
          size="small"
          onPress={resend.run}
          isLoading={resend.isPending}
        />
        <Button label="Use another email" variant="ghost" size="small" onPress={signOut.run} />
      </View>
    </StepScreen>
  )
}
