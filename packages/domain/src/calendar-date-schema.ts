import { isValid, parseISO } from "date-fns"
import Joi from "joi"
import { CALENDAR_DATE_PATTERN } from "./calendar-date"

/** A `CalendarDate` that exists. The pattern alone accepts 30 February. */
export const calendarDateSchema = Joi.string()
  .pattern(CALENDAR_DATE_PATTERN)
  .custom((date: string, helpers) =>
    isValid(parseISO(date)) ? date : helpers.error("any.invalid"),
  )
