import { seedProject } from "../../dev/seed/seed-project"
import { expect, test } from "../support/fixtures"
import { FormPage } from "../support/form-page"

test("takes an admin's template through a contractor's record to its correction", async ({
  app: adminApp,
  organization,
  openSecondApp,
}) => {
  const { projectId } = await seedProject(organization)
  const contractorApp = await openSecondApp()
  const form = new FormPage(contractorApp)
  await adminApp.signIn(organization.members.admin)
  await contractorApp.signIn(organization.members.contractor)

  await test.step("the admin publishes a template", async () => {
    await adminApp.openPath("/templates")
    await adminApp.pressButton("New template")
    await adminApp.getField("Name").fill("Pile log")
    await adminApp.pressButton("Add field")
    await adminApp.getField("Label").fill("Depth")
    await adminApp.chooseOption("Number")
    await adminApp.getField("Unit").fill("m")
    await adminApp.pressButton("Save field")
    await adminApp.pressButton("Publish")
  })

  await test.step("the contractor starts a draft", async () => {
    await form.openFieldTab()
    await form.startRecord("Pile log")
    await form.setGpsPosition()
    await contractorApp.getField("Depth").fill("24")
  })

  await test.step("the admin publishes version 2 with another unit", async () => {
    await adminApp.pressButton(/^Pile log/)
    await adminApp.pressButton("Edit")
    await adminApp.pressButton(/^Depth/)
    await adminApp.getField("Unit").fill("ft")
    await adminApp.pressButton("Save field")
    await adminApp.pressButton("Publish new version")
    await expect(adminApp.getButton("New template")).toBeVisible()
  })

  await test.step("the reopened draft is submitted and shown with version 1", async () => {
    await contractorApp.page.reload()
    await expect(contractorApp.getField("Depth")).toHaveValue("24")
    await form.submit()
    await adminApp.openPath(`/projects/${projectId}/field`)
    await adminApp.pressButton(/^Pile log.*Submitted/)
    await expect(adminApp.getText("24 m")).toBeVisible()
  })

  await test.step("the admin asks for a correction", async () => {
    await adminApp.pressButton("Ask for correction")
    await adminApp.getField("What needs correcting?").fill("The piles are 3 m long")
    await adminApp.pressButton("Send request")
  })

  await test.step("the contractor's correction is linked to the unchanged original", async () => {
    await form.openFieldTab()
    await contractorApp.pressButton(/^Pile log.*Correction requested/)
    await contractorApp.pressButton("File a correction")
    await contractorApp.getField("Depth").fill("2.4")
    await form.submit()
    await expect(adminApp.getText("Corrected")).toBeVisible()
    await expect(adminApp.getText("24 m")).toBeVisible()
    await adminApp.pressButton(/^See the correction/)
    await expect(adminApp.getText("2.4 m")).toBeVisible()
  })
})
