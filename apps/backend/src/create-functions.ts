import { initializeApp } from "firebase-admin/app"
import { createAccountFunctions } from "./accounts/functions"
import type { BackendDependencies } from "./dependencies"
import { createDocumentFunctions } from "./documents/functions"
import { createFormFunctions } from "./forms/functions"
import { createIssueFunctions } from "./issues/functions"
import { createLandFunctions } from "./land/functions"
import { createLifecycleFunctions } from "./lifecycle/functions"
import { createMediaFunctions } from "./media/functions"
import { createOperationFunctions } from "./operation/functions"
import { createScreeningFunctions } from "./screening/functions"
import { createSummaryFunctions } from "./summaries/functions"

/** Returns every Cloud Function by its deployed name. */
export function createFunctions(dependencies: BackendDependencies): object {
  initializeApp()
  return {
    ...createAccountFunctions(dependencies),
    ...createScreeningFunctions(dependencies),
    ...createLandFunctions(),
    ...createFormFunctions(),
    ...createIssueFunctions(),
    ...createLifecycleFunctions(dependencies),
    ...createDocumentFunctions(),
    ...createMediaFunctions(dependencies),
    ...createOperationFunctions(),
    ...createSummaryFunctions(),
  }
}
