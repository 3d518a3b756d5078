import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { Parser } from "htmlparser2"
import { decodeText } from "../decode-text"
import type { ReadOptions } from "./feature-layer"

/** Characters parsed between two progress reports. */
const CHUNK_LENGTH = 32_768
const MAX_DEPTH = 500

export interface XmlElement {
  /** Without a namespace prefix. */
  name: string
  attributes: Record<string, string>
  text: string
  children: XmlElement[]
}

/** Returns true when it has used `element`, which is then left out of the children of `parent`. */
type ElementHandler = (element: XmlElement, parent: XmlElement) => boolean

/**
 * Calls `handleElement` as each element ends, so that a large file never exists as one tree. Like
 * Google Earth, it accepts undeclared prefixes and bare ampersands. It expands no DTD entities.
 */
export async function streamXmlElements(
  bytes: Uint8Array,
  handleElement: ElementHandler,
  { encoding, onProgress }: ReadOptions,
): Promise<void> {
  const text = decodeText(bytes, findLegacyEncoding(bytes) ?? encoding).replaceAll("\r\n", "\n")
  const ancestors: XmlElement[] = []
  let current: XmlElement = { name: "", attributes: {}, text: "", children: [] }

  const parser = new Parser(
    {
      onopentag: (name, attributes) => {
        if (ancestors.push(current) > MAX_DEPTH) throw buildMalformedXmlError()
        current = { name: name.slice(name.indexOf(":") + 1), attributes, text: "", children: [] }
      },
      ontext: (data) => {
        current.text += data
      },
      onclosetag: () => {
        const element = current
        current = ancestors.pop() ?? current
        if (!handleElement(element, current)) current.children.push(element)
      },
    },
    { xmlMode: true },
  )
  for (let offset = 0; offset < text.length; offset += CHUNK_LENGTH) {
    await onProgress?.(offset / text.length)
    parser.write(text.slice(offset, offset + CHUNK_LENGTH))
  }
  if (ancestors.length > 0) throw buildMalformedXmlError()
}

export function listChildren(element: XmlElement, name: string): XmlElement[] {
  return element.children.filter((child) => child.name === name)
}

export function listDescendants(element: XmlElement, name: string): XmlElement[] {
  return element.children.flatMap((child) =>
    child.name === name ? child : listDescendants(child, name),
  )
}

/** Returns the trimmed text of the first child called `name`, or `""`. */
export function getChildText(element: XmlElement, name: string): string {
  return element.children.find((child) => child.name === name)?.text.trim() ?? ""
}

/** A declared Unicode encoding is often wrong, and the byte-order mark decides that case anyway. */
function findLegacyEncoding(bytes: Uint8Array): string | undefined {
  const declaration = String.fromCharCode(...bytes.subarray(0, 200))
  return /<\?xml[^>]*encoding=["'](?!utf)([\w-]+)/i.exec(declaration)?.[1]
}

function buildMalformedXmlError(): UserFacingError {
  return new UserFacingError("This file is incomplete or not valid XML. Export it again.")
}
