import { createStore } from "zustand/vanilla"
import type { Network, NetworkState } from "@/services/network"

export interface FakeNetwork extends Network {
  setState: (state: Partial<NetworkState>) => void
}

export function createFakeNetwork(): FakeNetwork {
  const store = createStore<NetworkState>(() => ({ isConnected: true, isCellular: false }))
  return {
    getState: async () => store.getState(),
    subscribe: store.subscribe,
    setState: store.setState,
  }
}
