import { toCountyPolygon, toCountyPosition } from "../../dev/seed/demo-projects"
import { seedSite, UNCOVERED_OUTLINE } from "../../dev/seed/screening/seed-site"
import { seedProject } from "../../dev/seed/seed-project"
import { expect, test } from "../support/fixtures"
import { MapPage } from "../support/map-page"

// oxfmt-ignore
const CONCAVE_BOUNDARY = toCountyPolygon([[0, 0], [4, 0], [4, 4], [2, 1.5], [0, 4]])
// oxfmt-ignore
const OUTSIDE_OUTLINES = {
  "with a vertex outside the boundary": [[1, 0.5], [5, 0.5], [1, 1]],
  "whose edge leaves a concave boundary": [[0.3, 3], [2, 0.5], [3.7, 3]],
}

for (const [description, offsets] of Object.entries(OUTSIDE_OUTLINES)) {
  test(
    `refuses a site ${description}`,
    { tag: "@acceptance-02" },
    async ({ app, organization }) => {
      const { projectId } = await seedProject(organization, { boundary: CONCAVE_BOUNDARY })
      await app.signIn(organization.members.owner)
      await app.openPath(`/projects/${projectId}/sites`)
      await app.pressButton("Draw a site")

      await new MapPage(app).addPoints(offsets.map(toCountyPosition))

      await expect(app.getText(/outside boundary/)).toBeVisible()
      await expect(app.getButton("Save")).toBeDisabled()
    },
  )
}

test(
  "scores a site with a slope of 5%, the grid at 10 km and no overlap as 78",
  { tag: "@acceptance-03" },
  async ({ app, organization }) => {
    const { owner } = organization.members
    const scope = await seedProject(organization, { boundary: UNCOVERED_OUTLINE })
    await seedSite(scope, owner.id, {
      geometry: UNCOVERED_OUTLINE,
      manualMetrics: { slopePct: 5, gridDistanceKm: 10, protectedOverlapPct: 0 },
    })
    await app.signIn(owner)
    await app.openPath(`/projects/${scope.projectId}/sites`)

    await app.pressButton(/East Bench/)

    await expect(app.page.getByRole("img", { name: "Score 78 of 100" })).toBeVisible()
    await expect(app.getText("3 of 5 metrics")).toBeVisible()
    await expect(app.getButton("Slope, 5%, scores 67")).toBeVisible()
    await expect(app.getButton("Distance to grid, 10 km, scores 67")).toBeVisible()
    await expect(app.getButton("Protected land, 0%, scores 100")).toBeVisible()
  },
)
