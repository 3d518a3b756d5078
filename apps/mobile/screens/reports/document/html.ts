import { escape } from "es-toolkit"

/** Text beyond either limit may continue on the next page. */
const MAX_UNBROKEN_LENGTH = 800
const MAX_UNBROKEN_LINE_COUNT = 12

/** Only the `html` tag creates one, so a value from the database can never pass as markup. */
class Markup {
  constructor(readonly source: string) {}
}

export type { Markup }

/** Strings are text. `null`, `undefined` and `false` render nothing. */
export type Content = Markup | string | number | null | undefined | false | readonly Content[]

function toSource(content: Content): string {
  if (content instanceof Markup) return content.source
  if (content === null || content === undefined || content === false) return ""
  return typeof content === "object" ? content.map(toSource).join("") : escape(String(content))
}

/** A template tag that escapes every value that is not `Markup`. Attributes must be quoted. */
export function html(literals: TemplateStringsArray, ...values: Content[]): Markup {
  return new Markup(
    literals.reduce((source, literal, index) => source + toSource(values[index - 1]) + literal),
  )
}

/** Renders a user's text with its line breaks and in its own writing direction. */
export function renderUserText(text: string): Markup {
  const lines = text.trim().split(/\r\n?|\n/)
  const isLong = text.length > MAX_UNBROKEN_LENGTH || lines.length > MAX_UNBROKEN_LINE_COUNT
  return html`<div dir="auto" class="${isLong && "long-text"}">
    ${lines.map((line, index) => [index > 0 && html`<br />`, line])}
  </div>`
}
