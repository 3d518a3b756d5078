import { oneTimeCodeSchema, phoneNumberSchema } from "@acrewatt/domain/accounts/account-fields"
import { getFirestore } from "firebase-admin/firestore"
import Joi from "joi"
import { defineCallable } from "../../core/callable"
import { requireVerifiedUser } from "../auth-users"
import { getServerDocument } from "../server-collections"
import { redeemCode } from "./one-time-codes"
import { getVerificationPurpose, queryPhoneNumbers } from "./phone-numbers"

/** Replaces the caller's number. A number that another user had verified passes to the caller. */
export const confirmPhoneNumber = defineCallable(
  Joi.object<{ phoneNumber: string; code: string }>({
    phoneNumber: phoneNumberSchema,
    code: oneTimeCodeSchema,
  }),
  async ({ phoneNumber, code }, request) => {
    const { id: userId } = await requireVerifiedUser(request)
    await redeemCode({ purpose: getVerificationPurpose(userId), address: phoneNumber }, code)
    await getFirestore().runTransaction(async (transaction) => {
      const previousNumbers = await transaction.get(queryPhoneNumbers(userId))
      for (const { ref } of previousNumbers.docs) transaction.delete(ref)
      transaction.set(getServerDocument("phoneNumbers", phoneNumber), { userId, phoneNumber })
    })
  },
)
