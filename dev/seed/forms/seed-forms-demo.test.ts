import { findAnswerError } from "@acrewatt/domain/forms/answer-validation"
import { listVisibleFields, pickVisibleAnswers } from "@acrewatt/domain/forms/answers"
import { findTemplate } from "@acrewatt/domain/forms/template-catalog"
import { mapValues } from "es-toolkit"
import { expect, test } from "vitest"
import { TEST_USER_NAMES } from "../../test-logins"
import { DEMO_TEMPLATE } from "./construction-records"
import { buildRecordFields } from "./demo-record"
import { listDemoRecords } from "./seed-forms-demo"

test("holds only records that their form could have submitted", () => {
  const members = mapValues(TEST_USER_NAMES, (_name, role) => ({ id: role }))
  const records = listDemoRecords({ members }).map((record) => buildRecordFields(record, "admin"))

  expect(records.length).toBeGreaterThan(100)
  for (const record of records) {
    const { fields } = findTemplate([DEMO_TEMPLATE], record)
    for (const field of listVisibleFields(fields, record.values))
      expect(findAnswerError(field, record.values[field.key])).toBeUndefined()
    expect(pickVisibleAnswers(fields, record.values)).toEqual(record.values)
  }
})
