import { expect, test } from "vitest"
import { projectDetailsSchema } from "./project-schema"

const validDetails = {
  name: "Sand Creek",
  technology: "solar",
  capacityMw: 120,
  boundary: { type: "Polygon", coordinates: [] },
  timeZone: "America/Chicago",
}

test.each([{ name: "x".repeat(80) }, { capacityMw: 0.1 }, { capacityMw: 5000 }])(
  "accepts the limit %j",
  (changes) => {
    expect(projectDetailsSchema.validate({ ...validDetails, ...changes }).error).toBeUndefined()
  },
)

test.each([
  [{ name: "   " }, "Enter a name of up to 80 characters"],
  [{ name: "x".repeat(81) }, "Enter a name of up to 80 characters"],
  [{ technology: null }, "Choose a technology"],
  [{ capacityMw: 0.09 }, "Enter a capacity from 0.1 to 5000 MW"],
  [{ capacityMw: 5000.1 }, "Enter a capacity from 0.1 to 5000 MW"],
  [{ capacityMw: Number.NaN }, "Enter a capacity from 0.1 to 5000 MW"],
  [{ boundary: null }, "Draw or import the boundary"],
])("refuses %j", (changes, expectedMessage) => {
  const { error } = projectDetailsSchema.validate({ ...validDetails, ...changes })

  expect(error?.message).toBe(expectedMessage)
})
