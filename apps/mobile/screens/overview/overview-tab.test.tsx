import { act, screen } from "@testing-library/react-native"
import { requestConfirmation } from "@/lib/confirmation"
import { pressButton, renderApp, typeText } from "@/test-support/render-app"
import { suspendCalls } from "@/test-support/suspend-calls"
import { seedOrganization } from "../../../../dev/seed/seed-organization"
import { seedProject } from "../../../../dev/seed/seed-project"

async function openOverview(role, phase) {
  const organization = await seedOrganization()
  await seedProject(organization, { phase })
  const { services } = await renderApp(organization.members[role])
  await pressButton(/Cedar Ridge/)
  return services
}

test("Mark all done completes every open item of the phase", async () => {
  await openOverview("owner", "screening")

  await pressButton("Mark all done")
  await pressButton("Mark as done")

  expect(await screen.findByText("Ready for Development.")).toBeOnTheScreen()
})

test("an admin moves a project back, and the activity shows the reason", async () => {
  await openOverview("admin", "development")

  await pressButton("More actions")
  await pressButton("Move back a phase")
  await typeText("Reason", "The grid study was withdrawn")
  await pressButton("Move back")

  expect(await screen.findByRole("heading", { name: "Screening" })).toBeOnTheScreen()
  expect(await screen.findByText("“The grid study was withdrawn”")).toBeOnTheScreen()
})

test("a button works again after another confirmation has replaced its own", async () => {
  await openOverview("owner", "screening")
  await pressButton("Mark all done")
  await act(
    async () => void requestConfirmation({ title: "Add?", message: "", confirmLabel: "Add" }),
  )
  await pressButton("Add")

  await pressButton("Mark all done")
  await pressButton("Mark as done")

  expect(await screen.findByText("Ready for Development.")).toBeOnTheScreen()
})

describe("a call that returns after the user has pressed Close", () => {
  async function closeDuringCall() {
    const { functions } = await openOverview("admin", "development")
    await pressButton("More actions")
    await pressButton("Move back a phase")
    await typeText("Reason", "The grid study was withdrawn")
    const resumeCalls = suspendCalls(functions, "call")
    await pressButton("Move back")
    await pressButton("Close")
    return resumeCalls
  }

  test("does not close the screen beneath", async () => {
    const resumeCalls = await closeDuringCall()
    await pressButton("Discard")

    await resumeCalls()

    expect(await screen.findByRole("heading", { name: "Screening" })).toBeOnTheScreen()
  })

  test("closes the unanswered discard prompt", async () => {
    const resumeCalls = await closeDuringCall()
    await screen.findByText("Discard your changes?")

    await resumeCalls()

    expect(screen.queryAllByText("Discard your changes?").length).toBe(0)
  })
})
