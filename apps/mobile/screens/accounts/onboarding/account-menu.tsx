import LogOut from "lucide-react-native/icons/log-out"
import Trash from "lucide-react-native/icons/trash"
import { type ReactNode, useState } from "react"
import { DeleteAccountSheet } from "@/components/accounts/delete-account-sheet"
import { MenuButton } from "@/components/ui/action-sheet"
import { useAction } from "@/hooks/use-action"
import { useSession } from "@/hooks/use-services"

/** Sign-out and account deletion for a user who has no organisation, and so no Settings screen. */
export function AccountMenu({ email }: { email: string }): ReactNode {
  const signOut = useAction(useSession().signOut)
  const [isDeleting, setIsDeleting] = useState(false)

  return (
    <>
      <MenuButton
        title={email}
        actions={[
          { label: "Sign out", icon: LogOut, onPress: signOut.run },
          {
            label: "Delete account",
            icon: Trash,
            isDestructive: true,
            onPress: () => setIsDeleting(true),
          },
        ]}
      />
      <DeleteAccountSheet isOpen={isDeleting} onClose={() => setIsDeleting(false)} />
    </>
  )
}
