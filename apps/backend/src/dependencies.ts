/** What differs between production and development. An entry point hands it in. */
export interface BackendDependencies {
  /** Holds one subdirectory for each region dataset. */
  regionsDirectory: string
}
