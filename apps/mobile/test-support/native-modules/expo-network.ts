// Replaces expo-network. Tests switch it with `setAirplaneMode`.
import { createStore } from "zustand/vanilla"

const store = createStore(() => ({ isConnected: true, type: "WIFI" }))

export const NetworkStateType = { NONE: "NONE", WIFI: "WIFI", CELLULAR: "CELLULAR" }

export async function getNetworkStateAsync() {
  return store.getState()
}

export function addNetworkStateListener(listener: (state: object) => void) {
  return { remove: store.subscribe(listener) }
}

export function setAirplaneMode(isOn: boolean) {
  store.setState({ isConnected: !isOn, type: isOn ? "NONE" : "WIFI" })
}
