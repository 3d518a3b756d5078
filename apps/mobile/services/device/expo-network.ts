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
    const subscriptions = [
      ExpoNetwork.addNetworkStateListener((state) => listener(toNetworkState(state))),
      AppState.addEventListener("change", (appState) => {
        if (appState === "active") void getState().then(listener)
      }),
    ]
    return () => subscriptions.forEach((subscription) => subscription.remove())
  },
}
