export interface NetworkState {
  isConnected: boolean
  isCellular: boolean
}

export interface Network {
  getState: () => Promise<NetworkState>
  /** Calls `listener` when the state changes and when the app returns to the foreground. */
  subscribe: (listener: (state: NetworkState) => void) => () => void
}
