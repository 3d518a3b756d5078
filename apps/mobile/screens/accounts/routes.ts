import { FORM_OPTIONS } from "@/lib/route-options"
import { InviteMemberScreen } from "./members/invite-member-screen"
import { MemberScreen } from "./members/member-screen"
import { MembersScreen } from "./members/members-screen"
import { CodeSignInScreen } from "./onboarding/code-sign-in-screen"
import { InvitationScreen } from "./onboarding/invitation-screen"
import { ResetPasswordScreen } from "./onboarding/reset-password-screen"
import { SignInScreen } from "./onboarding/sign-in-screen"
import { SignUpScreen } from "./onboarding/sign-up-screen"
import { WelcomeScreen } from "./onboarding/welcome-screen"
import { OfflineStorageScreen } from "./settings/offline-storage-screen"
import { OrganizationScreen } from "./settings/organization-screen"
import { ProfileScreen } from "./settings/profile-screen"
import { SettingsScreen } from "./settings/settings-screen"
import { PaywallScreen } from "./subscription/paywall-screen"

export const SIGNED_OUT_SCREENS = {
  SignIn: { screen: SignInScreen, linking: "sign-in" },
  SignUp: { screen: SignUpScreen, linking: "sign-up" },
  ResetPassword: { screen: ResetPasswordScreen, linking: "reset-password" },
  CodeSignIn: { screen: CodeSignInScreen, linking: "sign-in/code" },
}

export const ONBOARDING_SCREENS = {
  Welcome: { screen: WelcomeScreen, linking: "welcome" },
}

export const SETTINGS_SCREENS = {
  Paywall: { screen: PaywallScreen, linking: "subscription" },
  Settings: { screen: SettingsScreen, linking: "settings" },
  Profile: { screen: ProfileScreen, linking: "settings/profile" },
  Organization: { screen: OrganizationScreen, linking: "settings/organization" },
  OfflineStorage: { screen: OfflineStorageScreen, linking: "settings/storage" },
  Members: { screen: MembersScreen, linking: "members" },
  Member: { screen: MemberScreen, linking: "members/:userId" },
  InviteMember: {
    screen: InviteMemberScreen,
    linking: "invite",
    options: FORM_OPTIONS,
  },
}

export const INVITATION_SCREENS = {
  Invitation: { screen: InvitationScreen, linking: "join/:code" },
}
