import type { AccountDependencies } from "../dependencies"
import { deleteAccount } from "./delete-account"
import { acceptInvitation } from "./invitations/accept-invitation"
import { defineInviteMember } from "./invitations/invite-member"
import { previewInvitation } from "./invitations/preview-invitation"
import { revokeInvitation } from "./invitations/revoke-invitation"
import { leaveOrganization } from "./members/leave-organization"
import { reassignDocuments } from "./members/reassign-documents"
import { removeMember } from "./members/remove-member"
import { setMemberRole } from "./members/set-member-role"
import { createOrganization } from "./organization/create-organization"
import { renameOrganization } from "./organization/rename-organization"
import { transferOrganization } from "./organization/transfer-organization"
import { reconcileAccount } from "./reconcile-account"
import { defineBeginPasskeyRegistration } from "./sign-in/begin-passkey-registration"
import { defineBeginPasskeySignIn } from "./sign-in/begin-passkey-sign-in"
import { confirmPhoneNumber } from "./sign-in/confirm-phone-number"
import { defineFinishPasskeyRegistration } from "./sign-in/finish-passkey-registration"
import { defineFinishPasskeySignIn } from "./sign-in/finish-passkey-sign-in"
import { getSignInMethods } from "./sign-in/get-sign-in-methods"
import { removePasskey } from "./sign-in/remove-passkey"
import { removePhoneNumber } from "./sign-in/remove-phone-number"
import { defineRequestPhoneVerification } from "./sign-in/request-phone-verification"
import { defineRequestSignInCode } from "./sign-in/request-sign-in-code"
import { verifySignInCode } from "./sign-in/verify-sign-in-code"
import { defineApplyPurchase } from "./subscription/apply-purchase"
import { defineExpirePlans } from "./subscription/expire-plans"

export function createAccountFunctions(dependencies: AccountDependencies): object {
  const { relyingParty, receiptVerifier } = dependencies
  return {
    requestSignInCode: defineRequestSignInCode(dependencies),
    verifySignInCode,
    beginPasskeySignIn: defineBeginPasskeySignIn(relyingParty),
    finishPasskeySignIn: defineFinishPasskeySignIn(relyingParty),

    getSignInMethods,
    requestPhoneVerification: defineRequestPhoneVerification(dependencies),
    confirmPhoneNumber,
    removePhoneNumber,
    beginPasskeyRegistration: defineBeginPasskeyRegistration(relyingParty),
    finishPasskeyRegistration: defineFinishPasskeyRegistration(relyingParty),
    removePasskey,
    reconcileAccount,
    deleteAccount,

    createOrganization,
    renameOrganization,
    transferOrganization,

    inviteMember: defineInviteMember(dependencies),
    revokeInvitation,
    previewInvitation,
    acceptInvitation,

    setMemberRole,
    reassignDocuments,
    removeMember,
    leaveOrganization,

    applyPurchase: defineApplyPurchase(receiptVerifier),
    expirePlans: defineExpirePlans(receiptVerifier),
  }
}
