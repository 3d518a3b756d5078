import type { SignInMethods } from "@acrewatt/domain/accounts/sign-in-methods"
import { pick, sortBy } from "es-toolkit"
import Joi from "joi"
import { defineCallable } from "../../core/callable"
import { requireAccount } from "../auth-users"
import { queryPasskeys } from "./passkeys"
import { queryPhoneNumbers } from "./phone-numbers"

export const getSignInMethods = defineCallable(
  Joi.object({}),
  async (_, request): Promise<SignInMethods> => {
    const { uid } = await requireAccount(request)
    const [phoneNumbers, passkeys] = await Promise.all([
      queryPhoneNumbers(uid).get(),
      queryPasskeys(uid).get(),
    ])
    const summaries = passkeys.docs.map((snapshot) => ({
      id: snapshot.id,
      ...pick(snapshot.data(), ["deviceName", "createdAt"]),
    }))
    return {
      phoneNumber: phoneNumbers.docs[0]?.data().phoneNumber ?? null,
      passkeys: sortBy(summaries, ["createdAt"]),
    }
  },
)
