jest.mock("react-native-pdf-renderer", () => ({ __esModule: true, default: "PdfRendererView" }))
jest.mock("react-native-webview", () => require("../webview"))
jest.mock("expo-video", () => require("../expo-video"))
