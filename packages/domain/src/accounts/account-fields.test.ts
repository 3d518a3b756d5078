import { expect, test } from "vitest"
import {
  displayNameSchema,
  emailSchema,
  oneTimeCodeSchema,
  phoneNumberSchema,
} from "./account-fields"
import { formatInvitationCode, invitationCodeSchema } from "./invitation"

test("an email address is trimmed and put in lower case", () => {
  expect(emailSchema.validate(" Ian@Sandhill.Energy ")).toEqual({ value: "ian@sandhill.energy" })
})

test.each(["ana", "ana@sandhill", "ana@a.com, ray@a.com", "ana@a.com\nBcc: ray@a.com"])(
  "%j is not an email address",
  (text) => {
    expect(emailSchema.validate(text).error?.message).toContain("Enter an email address")
  },
)

test.each([
  ["+1 (402) 555-0142", "+14025550142"],
  ["001.402.555.0142", "+14025550142"],
  ["\u202a+1\u00a0402\u2011555\u20110142\u202c", "+14025550142"],
  ["+44 (0)20 7946 0958", "+442079460958"],
])("the phone number %j is read as %s", (text, expected) => {
  expect(phoneNumberSchema.validate(text)).toEqual({ value: expected })
})

test.each(["402 555 0142", "+1 402", "+14025550142@other.test"])(
  "the phone number %j is refused with an example",
  (text) => {
    expect(phoneNumberSchema.validate(text).error?.message).toContain("country code")
  },
)

test("a one-time code keeps its leading zeros", () => {
  expect(oneTimeCodeSchema.validate("004219")).toEqual({ value: "004219" })
})

test("whitespace is removed from a one-time code", () => {
  expect(oneTimeCodeSchema.validate(" 004 219\n")).toEqual({ value: "004219" })
})

test("a name becomes one line", () => {
  expect(displayNameSchema.validate(" Ana\r\n Reyes ")).toEqual({ value: "Ana Reyes" })
})

test("a name of 81 characters is refused with the limit", () => {
  expect(displayNameSchema.validate("a".repeat(81)).error?.message).toContain("at most 80")
})

test.each([
  formatInvitationCode("7K2M9XQ4HT10"),
  " 7k2m 9xq4 ht10 ",
  "7K2M\u20139XQ4\u2013HTlO",
  "acrewatt://join/7K2M9XQ4HT10",
  "https://app.example.com/join/7K2M9XQ4HT10?source=mail",
])("the invitation code is read from %j", (text) => {
  expect(invitationCodeSchema.validate(text)).toEqual({ value: "7K2M9XQ4HT10" })
})
