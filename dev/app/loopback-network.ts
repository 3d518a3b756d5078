import type { Network, NetworkState } from "@/services/network"
import { getDevUrl } from "../settings"

function isBackendReachable(): Promise<boolean> {
  return fetch(getDevUrl("auth")).then(
    () => true,
    () => false,
  )
}

/** On a computer with no network, a browser reports being offline although the emulators answer. */
export function createLoopbackNetwork(network: Network): Network {
  async function getState(): Promise<NetworkState> {
    const state = await network.getState()
    if (state.isConnected) return state
    // The state can have changed during the request.
    return (await isBackendReachable()) ? { ...state, isConnected: true } : network.getState()
  }

  return {
    getState,
    subscribe: (listener) => network.subscribe(() => void getState().then(listener)),
  }
}
