import { nativeLocation } from "../expo-location"
import { nativePickers } from "../pickers"

jest.mock("expo-location", () => require("../expo-location"))
jest.mock("expo-image-picker", () => require("../pickers").imagePickerModule)
jest.mock("expo-document-picker", () => require("../pickers").documentPickerModule)
jest.mock("expo-image-manipulator", () => require("../pickers").imageManipulatorModule)
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}))

beforeEach(() => {
  Object.assign(nativeLocation, { isGranted: true, isEnabled: true, fix: null })
  Object.assign(nativePickers, {
    nextFiles: [],
    pendingFiles: [],
    isCameraGranted: true,
    isCameraSuspended: false,
  })
})
