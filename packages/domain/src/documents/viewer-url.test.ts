import { expect, test } from "vitest"
import { hasSameOrigin, parseViewerUrl } from "./viewer-url"

test.each(["https://viewer.test/m/7", " HTTPS://Viewer.test/m/7\n", "viewer.test/m/7"])(
  "reads %j as an https link",
  (text) => {
    expect(parseViewerUrl(text)).toBe("https://viewer.test/m/7")
  },
)

test.each([
  "",
  "our model",
  "http://viewer.test",
  "file:///model.glb",
  "javascript:void(0)",
  "https://name@viewer.test",
])("refuses the link %j", (text) => {
  expect(parseViewerUrl(text)).toBeNull()
})

test("refuses a link that is too long to store", () => {
  expect(parseViewerUrl(`https://viewer.test/${"m".repeat(2000)}`)).toBeNull()
})

test("another path has the same origin", () => {
  expect(hasSameOrigin("https://viewer.test/help", "https://viewer.test/m/7")).toBe(true)
})

test.each([
  "http://viewer.test",
  "https://viewer.test:8443",
  "https://viewer.test.other.test",
  "about:blank",
  "",
])("%j has a different origin", (url) => {
  expect(hasSameOrigin(url, "https://viewer.test/m/7")).toBe(false)
})
