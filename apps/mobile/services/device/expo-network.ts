import { isEqual } from "es-toolkit"
import * as ExpoNetwork from "expo-network"
import { AppState } from "react-native"
import type { Network, NetworkState } from "@/services/network"

function toNetworkState({ isConnected, type }: ExpoNetwork.NetworkState): NetworkState {
  return {
    isConnected: isConnected !== false,
    isCellular: type === ExpoNetwork.NetworkStateType.CELLULAR,
  }
}

async function getState(): Promise<NetworkState> {
  return toNetworkState(await ExpoNetwork.getNetworkStateAsync())
}

export const expoNetwork: Network = {
  getState,
  subscribe(listener) {
    let lastEvent: ExpoNetwork.NetworkState | undefined
    const subscriptions = [
      ExpoNetwork.addNetworkStateListener((event) => {
        // Android repeats the state on each change of signal strength or estimated bandwidth.
        if (isEqual(event, lastEvent)) return
        lastEvent = event
        listener(toNetworkState(event))
      }),
      AppState.addEventListener("change", (appState) => {
        if (appState === "active") void getState().then(listener)
      }),
    ]
    return () => subscriptions.forEach((subscription) => subscription.remove())
  },
}
