import { publishTemplate } from "./publish-template"
import { reviewRecord } from "./review-record"
import { setTemplateArchived } from "./set-template-archived"

export function createFormFunctions(): object {
  return { publishTemplate, setTemplateArchived, reviewRecord }
}
