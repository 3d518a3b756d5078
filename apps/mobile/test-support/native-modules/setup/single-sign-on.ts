jest.mock("expo-web-browser")
jest.mock("expo-auth-session", () => ({
  ...jest.requireActual("expo-auth-session"),
  // As in a development or release build.
  makeRedirectUri: ({ native }: { native: string }) => native,
}))
