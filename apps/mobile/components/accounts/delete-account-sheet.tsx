import Joi from "joi"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactNode } from "react"
import { SingleFieldForm } from "@/components/single-field-form"
import { Banner } from "@/components/ui/banner"
import { Sheet, type SheetProps } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import { useServices, useSession, useSessionState } from "@/hooks/use-services"
import { runWithRecentSignIn } from "@/lib/recent-sign-in"
import { showToast } from "@/lib/toast"
import type { AuthUser } from "@/services/auth"
import { LONG_CALL_TIMEOUT_MS } from "@/services/cloud-functions"
import { EMAIL_FIELD_PROPS } from "./field-props"
import { describeLocalOnlyWork } from "./unsent-work"

function describeConsequence({ membership }: AuthUser): string {
  if (!membership) return "Your account and its sign-in methods are deleted for good."
  return membership.role === "owner"
    ? "Your account and your organisation, with all of its projects, are deleted for good. This does not cancel a subscription."
    : "Your account is deleted for good. Your records stay with the organisation under your name, and your open work passes to its owner."
}

export function DeleteAccountSheet(props: Pick<SheetProps, "isOpen" | "onClose">): ReactNode {
  const { functions, fileSystem } = useServices()
  const session = useSession()
  const { user, workspace } = useSessionState()
  if (!user || !props.isOpen) return null

  const localOnlyWork = workspace && describeLocalOnlyWork(workspace)
  const confirmationSchema = Joi.string()
    .trim()
    .valid(user.email)
    .insensitive()
    .messages({ "*": "Enter the email address of this account" })

  async function deleteAccount({ id, email }: AuthUser): Promise<void> {
    await runWithRecentSignIn(() =>
      functions.call("deleteAccount", { email }, LONG_CALL_TIMEOUT_MS),
    )
    // Another user can sign in during the call.
    if (session.getState().user?.id === id) await session.signOut()
    await fileSystem.removePath(`users/${id}`)
    showToast("Your account has been deleted")
  }

  return (
    <Sheet title="Delete your account?" {...props}>
      <Text className="text-muted-foreground">{describeConsequence(user)}</Text>
      {localOnlyWork ? (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={`You will lose ${localOnlyWork} that only this phone has.`}
        />
      ) : null}
      <SingleFieldForm
        field={{ ...EMAIL_FIELD_PROPS, label: "Type your email to confirm", autoComplete: "off" }}
        schema={confirmationSchema}
        submitLabel="Delete for good"
        isDestructive
        onSubmit={() => deleteAccount(user)}
      />
    </Sheet>
  )
}
