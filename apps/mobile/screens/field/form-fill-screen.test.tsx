import { act, fireEvent, screen } from "@testing-library/react-native"
import { AppState, Linking } from "react-native"
import { LOCATION_TIMEOUT_MS } from "@/lib/location-tracker"
import { answerSurvey, openForm, pickPhotos, waitForServerRecord } from "@/test-support/form-driver"
import { nativeLocation } from "@/test-support/native-modules/expo-location"
import { setAirplaneMode } from "@/test-support/native-modules/expo-network"
import { nativeMap } from "@/test-support/native-modules/maplibre"
import { buildTestPhoto, nativePickers } from "@/test-support/native-modules/pickers"
import { openPath, pressButton, pressControl, renderApp, typeText } from "@/test-support/render-app"
import { COUNTY_CENTER } from "../../../../dev/seed/demo-projects"
import { seedParcel } from "../../../../dev/seed/land/seed-parcel"
import { seedOrganization } from "../../../../dev/seed/seed-organization"
import { seedProject } from "../../../../dev/seed/seed-project"

let organization

beforeAll(async () => {
  organization = await seedOrganization()
})

test("queues a survey in airplane mode and uploads it on reconnection @acceptance-04", async () => {
  nativeLocation.fix = COUNTY_CENTER
  const { scope } = await openForm(organization, "Site survey")
  await act(async () => setAirplaneMode(true))
  await answerSurvey()
  await pickPhotos([buildTestPhoto("north.jpg"), buildTestPhoto("south.jpg")])

  await pressButton("Submit")
  await pressButton("Waiting to sync")
  await act(async () => setAirplaneMode(false))

  expect(await screen.findByText("Submitted")).toBeOnTheScreen()
  expect(await screen.findByText("2 of 2 files uploaded")).toBeOnTheScreen()
  expect((await waitForServerRecord(scope)).values).toMatchObject({
    groundCondition: "Firm",
    roadWidthM: 6.5,
  })
})

test("highlights a required photo field and does not submit @acceptance-05", async () => {
  nativeLocation.fix = COUNTY_CENTER
  await openForm(organization, "Site survey")
  await answerSurvey()

  await pressButton("Submit")

  expect(await screen.findByRole("alert")).toHaveTextContent("Add at least 1 photo")
  await pressButton("Close")
  expect(await screen.findByText("Draft · 1")).toBeOnTheScreen()
})

test("names the limits of a number in feet for a user who has chosen US units", async () => {
  const scope = await seedProject(organization)
  await renderApp(organization.members.surveyor)
  await openPath("/settings")
  await pressControl("radio", "US")
  await screen.findByText("Acres, feet and miles")
  await openPath(`/projects/${scope.projectId}/form?templateId=site-survey`)
  await typeText("Access road width", "120")

  await pressButton("Submit")

  expect(await screen.findByText("Enter a number from 3.29 to 98.42 ft")).toBeOnTheScreen()
})

test("saves a manual pin when location is denied @acceptance-10", async () => {
  nativeLocation.isGranted = false
  const point = { latitude: 41.21, longitude: -98.32 }
  const { scope } = await openForm(organization, "Landowner visit", "landman")
  await screen.findByText("Location access is off")

  await pressButton("Drop a pin: Location")
  await nativeMap.moveTo(point)
  await pressButton("Use this location")
  await pressControl("radio", "Phone")
  await pressButton("Submit")

  expect((await waitForServerRecord(scope)).location).toEqual({
    ...point,
    source: "manual",
    accuracyM: null,
  })
})

test("takes a fix once location has been allowed in Settings", async () => {
  nativeLocation.isGranted = false
  await openForm(organization, "Issue report")
  await pressButton("Open Settings")
  expect(jest.mocked(Linking).openSettings.mock.calls).toHaveLength(1)

  Object.assign(nativeLocation, { isGranted: true, fix: COUNTY_CENTER })
  const [, onAppStateChange] = jest.mocked(AppState).addEventListener.mock.calls.at(-1)
  await act(async () => onAppStateChange("active"))

  expect(await screen.findByText("± 4 m")).toBeOnTheScreen()
})

test("offers a manual pin when location is switched off", async () => {
  nativeLocation.isEnabled = false

  await openForm(organization, "Issue report")

  expect(await screen.findByText("Location is switched off")).toBeOnTheScreen()
  expect(screen.getByLabelText("Drop a pin: Location")).toBeOnTheScreen()
})

test("offers a manual pin when the GPS search times out", async () => {
  const setTimeoutSpy = jest.spyOn(globalThis, "setTimeout")
  await openForm(organization, "Issue report")
  const [onTimeout] = setTimeoutSpy.mock.calls.findLast(
    ([, delayMs]) => delayMs === LOCATION_TIMEOUT_MS,
  )
  setTimeoutSpy.mockRestore()

  await act(async () => onTimeout())

  expect(screen.getByText("No accurate GPS fix yet")).toBeOnTheScreen()
  expect(screen.getByLabelText("Drop a pin: Location")).toBeOnTheScreen()
})

test("records a fix accurate to 800 m only when the user accepts it", async () => {
  nativeLocation.fix = { ...COUNTY_CENTER, accuracy: 800 }
  await openForm(organization, "Issue report")
  await screen.findByText("Current fix: ± 800 m")
  expect(screen.getByText("0 of 3 required answers")).toBeOnTheScreen()

  await pressButton("Use this rough fix")

  expect(screen.getByText("1 of 3 required answers")).toBeOnTheScreen()
})

test("reopens a draft with the photo taken while the app was terminated", async () => {
  const { restartApp } = await openForm(organization, "Site survey")
  await typeText("Access road width", "12,")
  nativePickers.isCameraSuspended = true
  await pressButton("Add: Site photos")
  await pressButton("Take a photo")

  nativePickers.pendingFiles = [buildTestPhoto("pending.jpg")]
  await restartApp()

  expect(await screen.findByLabelText("Photo: pending.jpg")).toBeOnTheScreen()
  expect(screen.getByLabelText("Access road width")).toHaveDisplayValue("12,")
})

test("leaves a photo field unmet when the picked files are missing or empty", async () => {
  await openForm(organization, "Site survey")

  await pickPhotos([
    { ...buildTestPhoto("missing.jpg"), content: null },
    { ...buildTestPhoto("empty.jpg"), content: "" },
  ])

  expect(await screen.findByRole("alert")).toHaveTextContent(
    /missing.jpg could not be added.*empty.jpg is empty/,
  )
  expect(screen.getByText("0 of 5 required answers")).toBeOnTheScreen()
})

test("offers the library when the camera is denied", async () => {
  Object.assign(nativePickers, {
    isCameraGranted: false,
    nextFiles: [buildTestPhoto("library.jpg")],
  })
  await openForm(organization, "Issue report")
  await pressButton("Add: Photos")
  await pressButton("Take a photo")
  await screen.findByText("Camera access is off")

  await pressButton("Choose from library")

  expect(await screen.findByLabelText("Photo: library.jpg")).toBeOnTheScreen()
})

test("files one record when Submit is tapped twice", async () => {
  nativeLocation.fix = COUNTY_CENTER
  await openForm(organization, "Landowner visit")
  await pressControl("radio", "Phone")
  const submitButton = screen.getByLabelText("Submit")

  await act(async () => {
    fireEvent.press(submitButton)
    fireEvent.press(submitButton)
  })

  expect(await screen.findByText("Submitted · 1")).toBeOnTheScreen()
})

test("uploads a video and a document with the record", async () => {
  nativeLocation.fix = COUNTY_CENTER
  await openForm(organization, "Site survey")
  await answerSurvey()
  await pickPhotos([buildTestPhoto()])

  nativePickers.nextFiles = [{ name: "walk.mp4", mimeType: "video/mp4", content: "frames" }]
  await pressButton("Add: Walk-through video")
  await pressButton("Record a video")
  await screen.findByLabelText("Video: walk.mp4")
  nativePickers.nextFiles = [{ name: "plat.pdf", mimeType: "application/pdf", content: "%PDF" }]
  await pressButton("Attach a file: Sketches and survey files")
  await screen.findByText("plat.pdf")
  await pressButton("Submit")
  await pressButton("Submitted")

  expect(await screen.findByText("3 of 3 files uploaded")).toBeOnTheScreen()
})

test("marks a photo as on this phone only in a build without a MediaStore", async () => {
  nativeLocation.fix = COUNTY_CENTER
  await openForm(organization, "Site survey", "surveyor", { mediaStore: null })
  await answerSurvey()
  await pickPhotos([buildTestPhoto()])

  await pressButton("Submit")

  expect(await screen.findByText("Files on this phone only")).toBeOnTheScreen()
})

test("unlinks a correction from the parcel when its pin is moved out of that parcel", async () => {
  nativeLocation.fix = { latitude: 41.205, longitude: -98.303 }
  const { scope } = await openForm(organization, "Landowner visit", "landman")
  await seedParcel(scope, { createdBy: organization.members.landman.id })
  await screen.findByText("Parcel 14-220")
  await pressControl("radio", "Phone")
  await pressButton("Submit")
  await pressButton("Submitted")
  await pressButton("More actions")
  await pressButton("File a correction")

  await pressButton(/^GPS position/)
  await pressButton("Drop a pin")
  await nativeMap.moveTo({ latitude: 41.19, longitude: -98.33 })
  await pressButton("Use this location")

  expect(await screen.findByText("Choose the parcel")).toBeOnTheScreen()
})

test("starts a daily report from the previous one", async () => {
  nativeLocation.fix = COUNTY_CENTER
  await openForm(organization, "Daily construction report", "contractor")
  await pressControl("checkbox", "Piles")
  await typeText("Crew on site", "42")
  await typeText("Shift length", "10")
  await pressControl("radio", "Clear")
  await pressControl("radio", "No")
  await pressButton("Submit")

  await pressButton("New record")
  await pressButton("Daily construction report")
  await pressButton(/^Start from my previous report/)

  expect(screen.getByLabelText("Crew on site")).toHaveDisplayValue("42")
  expect(screen.getByText("5 of 6 required answers")).toBeOnTheScreen()
})

test("deletes a draft after confirmation", async () => {
  await openForm(organization, "Issue report")
  await typeText("Title", "Loose bolt")

  await pressButton("More actions")
  await pressButton("Delete draft")
  await pressButton("Delete")

  expect(await screen.findByText("No field records yet")).toBeOnTheScreen()
})
