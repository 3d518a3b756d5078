import { SignInScreen } from "./sign-in-screen"

export const SIGNED_OUT_SCREENS = {
  SignIn: { screen: SignInScreen, linking: "sign-in" },
}

export const ONBOARDING_SCREENS = {}

export const SETTINGS_SCREENS = {}
