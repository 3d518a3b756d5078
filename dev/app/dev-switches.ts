import { createStore } from "zustand/vanilla"
import type { Network, NetworkState } from "@/services/network"
import type { StoreResponse } from "../fakes/fake-billing"

interface DevSwitches {
  isOffline: boolean
  areUploadsSlow: boolean
  areUploadsFailing: boolean
  storeResponse: StoreResponse
}

/** The faults that the dev menu turns on. */
export const devSwitches = createStore<DevSwitches>(() => ({
  isOffline: false,
  areUploadsSlow: false,
  areUploadsFailing: false,
  storeResponse: "purchased",
}))

/** Returns a network that reports no connection while the `isOffline` switch is on. */
export function createSwitchableNetwork(network: Network): Network {
  function applySwitch(state: NetworkState): NetworkState {
    return { ...state, isConnected: state.isConnected && !devSwitches.getState().isOffline }
  }

  const getState = async (): Promise<NetworkState> => applySwitch(await network.getState())

  return {
    getState,
    subscribe(listener) {
      const unsubscribers = [
        network.subscribe((state) => listener(applySwitch(state))),
        devSwitches.subscribe((state, previous) => {
          if (state.isOffline !== previous.isOffline) void getState().then(listener)
        }),
      ]
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe())
    },
  }
}
