import { PortalHost } from "@rn-primitives/portal"
import { act, fireEvent, render, screen, waitFor, within } from "@testing-library/react-native"
import Plus from "lucide-react-native/icons/plus"
import { AccessibilityInfo, BackHandler } from "react-native"
import { GestureDetector } from "react-native-gesture-handler"
import { useKeyboardState } from "react-native-keyboard-controller"
import { TextPromptSheet } from "@/components/text-prompt-sheet"
import { pressButton, typeText } from "@/test-support/render-app"
import { Button } from "./button"
import { ConfirmationHost } from "./confirmation-host"
import { IconButton } from "./icon-button"
import { ListRow } from "./list-row"
import { Sheet } from "./sheet"
import { SheetHost } from "./sheet-host"
import { Text } from "./text"

function Sheets({ openTitles, onClose = jest.fn() }) {
  return (
    <SheetHost>
      <Text role="heading">Screen</Text>
      {["Actions", "Delete?"].map((title) => (
        <Sheet
          key={title}
          title={title}
          isOpen={openTitles.includes(title)}
          onClose={() => onClose(title)}
        >
          <Text>Content</Text>
        </Sheet>
      ))}
    </SheetHost>
  )
}

function listAncestors(element) {
  return element.parent ? [element.parent, ...listAncestors(element.parent)] : []
}

test("the back button closes a sheet that has replaced another", () => {
  const addBackListener = jest.spyOn(BackHandler, "addEventListener")
  const onClose = jest.fn()
  render(<Sheets openTitles={["Actions"]} onClose={onClose} />)
  screen.rerender(<Sheets openTitles={["Delete?"]} onClose={onClose} />)
  const [, pressBack] = addBackListener.mock.lastCall

  act(() => void pressBack())

  expect(onClose.mock.calls).toEqual([["Delete?"]])
})

test.each([
  ["closes the sheet", false, 1],
  ["keeps the sheet open while the keyboard is visible", true, 0],
])("a tap on the backdrop %s", (_title, isVisible, expectedCloseCount) => {
  const onClose = jest.fn()

  jest.mocked(useKeyboardState).withImplementation(
    (selector) => selector({ isVisible, height: 300 }),
    () => {
      render(<Sheets openTitles={["Actions"]} onClose={onClose} />)
      fireEvent.press(screen.UNSAFE_getByProps({ accessible: false, tabIndex: -1 }))
    },
  )

  expect(onClose).toHaveBeenCalledTimes(expectedCloseCount)
})

describe("touches are blocked for a limited time", () => {
  function getBlockerCounts() {
    const countBlockers = (scope) => scope.queryAllByTestId("touch-blocker").length
    const sheetCount = countBlockers(within(screen.UNSAFE_getByType(PortalHost)))
    return { sheet: sheetCount, screen: countBlockers(screen) - sheetCount }
  }

  function waitUntilUnblocked(target) {
    return waitFor(() => expect(getBlockerCounts()[target]).toBe(0))
  }

  test.each([
    ["sheet", "it opens", [], ["Actions"]],
    ["sheet", "it replaces another", ["Actions"], ["Delete?"]],
    ["screen", "the last sheet closes", ["Actions"], []],
    ["sheet", "the one above it closes", ["Actions", "Delete?"], ["Actions"]],
  ])("on a %s after %s", async (target, _event, initialTitles, openTitles) => {
    render(<Sheets openTitles={initialTitles} />)
    await waitUntilUnblocked("sheet")

    screen.rerender(<Sheets openTitles={openTitles} />)

    expect(getBlockerCounts()[target]).toBe(1)
    await waitUntilUnblocked(target)
  })

  async function tapControl(control) {
    render(<SheetHost>{control}</SheetHost>)
    await waitUntilUnblocked("screen")
    fireEvent.press(screen.getByRole("button"), { nativeEvent: { pageX: 100, pageY: 700 } })
  }

  test.each([
    ["Button", Button, { label: "Save" }],
    ["IconButton", IconButton, { icon: Plus, label: "Add" }],
    ["ListRow", ListRow, { title: "Silt fence down" }],
  ])("around a tap on %s", async (_name, Control, props) => {
    await tapControl(<Control {...props} onPress={jest.fn()} />)

    const expectedArea = { left: 68, top: 668, width: 64, height: 64 }
    expect(screen.getByTestId("touch-blocker")).toHaveStyle(expectedArea)
    await waitUntilUnblocked("screen")
  })

  test("except around a tap on a repeatable button", async () => {
    await tapControl(<IconButton isRepeatable icon={Plus} label="Increase" onPress={jest.fn()} />)

    expect(getBlockerCounts().screen).toBe(0)
  })
})

describe("with a text field", () => {
  const onClose = jest.fn()

  function Prompt({ isOpen }) {
    return (
      <SheetHost>
        <TextPromptSheet
          isOpen={isOpen}
          title="Reject"
          fieldLabel="Reason"
          submitLabel="Save"
          onClose={onClose}
        />
        <ConfirmationHost />
      </SheetHost>
    )
  }

  beforeEach(async () => {
    jest.spyOn(BackHandler, "addEventListener")
    render(<Prompt isOpen />)
    await typeText("Reason", "Too steep")
  })

  test.each([
    ["the close button", () => fireEvent.press(screen.getByLabelText("Close"))],
    [
      "the backdrop",
      () => fireEvent.press(screen.UNSAFE_getByProps({ accessible: false, tabIndex: -1 })),
    ],
    ["the back button", () => jest.mocked(BackHandler).addEventListener.mock.lastCall[1]()],
    [
      "a drag",
      () =>
        screen
          .UNSAFE_getByType(GestureDetector)
          .props.gesture.handlers.onEnd({ translationY: 200 }),
    ],
  ])("%s asks, and keeps the typed text on refusal", async (_title, dismissSheet) => {
    await act(async () => void dismissSheet())
    await pressButton("Keep editing")

    expect(onClose).not.toHaveBeenCalled()
    expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Too steep")
  })

  test("closes once the user discards the typed text", async () => {
    await pressButton("Close")
    await pressButton("Discard")

    expect(onClose).toHaveBeenCalledTimes(1)
  })

  test("cancels the unanswered prompt when a pending save closes the sheet", async () => {
    await pressButton("Close")
    await screen.findByText("Discard your changes?")

    screen.rerender(<Prompt isOpen={false} />)

    expect(screen.queryByText("Discard your changes?")).not.toBeOnTheScreen()
  })

  test("closes without asking if the text equals its initial value", async () => {
    await typeText("Reason", "")

    await pressButton("Close")

    expect(onClose).toHaveBeenCalledTimes(1)
  })
})

test("a screen reader reaches only the topmost sheet", () => {
  render(<Sheets openTitles={["Actions", "Delete?"]} />)

  expect(screen.getByRole("heading")).toHaveTextContent("Delete?")
})

test("a screen reader reaches the screen again once the sheet has closed", () => {
  render(<Sheets openTitles={["Actions"]} />)

  screen.rerender(<Sheets openTitles={[]} />)

  expect(screen.getByRole("heading")).toHaveTextContent("Screen")
})

test("the title takes the screen reader's focus", async () => {
  const sendEvent = jest.mocked(AccessibilityInfo).sendAccessibilityEvent.mockClear()

  render(<Sheets openTitles={["Actions"]} />)

  await waitFor(() =>
    expect(sendEvent.mock.calls.map(([view, type]) => [view.props.role, type])).toEqual([
      ["heading", "focus"],
    ]),
  )
})

test("no ancestor of the content intercepts a scroll gesture", () => {
  render(<Sheets openTitles={["Actions"]} />)

  const responders = listAncestors(screen.getByText("Content")).filter(({ props }) =>
    props.onStartShouldSetResponder?.(),
  )

  expect(responders.length).toBe(0)
})
