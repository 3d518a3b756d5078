/** With fewer digits, a slash separates an area code and not two numbers. */
const MIN_TWO_NUMBER_DIGIT_COUNT = 14

/** Dials the first number in `phone`, without an extension or a note that follows it. */
export function buildPhoneUrl(scheme: "tel" | "sms", phone: string): string {
  const [numbers = ""] = /\+?\d[\d\s()./\u2010-\u2015-]*/.exec(phone) ?? []
  const hasTwoNumbers = numbers.replace(/\D/g, "").length >= MIN_TWO_NUMBER_DIGIT_COUNT
  const number = hasTwoNumbers ? numbers.replace(/\/.*/, "") : numbers
  // "+44 (0)20" holds a trunk prefix that is not dialled after a country code.
  return `${scheme}:${number.replace(/^(\+\d+\s*)\(0\)/, "$1").replace(/[^\d+]/g, "")}`
}

/** Encodes `email`, so that it cannot add a header to the message. */
export function buildEmailUrl(email: string): string {
  return `mailto:${encodeURIComponent(email).replace("%40", "@")}`
}
