import { strToU8 } from "fflate"
import { readTables } from "../read-tables"

export async function readTextTable(...lines) {
  const [table] = await readTables(strToU8(lines.join("\n")))
  return table
}
