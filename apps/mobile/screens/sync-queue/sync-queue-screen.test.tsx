import { PROJECT_DELETED_MESSAGE } from "@acrewatt/domain/projects/project"
import { buildDelete } from "@acrewatt/domain/sync/document-write"
import { act, screen, waitFor } from "@testing-library/react-native"
import { range } from "es-toolkit"
import { openSession } from "@/sync/session"
import { answerSurvey, openForm, pickPhotos } from "@/test-support/form-driver"
import { nativeLocation } from "@/test-support/native-modules/expo-location"
import { setAirplaneMode } from "@/test-support/native-modules/expo-network"
import { buildTestPhoto } from "@/test-support/native-modules/pickers"
import { queueRecord } from "@/test-support/queue-record"
import { openPath, pressButton, pressControl, renderApp, typeText } from "@/test-support/render-app"
import { seedParcel } from "../../../../dev/seed/land/seed-parcel"
import { seedDocuments } from "../../../../dev/seed/seed-documents"
import { seedOrganization } from "../../../../dev/seed/seed-organization"
import { seedProject } from "../../../../dev/seed/seed-project"

const POINT_IN_PARCEL = { latitude: 41.205, longitude: -98.303 }

let organization

beforeAll(async () => {
  organization = await seedOrganization()
})

beforeEach(() => {
  nativeLocation.fix = POINT_IN_PARCEL
})

async function submitOfflineAndOpenQueue() {
  await act(async () => setAirplaneMode(true))
  await pressButton("Submit")
  await pressButton(/^\d items? waiting to sync/)
}

async function queueSurvey(photoCount) {
  const app = await openForm(organization, "Site survey")
  await answerSurvey()
  await pickPhotos(range(photoCount).map(() => buildTestPhoto()))
  await submitOfflineAndOpenQueue()
  return app
}

test("says that waiting work is safe when Sync now finds no connection", async () => {
  await queueSurvey(1)

  await pressButton("Sync now")

  expect(await screen.findByText(/^Still no connection/)).toBeOnTheScreen()
  expect(screen.getByText("Waiting to sync")).toBeOnTheScreen()
})

test("shows 4 of 20 when the link drops after 4 photos", async () => {
  const { services } = await queueSurvey(20)
  const put = jest.spyOn(services.mediaStore, "put").mockImplementation(async () => {
    if (put.mock.calls.length > 4) throw new Error("Connection reset")
  })

  await act(async () => setAirplaneMode(false))

  expect(await screen.findByText(/^Sending failed/)).toBeOnTheScreen()
  expect(await screen.findByText("4 of 20 files uploaded")).toBeOnTheScreen()
})

test("submits a form while 200 records with 600 photos wait on stalled requests", async () => {
  const scope = await seedProject(organization)
  const { services, restartApp } = await renderApp(organization.members.surveyor)
  await act(async () => setAirplaneMode(true))
  const session = await openSession(services)
  for (const _ of range(200)) await queueRecord(session.getState().workspace, scope.projectId, 3)
  session.close()
  jest.spyOn(services.database, "commitBatch").mockReturnValue(new Promise(() => {}))
  await restartApp()
  await act(async () => setAirplaneMode(false))
  await waitFor(() => expect(services.database.commitBatch).toHaveBeenCalled())
  await openPath(`/projects/${scope.projectId}/field`)

  await pressButton("New record")
  await pressButton(/^Landowner visit/)
  await pressControl("radio", "Phone")
  await pressButton("Submit")

  expect(await screen.findByText(/^201 items waiting to sync/)).toBeOnTheScreen()
})

test("says that a draft was not saved when storage is full", async () => {
  const { services } = await openForm(organization, "Issue report")
  const writeFile = jest
    .spyOn(services.fileSystem, "writeFile")
    .mockRejectedValue(new Error("ENOSPC"))

  await typeText("Title", "Loose bolt")
  const banner = await screen
    .findByText(/could not be saved/)
    .finally(() => writeFile.mockRestore())

  expect(banner).toHaveTextContent(/Free some storage/)
})

test("sends a failed upload again on Retry", async () => {
  const { services } = await queueSurvey(1)
  jest.spyOn(services.mediaStore, "put").mockRejectedValueOnce(new Error("Connection reset"))
  await act(async () => setAirplaneMode(false))

  await pressButton("Retry: Site survey")

  expect(await screen.findByText("Nothing is waiting")).toBeOnTheScreen()
})

test("discards a refused record after confirmation", async () => {
  const { scope } = await queueSurvey(1)
  await seedDocuments(scope, [buildDelete("projects", scope.projectId)])
  await act(async () => setAirplaneMode(false))
  await screen.findByText(`Not sent. ${PROJECT_DELETED_MESSAGE}`)

  await pressButton("Discard: Site survey")
  await pressButton("Discard")

  expect(await screen.findByText("Nothing is waiting")).toBeOnTheScreen()
})

test("reports a change to a deleted parcel until it is dismissed", async () => {
  const { scope } = await openForm(organization, "Landowner visit", "landman")
  const parcelId = await seedParcel(scope, { createdBy: organization.members.landman.id })
  await screen.findByText("Parcel 14-220")
  await pressControl("radio", "Phone")
  await pressControl("radio", "Negotiating")
  await submitOfflineAndOpenQueue()
  await seedDocuments(scope, [buildDelete("parcels", parcelId)])
  await act(async () => setAirplaneMode(false))
  await screen.findByText(/^It was deleted before your change arrived/)

  await pressButton("Dismiss")

  expect(await screen.findByText("Nothing is waiting")).toBeOnTheScreen()
})

test("lists a draft whose project has been deleted", async () => {
  const { scope } = await openForm(organization, "Issue report")
  await typeText("Title", "Loose bolt")
  await pressButton("Save draft")
  await pressButton("Back")

  await seedDocuments(scope, [buildDelete("projects", scope.projectId)])
  await pressButton("1 item needs your attention")

  expect(await screen.findByText("Draft: Issue report")).toBeOnTheScreen()
})
