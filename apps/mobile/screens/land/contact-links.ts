/** Dials the first number in `phone`, without an extension or a note that follows it. */
export function buildPhoneUrl(scheme: "tel" | "sms", phone: string): string {
  const [number = ""] = /\+?\d[\d\s()./\u2010-\u2015-]*/.exec(phone.split(" / ")[0] ?? "") ?? []
  // "+44 (0)20" holds a trunk prefix that is not dialled after a country code.
  return `${scheme}:${number.replace(/^(\+\d+\s*)\(0\)/, "$1").replace(/[^\d+]/g, "")}`
}

/** Encodes `email`, so that it cannot add a header to the message. */
export function buildEmailUrl(email: string): string {
  return `mailto:${encodeURIComponent(email).replace("%40", "@")}`
}
