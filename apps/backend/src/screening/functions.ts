import type { BackendDependencies } from "../dependencies"
import { defineGetProjectConstraints } from "./get-project-constraints"
import { defineGetSlopeWindows } from "./get-slope-windows"
import { defineScreenSite } from "./screen-site"
import { setSiteStatus } from "./set-site-status"

export function createScreeningFunctions({ regionsDirectory }: BackendDependencies): object {
  return {
    screenSite: defineScreenSite(regionsDirectory),
    getProjectConstraints: defineGetProjectConstraints(regionsDirectory),
    getSlopeWindows: defineGetSlopeWindows(regionsDirectory),
    setSiteStatus,
  }
}
