import { Parser } from "htmlparser2"
import type { FeatureProperties } from "./feature-layer"
import { getChildText, listChildren, listDescendants, type XmlElement } from "./xml-elements"

export function readKmlProperties(placemark: XmlElement): FeatureProperties {
  const properties: FeatureProperties = {}
  const name = getChildText(placemark, "name")
  if (name !== "") properties.name = name

  const description = getChildText(placemark, "description")
  if (/<table/i.test(description)) Object.assign(properties, readAttributeTable(description))
  else if (description !== "") properties.description = description

  for (const extendedData of listChildren(placemark, "ExtendedData")) {
    for (const data of listChildren(extendedData, "Data")) {
      if (data.attributes.name) properties[data.attributes.name] = getChildText(data, "value")
    }
    for (const data of listDescendants(extendedData, "SimpleData")) {
      if (data.attributes.name) properties[data.attributes.name] = data.text.trim()
    }
  }
  return properties
}

/** ArcGIS writes a feature's attributes only as two-column rows of an HTML table. */
function readAttributeTable(html: string): FeatureProperties {
  const properties: FeatureProperties = {}
  let cells: string[] = []
  const parser = new Parser({
    onopentagname: (name) => {
      if (name === "tr") cells = []
      if (name === "td" || name === "th") cells.push("")
    },
    ontext: (text) => {
      if (cells.length > 0) cells[cells.length - 1] += text
    },
    onclosetag: (name) => {
      if (name !== "tr") return
      const [key, value = ""] = cells.map((cell) => cell.trim())
      if (key && cells.length === 2) properties[key] = value === "<Null>" ? null : value
      cells = []
    },
  })
  parser.end(html)
  return properties
}
