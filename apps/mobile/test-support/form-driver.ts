// Steps that the component tests of Form fill share. For Jest.
import type { Role } from "@acrewatt/domain/accounts/user"
import { act, screen, waitFor } from "@testing-library/react-native"
import { State } from "react-native-gesture-handler"
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils"
import type { Services } from "@/services/services"
import type { SeededOrganization } from "../../../dev/seed/seed-organization"
import { seedProject } from "../../../dev/seed/seed-project"
import { queryDocuments, type Scope } from "../../backend/src/core/documents"
import { nativePickers, type TestFile } from "./native-modules/pickers"
import { openPath, pressButton, pressControl, renderApp, typeText } from "./render-app"

/** Signs in and opens a form from the Field tab of a new project. */
export async function openForm(
  organization: SeededOrganization,
  templateName: string,
  role: Role = "surveyor",
  serviceOverrides: Partial<Services> = {},
) {
  const scope = await seedProject(organization)
  const app = await renderApp(organization.members[role], serviceOverrides)
  await openPath(`/projects/${scope.projectId}/field`)
  await screen.findByText("No field records yet")
  await pressButton("New record")
  await pressButton(new RegExp(`^${templateName}`))
  await screen.findByLabelText("Submit")
  return { ...app, scope }
}

export async function pickPhotos(files: TestFile[]) {
  nativePickers.nextFiles = files
  await pressButton("Add: Site photos")
  await pressButton("Choose from library")
  await waitFor(() => expect(screen.getByLabelText("Submit")).toBeEnabled())
}

/** Gives the required answers of the site survey, except its location and photos. */
export async function answerSurvey() {
  await pressControl("radio", "Firm")
  await typeText("Access road width", "6,5")
  await pressButton("Tap to sign: Signature")
  await screen.findByLabelText("Signature pad")
  await act(async () =>
    fireGestureHandler(getByGestureTestId("signature-pad"), [
      { state: State.BEGAN, x: 10, y: 10 },
      { state: State.ACTIVE, x: 20, y: 30 },
      { x: 90, y: 60 },
      { state: State.END },
    ]),
  )
  await pressButton("Done")
}

export function waitForServerRecord(scope: Scope) {
  return waitFor(
    async () => {
      const records = await queryDocuments(scope, "records", {
        field: "projectId",
        value: scope.projectId,
      })
      expect(records).toHaveLength(1)
      return records[0]!
    },
    { interval: 250 },
  )
}
