import { differenceInHours } from "date-fns"
import * as logger from "firebase-functions/logger"
import { onSchedule, type ScheduleFunction } from "firebase-functions/v2/scheduler"
import type { Scope } from "../core/documents"
import { getPendingPurges, PURGE_OPTIONS, type PurgeDependencies, purgeScope } from "./purge-scope"

/** A purge is repeated for this long, because a running upload can finish after the deletion. */
const PURGE_PERIOD_HOURS = 24

/** Purges closed organisations and deleted projects. The next run continues this one. */
export function defineFinishDeletions(dependencies: PurgeDependencies): ScheduleFunction {
  return onSchedule({ schedule: "every 60 minutes", ...PURGE_OPTIONS }, async (event) => {
    const { docs } = await getPendingPurges().get()
    for (const pendingPurge of docs) {
      try {
        await purgeScope(pendingPurge.data() as Scope, dependencies)
        const ageHours = differenceInHours(event.scheduleTime, pendingPurge.createTime.toDate())
        if (ageHours >= PURGE_PERIOD_HOURS) await pendingPurge.ref.delete()
      } catch (error) {
        logger.error(`Cannot purge scope ${pendingPurge.id}`, error)
      }
    }
  })
}
