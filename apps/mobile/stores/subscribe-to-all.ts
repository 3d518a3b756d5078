interface Subscribable {
  subscribe: (listener: () => void) => () => void
}

/** Calls `listener` when any of `sources` changes, until the returned function is called. */
export function subscribeToAll(sources: Subscribable[], listener: () => void): () => void {
  const unsubscribers = sources.map((source) => source.subscribe(listener))
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe())
}
