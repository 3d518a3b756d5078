import { OfflineStorageScreen } from "./settings/offline-storage-screen"
import { OrganizationScreen } from "./settings/organization-screen"
import { ProfileScreen } from "./settings/profile-screen"
import { SettingsScreen } from "./settings/settings-screen"
import { SignInScreen } from "./sign-in-screen"
import { PaywallScreen } from "./subscription/paywall-screen"

export const SIGNED_OUT_SCREENS = {
  SignIn: { screen: SignInScreen, linking: "sign-in" },
}

export const ONBOARDING_SCREENS = {}

export const SETTINGS_SCREENS = {
  Paywall: { screen: PaywallScreen, linking: "subscription" },
  Settings: { screen: SettingsScreen, linking: "settings" },
  Profile: { screen: ProfileScreen, linking: "settings/profile" },
  Organization: { screen: OrganizationScreen, linking: "settings/organization" },
  OfflineStorage: { screen: OfflineStorageScreen, linking: "settings/storage" },
}
