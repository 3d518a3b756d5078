import type { ReactElement, ReactNode } from "react"
import { AccountReconciler } from "@/components/accounts/account-reconciler"
import { ReauthenticationHost } from "@/components/accounts/reauthentication-host"
import { ConfirmationHost } from "@/components/ui/confirmation-host"
import { SheetHost } from "@/components/ui/sheet-host"
import { ToastHost } from "@/components/ui/toast-host"

/** Draws sheets and toasts above every screen, where they can still navigate. */
export function renderRootLayout({ children }: { children: ReactNode }): ReactElement {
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
