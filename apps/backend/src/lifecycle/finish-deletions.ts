import * as logger from "firebase-functions/logger"
import { onSchedule, type ScheduleFunction } from "firebase-functions/v2/scheduler"
import type { Scope } from "../core/documents"
import { getPendingPurges, PURGE_OPTIONS, type PurgeDependencies, purgeScope } from "./purge-scope"

/** Purges closed organisations and interrupted project deletions. The next run continues this one. */
export function defineFinishDeletions(dependencies: PurgeDependencies): ScheduleFunction {
  return onSchedule({ schedule: "every 60 minutes", ...PURGE_OPTIONS }, async () => {
    const { docs } = await getPendingPurges().get()
    for (const pendingPurge of docs) {
      await purgeScope(pendingPurge.data() as Scope, dependencies).catch((error) =>
        logger.error(`Cannot purge scope ${pendingPurge.id}`, error),
      )
    }
  })
}
