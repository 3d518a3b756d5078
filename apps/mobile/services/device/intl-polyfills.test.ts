import { TZDate, tzOffset } from "@date-fns/tz"
import { format } from "date-fns"
import { beforeAll, expect, test, vi } from "vitest"

vi.mock("expo-localization", () => ({ getCalendars: () => [{ timeZone: "America/Chicago" }] }))

const TIME_ZONES = Intl.supportedValuesOf("timeZone")

/** The polyfills load on the members of Intl that Hermes has on iOS. */
beforeAll(async () => {
  const { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales } = Intl
  Reflect.deleteProperty(NumberFormat.prototype, "formatToParts")
  vi.stubGlobal("Intl", { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales })
  await import("./intl-polyfills")
})

test("reports the device's time zone", () => {
  expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe("America/Chicago")
})

test.each([
  ["UTC", "2027-01-08T12:00Z", 0],
  ["Europe/London", "2027-01-08T12:00Z", 0],
  ["America/Chicago", "2027-03-14T07:59Z", -360],
  ["America/Chicago", "2027-03-14T08:00Z", -300],
  ["America/Chicago", "2060-07-01T12:00Z", -300],
  ["America/St_Johns", "2027-01-08T12:00Z", -210],
  ["Asia/Kolkata", "2027-01-08T12:00Z", 330],
  ["Pacific/Auckland", "2027-01-08T12:00Z", 780],
  ["Etc/GMT+6", "2027-01-08T12:00Z", -360],
  ["-06:00", "2027-01-08T12:00Z", -360],
])("gives %s at %s an offset of %d minutes", (timeZone, time, expectedOffset) => {
  expect(tzOffset(timeZone, new Date(time))).toBe(expectedOffset)
})

test("knows every time zone that a browser can give a project", () => {
  const time = new Date("2027-01-08T12:00Z")

  expect(TIME_ZONES.filter((timeZone) => Number.isNaN(tzOffset(timeZone, time)))).toEqual([])
})

test("dates 00:30 in Auckland on that day", () => {
  const time = new TZDate(Date.parse("2027-01-08T00:30+13:00"), "Pacific/Auckland")

  expect(format(time, "yyyy-MM-dd HH:mm")).toBe("2027-01-08 00:30")
})
