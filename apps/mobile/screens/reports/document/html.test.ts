import { unescape } from "es-toolkit"
import fc from "fast-check"
import { expect, test } from "vitest"
import { html, renderUserText } from "./html"

test("any text is escaped and reads back unchanged", () => {
  fc.assert(
    fc.property(fc.string(), (text) => {
      const { source } = html`${text}`

      expect(source).not.toMatch(/[<>"']/)
      expect(unescape(source)).toBe(text)
    }),
    { seed: 1, numRuns: 500 },
  )
})

test("nested markup is not escaped twice", () => {
  const name = html`<b>${"Smith & Sons"}</b>`

  expect(html`<p>${[name]}</p>`.source).toBe("<p><b>Smith &amp; Sons</b></p>")
})

test("zero is rendered while null, undefined and false are not", () => {
  expect(html`${[0, null, undefined, false]}`.source).toBe("0")
})

test("a user's line breaks are kept", () => {
  expect(renderUserText("North gate\r\nSouth gate").source).toContain("North gate<br />South gate")
})
