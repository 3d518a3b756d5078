jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }))
