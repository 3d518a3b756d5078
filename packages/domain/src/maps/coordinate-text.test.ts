import fc from "fast-check"
import { expect, test } from "vitest"
import { parseCoordinates, parseDegrees } from "./coordinate-text"

test.each([
  "41.2075, -98.3125",
  "41.2075,-98.3125",
  "41.2075 -98.3125",
  " (41.20750, −98.31250) ",
  "41.2075\t-98.3125",
  "41,2075; -98,3125",
  "41,2075, -98,3125",
  "41,2075 -98,3125",
  "41.2075° N, 98.3125° W",
  "98.3125w 41.2075n",
  `41°12'27"N 98°18'45"W`,
  "41° 12′ 27″ N, 98° 18′ 45″ W",
  "41°12’27”N 98°18’45”W",
  "N 41° 12.450' W 098° 18.750'",
  "41 12 27, -98 18 45",
])("reads %j as the same position", (text) => {
  const point = parseCoordinates(text)

  expect(point.latitude).toBeCloseTo(41.2075, 8)
  expect(point.longitude).toBeCloseTo(-98.3125, 8)
})

test("applies the sign to the minutes of an angle below one degree", () => {
  expect(parseCoordinates("-0 30, -0 15")).toEqual({ latitude: -0.5, longitude: -0.25 })
})

test.each([
  ["", "Enter a latitude and a longitude"],
  ["41.2075", "Enter a latitude and a longitude"],
  ["41,20", "Enter a latitude and a longitude"],
  ["41° 12'", "Enter a latitude and a longitude"],
  ["41.2, -98.3, 600", "Enter a latitude and a longitude"],
  ["41.2, 8.3 12", "Enter a latitude and a longitude"],
  ["41.2 N, -98.3 W", "Enter a latitude and a longitude"],
  ["-98.3125, 41.2075", "The latitude comes first"],
  ["41.2, 198.3", "The longitude is between"],
  ["41.2 N, 18.3 S", "one east or west"],
  ["41 72 00 N, 98 18 45 W", "less than 60"],
])("refuses %j with the cause", (text, expectedMessage) => {
  expect(() => parseCoordinates(text)).toThrow(expectedMessage)
})

test.each([
  [`98°18'45"W`, -98.3125],
  ["north", null],
])("reads the single angle %j as %j", (text, expectedDegrees) => {
  expect(parseDegrees(text)).toBe(expectedDegrees)
})

test("reads back any position written in decimal degrees", () => {
  const createMicrodegreeArbitrary = (limit: number) =>
    fc.integer({ min: -limit * 1e6, max: limit * 1e6 })

  fc.assert(
    fc.property(createMicrodegreeArbitrary(90), createMicrodegreeArbitrary(180), (north, east) => {
      const point = { latitude: north / 1e6, longitude: east / 1e6 }
      const text = `${point.latitude.toFixed(6)}, ${point.longitude.toFixed(6)}`
      expect(parseCoordinates(text)).toEqual(point)
    }),
    { seed: 1 },
  )
})
