import { readFileSync } from "node:fs"
import { expect, test } from "vitest"
import { PAPER_COLORS } from "./stylesheet"

test("the paper colours equal the light theme of global.css", () => {
  const css = readFileSync(new URL("../../../global.css", import.meta.url), "utf8")
  const lightTheme = css.slice(css.indexOf("@variant light"), css.indexOf("@variant dark"))

  const entries = [...lightTheme.matchAll(/--color-([\w-]+): (.+);/g)].map((match) =>
    match.slice(1),
  )

  expect(Object.fromEntries(entries)).toMatchObject(PAPER_COLORS)
})
