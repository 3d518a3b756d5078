jest.mock("react-native-sortables", () => require("../sortables"))
