// Mounts the whole app on the device services, against the emulators. For Jest.
import { randomUUID } from "node:crypto"
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native"
import { inMemoryPersistence } from "firebase/auth"
import { Linking } from "react-native"
import { createApp } from "@/create-app"
import { createDeviceServices } from "@/services/device/create-device-services"
import type { Services } from "@/services/services"
import { addFakes } from "../../../dev/app/add-fakes"
import { DEV_CONFIG } from "../../../dev/app/dev-config"
import { createEmulatorClients } from "../../../dev/emulator-clients"
import { TEST_PASSWORD } from "../../../dev/test-logins"
import { setAirplaneMode } from "./native-modules/expo-network"

/** Presses the control once it is on screen and enabled. */
export async function pressControl(role: "button" | "radio" | "checkbox", name: string | RegExp) {
  const controls = await screen.findAllByRole(role, { name, disabled: false })
  await act(async () => fireEvent.press(controls.at(-1)!))
}

export function pressButton(name: string | RegExp) {
  return pressControl("button", name)
}

export async function typeText(label: string, text: string) {
  const field = await screen.findByLabelText(label)
  await act(async () => fireEvent.changeText(field, text))
}

/** Follows a deep link such as `/projects/cedar-ridge/field`. */
export async function openPath(path: string) {
  // The navigator is replaced after a sign-in, and ignores a link until its effects have run.
  await waitFor(() => expect(screen.UNSAFE_queryAllByType("RNSScreenStack").length).not.toBe(0))
  await act(async () => {})
  const [, onUrl] = jest.mocked(Linking).addEventListener.mock.calls.at(-1)!
  await act(async () => void onUrl({ url: `${DEV_CONFIG.urlSchemes.link}:/${path}` }))
}

export async function signIn(member: { email: string }) {
  await typeText("Email", member.email)
  await typeText("Password", TEST_PASSWORD)
  await pressButton("Sign in")
  await waitFor(() => expect(screen.queryAllByLabelText("Password").length).toBe(0))
}

/** Starts the app on a new phone and signs `member` in through the sign-in screen. */
export async function renderApp(
  member: { email: string } | null,
  overrides: Partial<Services> = {},
) {
  setAirplaneMode(false)
  const firebase = createEmulatorClients(inMemoryPersistence, randomUUID())
  const services = { ...addFakes(createDeviceServices(DEV_CONFIG, firebase)), ...overrides }
  for (const directory of ["session", "users"]) await services.fileSystem.removePath(directory)

  function startApp() {
    const App = createApp(() => services)
    render(<App />)
  }

  startApp()
  if (member) await signIn(member)

  return {
    services,
    async restartApp() {
      await screen.unmountAsync()
      startApp()
    },
  }
}
