import type { PasskeyOptions, PasskeySummary } from "@acrewatt/domain/accounts/sign-in-methods"
import KeyRound from "lucide-react-native/icons/key-round"
import Plus from "lucide-react-native/icons/plus"
import type { ReactNode } from "react"
import { useAction } from "@/hooks/use-action"
import { useServices } from "@/hooks/use-services"
import { formatDate } from "@/lib/format-date"
import { runWithRecentSignIn } from "@/lib/recent-sign-in"
import { showToast } from "@/lib/toast"
import type { Passkeys } from "@/services/account-services"
import { RemoveMethodButton } from "./remove-method-button"
import { SettingsRow } from "./settings-row"

interface PasskeyRowProps {
  passkey: PasskeySummary
  onRemove: () => void
}

export function PasskeyRow({ passkey, onRemove }: PasskeyRowProps): ReactNode {
  const { functions } = useServices()

  async function removePasskey(): Promise<void> {
    await functions.call("removePasskey", { passkeyId: passkey.id })
    onRemove()
  }

  return (
    <SettingsRow
      icon={KeyRound}
      title="Passkey"
      subtitle={`${passkey.deviceName} · added ${formatDate(passkey.createdAt)}`}
      trailing={<RemoveMethodButton noun="passkey" onRemove={removePasskey} />}
    />
  )
}

interface AddPasskeyRowProps {
  passkeys: Passkeys
  onAdd: () => void
}

export function AddPasskeyRow({ passkeys, onAdd }: AddPasskeyRowProps): ReactNode {
  const { functions } = useServices()

  const addPasskey = useAction(async () => {
    const options = await runWithRecentSignIn(() =>
      functions.call<PasskeyOptions>("beginPasskeyRegistration", {}),
    )
    const attestation = await passkeys.createCredential(options)
    if (!attestation) return
    const { deviceName } = passkeys
    await functions.call("finishPasskeyRegistration", { ...attestation, deviceName })
    showToast("Passkey added")
    onAdd()
  })

  return (
    <SettingsRow
      icon={Plus}
      title="Add a passkey"
      subtitle="Use your face, fingerprint or PIN"
      onPress={addPasskey.run}
      isLoading={addPasskey.isPending}
    />
  )
}
