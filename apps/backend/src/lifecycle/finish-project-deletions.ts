import * as logger from "firebase-functions/logger"
import { onSchedule, type ScheduleFunction } from "firebase-functions/v2/scheduler"
import type { Scope } from "../core/documents"
import { getPendingPurges, type PurgeDependencies, purgeProject } from "./purge-project"

/**
 * Completes interrupted deletions, which the owner cannot retry once the project is a tombstone.
 */
export function defineFinishProjectDeletions(dependencies: PurgeDependencies): ScheduleFunction {
  return onSchedule({ schedule: "every 60 minutes", timeoutSeconds: 540 }, async () => {
    const { docs } = await getPendingPurges().get()
    for (const pendingPurge of docs) {
      await purgeProject(pendingPurge.data() as Scope, dependencies).catch((error) =>
        logger.error(`Cannot purge project ${pendingPurge.id}`, error),
      )
    }
  })
}
