import { strToU8, zipSync } from "fflate"

const MS_PER_DAY = 86_400_000
const UNIX_EPOCH_SERIAL = 25_569

function buildCell(value, reference) {
  if (value instanceof Date) {
    return `<c r="${reference}" s="1"><v>${value.getTime() / MS_PER_DAY + UNIX_EPOCH_SERIAL}</v></c>`
  }
  return typeof value === "number"
    ? `<c r="${reference}"><v>${value}</v></c>`
    : `<c r="${reference}" t="inlineStr"><is><t>${value}</t></is></c>`
}

function buildSheet(rows) {
  const rowElements = rows.map((cells, rowIndex) => {
    const cellElements = cells.map((value, columnIndex) =>
      buildCell(value, `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`),
    )
    return `<row r="${rowIndex + 1}">${cellElements.join("")}</row>`
  })
  return `<worksheet><sheetData>${rowElements.join("")}</sheetData></worksheet>`
}

/** Returns an .xlsx file. `rowsBySheetName` holds rows of at most 26 texts, numbers and dates. */
export function buildWorkbook(rowsBySheetName) {
  const names = Object.keys(rowsBySheetName)
  const worksheetType =
    "http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet"
  const sheets = names.map(
    (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="r${index}"/>`,
  )
  const relationships = names.map(
    (_, index) =>
      `<Relationship Id="r${index}" Type="${worksheetType}" Target="sheet${index}.xml"/>`,
  )
  const parts = {
    "xl/workbook.xml": `<workbook xmlns:r="r"><sheets>${sheets.join("")}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships>${relationships.join("")}</Relationships>`,
    "xl/styles.xml": `<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>`,
    ...Object.fromEntries(
      names.map((name, index) => [`xl/sheet${index}.xml`, buildSheet(rowsBySheetName[name])]),
    ),
  }
  return zipSync(
    Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])),
    { level: 1 },
  )
}
