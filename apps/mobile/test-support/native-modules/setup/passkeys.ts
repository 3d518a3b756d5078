jest.mock("react-native-passkeys", () => ({
  isSupported: () => true,
  create: jest.fn(),
  get: jest.fn(),
}))
