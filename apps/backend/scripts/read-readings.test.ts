import { execFileSync } from "node:child_process"
import { mkdtempSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"
import { expect, onTestFinished, test } from "vitest"

test("accepts a negative offset as a separate argument of --time-zone", () => {
  const directory = mkdtempSync(path.join(tmpdir(), "read-readings-"))
  onTestFinished(() => rmSync(directory, { recursive: true }))
  const filePath = path.join(directory, "scada.csv")
  writeFileSync(filePath, "Time,Power\n2024-03-24 08:10,5")
  const scriptPath = path.join(import.meta.dirname, "run-command.js")

  const output = execFileSync(
    process.execPath,
    [scriptPath, "read-readings", filePath, "--time-zone", "-06:00", "--column", "Power"],
    { encoding: "utf8" },
  )

  expect(JSON.parse(output)).toEqual([{ at: "2024-03-24T14:10:00.000Z", value: 5 }])
})
