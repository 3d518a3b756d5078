import { calendarDateSchema } from "@acrewatt/domain/calendar-date-schema"
import { idSchema } from "@acrewatt/domain/sync/id-schema"
import { initializeApp } from "firebase-admin/app"
import { requireOrganization } from "../src/accounts/organization-writes"
import { setPlan } from "../src/accounts/subscription/plan-writes"
// Sets an organisation's plan with Application Default Credentials.
import { reportFailure } from "./report-failure"

const USAGE = "Usage: npm run set-plan -- <orgId> <expiry date as YYYY-MM-DD>"

async function main(): Promise<void> {
  const [orgId, expiryDate, ...extraArguments] = process.argv.slice(2)
  if (!orgId || !expiryDate || extraArguments.length > 0) throw new Error(USAGE)
  if (idSchema.validate(orgId).error) throw new Error(`orgId is not a valid id, received ${orgId}`)
  if (calendarDateSchema.validate(expiryDate).error) {
    throw new Error(`The expiry date must be a real date as YYYY-MM-DD, received ${expiryDate}`)
  }
  // Required, so that the command never falls back to whichever project the credentials name.
  const projectId = process.env.GOOGLE_CLOUD_PROJECT || process.env.GCLOUD_PROJECT
  if (!projectId) throw new Error("GOOGLE_CLOUD_PROJECT must be set to the Firebase project id")

  initializeApp({ projectId })
  const { name } = await requireOrganization(orgId)
  const planStatus = await setPlan(orgId, Date.parse(`${expiryDate}T23:59:59.999Z`))
  console.log(`${name}: planStatus is ${planStatus}, with expiry at the end of ${expiryDate} UTC`)
}

await main().catch(reportFailure)
