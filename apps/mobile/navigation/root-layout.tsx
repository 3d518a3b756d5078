import { type ReactElement, type ReactNode, useEffect } from "react"
import { AccountReconciler } from "@/components/accounts/account-reconciler"
import { ReauthenticationHost } from "@/components/accounts/reauthentication-host"
import { ConfirmationHost } from "@/components/ui/confirmation-host"
import { SheetHost } from "@/components/ui/sheet-host"
import { ToastHost } from "@/components/ui/toast-host"
import { useSessionState } from "@/hooks/use-services"
import { cancelConfirmation } from "@/lib/confirmation"

function RootLayout({ children }: { children: ReactNode }): ReactNode {
  const { user } = useSessionState()

  // A confirmation of one user must not be shown to the next.
  useEffect(() => {
    if (!user) cancelConfirmation()
  }, [user])

  return (
    <>
      <SheetHost>
        {children}
        <AccountReconciler />
        <ConfirmationHost />
        <ReauthenticationHost />
      </SheetHost>
      <ToastHost />
    </>
  )
}

/** Draws sheets and toasts above every screen, where they can still navigate. */
export function renderRootLayout({ children }: { children: ReactNode }): ReactElement {
  return <RootLayout>{children}</RootLayout>
}
