import Joi from "joi"
import { buildUpdate } from "../sync/document-write"
import type { Transition } from "../sync/transition"

const MAX_FLIGHT_INTERVAL_DAYS = 3650

export const setFlightInterval: Transition<{ intervalDays: number | null }> = {
  name: "setFlightInterval",
  action: "addDroneFlights",
  inputSchema: Joi.object({
    intervalDays: Joi.number().integer().min(2).max(MAX_FLIGHT_INTERVAL_DAYS).allow(null),
  }),
  listQueries: () => [],
  apply: ({ intervalDays }, { project }) => ({
    writes: [buildUpdate("projects", project.id, { flightIntervalDays: intervalDays })],
    subjectIds: [project.id],
    summary:
      intervalDays === null
        ? "Removed the drone flight interval"
        : `Set drone flights to every ${intervalDays} days`,
  }),
}
