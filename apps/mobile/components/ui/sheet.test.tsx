import { PortalHost } from "@rn-primitives/portal"
import { act, render, screen } from "@testing-library/react-native"
import { BackHandler } from "react-native"
import { Sheet } from "./sheet"
import { Text } from "./text"

function Sheets({ openTitle, onClose = jest.fn() }) {
  return (
    <>
      {["Actions", "Delete?"].map((title) => (
        <Sheet
          key={title}
          title={title}
          isOpen={title === openTitle}
          onClose={() => onClose(title)}
        >
          <Text>Content</Text>
        </Sheet>
      ))}
      <PortalHost />
    </>
  )
}

function listAncestors(element) {
  return element.parent ? [element.parent, ...listAncestors(element.parent)] : []
}

test("the back button closes a sheet that has replaced another", () => {
  const addBackListener = jest.spyOn(BackHandler, "addEventListener")
  const onClose = jest.fn()
  render(<Sheets openTitle="Actions" onClose={onClose} />)
  screen.rerender(<Sheets openTitle="Delete?" onClose={onClose} />)
  const [, pressBack] = addBackListener.mock.lastCall

  act(() => void pressBack())

  expect(onClose.mock.calls).toEqual([["Delete?"]])
})

test("no ancestor of the content intercepts a scroll gesture", () => {
  render(<Sheets openTitle="Actions" />)

  const responders = listAncestors(screen.getByText("Content")).filter(({ props }) =>
    props.onStartShouldSetResponder?.(),
  )

  expect(responders.length).toBe(0)
})
