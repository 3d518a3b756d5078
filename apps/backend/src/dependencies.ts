/** What differs between production and development. An entry point hands it in. */
export interface BackendDependencies {
  /** Holds one subdirectory for each region dataset. */
  regionsDirectory: string
  /** Removes a project's original files from the media vendor. It can be called repeatedly. */
  removeProjectMedia: (orgId: string, projectId: string) => Promise<void>
}
