jest.mock("expo-print", () => require("../expo-print"))
