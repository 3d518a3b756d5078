import { getBoundingBoxPolygon } from "@acrewatt/geo/bounding-box"
import { seedParcel } from "../../dev/seed/land/seed-parcel"
import { seedSite, UNCOVERED_OUTLINE } from "../../dev/seed/screening/seed-site"
import { seedProject } from "../../dev/seed/seed-project"
import { expect, test } from "../support/fixtures"
import { FormPage } from "../support/form-page"

/**
 * A solar site of 1,826 m by 1,331 m on two equal parcels, of which the west one is signed. With a
 * 15 m setback and 0.59 MW/ha, that one secures 67.8 MW and both secure 138 MW.
 */
async function seedHalfSignedSite(organization) {
  const { owner, landman } = organization.members
  const scope = await seedProject(organization, {
    technology: "solar",
    boundary: UNCOVERED_OUTLINE,
  })
  await seedSite(scope, owner.id, { geometry: UNCOVERED_OUTLINE })
  await seedParcel(scope, {
    createdBy: owner.id,
    parcelNumber: "14-110",
    leaseStatus: "signed",
    geometry: getBoundingBoxPolygon([-101.02, 35, -101.01, 35.012]),
  })
  await seedParcel(scope, {
    createdBy: owner.id,
    assigneeId: landman.id,
    leaseStatus: "negotiating",
    geometry: getBoundingBoxPolygon([-101.01, 35, -101, 35.012]),
  })
  return scope
}

test("a lease that a landman signs offline raises the owner's secured capacity", async ({
  app: landman,
  openSecondApp,
  organization,
}) => {
  const { projectId } = await seedHalfSignedSite(organization)
  const owner = await openSecondApp()
  await owner.signIn(organization.members.owner)
  await owner.openPath(`/projects/${projectId}/parcels`)
  await landman.signIn(organization.members.landman)
  await landman.pressButton("My work")
  await landman.pressButton(/1 parcel assigned/)
  await expect(landman.getButton(/14-220.*Negotiating.*\+70\.1/)).toBeVisible()
  await landman.goOffline()

  const form = new FormPage(landman)
  await landman.pressButton(/14-220/)
  await landman.pressButton("Lease form")
  await form.chooseAnswer("Lease status", "Signed")
  await form.setGpsPosition({ latitude: 35.006, longitude: -101.005 })
  await form.submit()
  await landman.pressButton("Back")

  await expect(landman.getButton(/14-220.*Signed.*Waiting to sync/)).toBeVisible()
  await expect(landman.getText("138 of 180 MW")).toBeVisible()
  await expect(owner.getText("67.8 of 180 MW")).toBeVisible()

  await landman.goOnline()

  await expect(owner.getButton(/14-220.*Signed/)).toBeVisible()
  await expect(owner.getText("138 of 180 MW")).toBeVisible()
})

test("an issue goes from raised to closed between its reporter and a contractor", async ({
  app: reporter,
  openSecondApp,
  organization,
}) => {
  const { projectId } = await seedProject(organization)
  const contractor = await openSecondApp()
  await contractor.signIn(organization.members.contractor)
  await reporter.signIn(organization.members.surveyor)
  await reporter.openPath(`/projects/${projectId}/issues`)

  const form = new FormPage(reporter)
  await reporter.pressButton("Raise issue")
  await reporter.getField("Title").fill("Silt fence down")
  await form.chooseAnswer("Priority", "High")
  await form.addPhotos("Photos", 1)
  await form.setGpsPosition()
  await form.submit()
  await reporter.pressButton(/Silt fence down.*To do.*High/)
  await reporter.pressButton(/^Assigned to/)
  await reporter.chooseOption(/Luis Herrera/)
  await expect(reporter.getText("Assigned to Luis Herrera")).toBeVisible()
  await expect(reporter.getText(/waiting to sync/i)).toHaveCount(0)

  await expect(contractor.getText("1 open issue")).toBeVisible()
  await contractor.pressButton("My work")
  await contractor.pressButton(/Silt fence down/)
  await expect(contractor.getButton(/^Photo:/)).toBeVisible()
  await contractor.getField("Add a comment").fill("Trenched in again.")
  await contractor.pressButton("Post comment")
  await contractor.pressButton("Ready for review")

  await expect(reporter.getText("Trenched in again.")).toBeVisible()
  await expect(reporter.getButton("Send back")).toBeVisible()
  await reporter.pressButton("Close issue")

  await expect(contractor.getButton("Reopen issue")).toBeVisible()
  await contractor.pressButton("Back")
  await expect(contractor.getText("Nothing is waiting for you")).toBeVisible()
  await contractor.pressButton("Back")
  await expect(contractor.getButton(/Cedar Ridge/)).not.toContainText("open issue")
})
