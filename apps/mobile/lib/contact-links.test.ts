import { expect, test } from "vitest"
import { buildEmailUrl, buildPhoneUrl } from "./contact-links"

test.each([
  ["(308) 555-0142", "tel:3085550142"],
  ["+44 (0)20 7946 0958", "tel:+442079460958"],
  ["0241/555 0142", "tel:02415550142"],
  ["0241 / 555 0142", "tel:02415550142"],
  ["Cell 308.555.0142 ext. 12", "tel:3085550142"],
  ["308 555 0142 / 308 555 0199", "tel:3085550142"],
  ["308-555-0142/308-555-0199", "tel:3085550142"],
])("dials %s as %s", (phone, expectedUrl) => {
  expect(buildPhoneUrl("tel", phone)).toBe(expectedUrl)
})

test("keeps the reserved characters of an address out of the mail headers", () => {
  expect(buildEmailUrl("dale?cc=x&y@example.com")).toBe("mailto:dale%3Fcc%3Dx%26y@example.com")
})
