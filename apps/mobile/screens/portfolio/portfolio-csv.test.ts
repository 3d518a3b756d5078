import { buildEntry } from "@acrewatt/domain/portfolio/test-support/build-entry"
import { getBoundingBoxPolygon } from "@acrewatt/geo/bounding-box"
import { expect, test } from "vitest"
import { writePortfolioCsv } from "./portfolio-csv"

async function exportLines(fields) {
  const entry = buildEntry({
    boundary: getBoundingBoxPolygon([-98.4, 41.1, -98.2, 41.3]),
    timeZone: "America/Chicago",
    createdAt: Date.UTC(2027, 0, 2, 3),
    ...fields,
  })
  const bytes = await writePortfolioCsv([{ ...entry, phaseDayCount: 7 }])
  return new TextDecoder().decode(bytes).trim().split("\r\n")
}

test("a project is one row with its figures and position", async () => {
  expect(await exportLines({ capacityMw: 180.5, openIssueCount: 2 })).toEqual([
    '"Project","Technology","Capacity (MW)","Phase","In phase since","Days in phase","Checklist items done","Checklist items","Open issues","Assets","Unhealthy assets","Latitude","Longitude"',
    '"Cedar Ridge","Wind",180.5,"Screening","2027-01-01",7,0,4,2,0,0,41.2,-98.3',
  ])
})

test("the start of the phase is a date in the project's time zone", async () => {
  const [, row] = await exportLines({ timeZone: "Pacific/Auckland" })

  expect(row).toContain('"2027-01-02"')
})

test("a project name that looks like a formula stays text", async () => {
  const [, row] = await exportLines({ name: '=HYPERLINK("x")' })

  expect(row.split(",")[0]).toBe(`"'=HYPERLINK(""x"")"`)
})
