import Joi from "joi"
import { defineCallable } from "../../core/callable"
import { requireAccount } from "../auth-users"
import { deleteMatches } from "../server-collections"
import { queryPhoneNumbers } from "./phone-numbers"

export const removePhoneNumber = defineCallable(Joi.object({}), async (_, request) => {
  const { uid } = await requireAccount(request)
  await deleteMatches(queryPhoneNumbers(uid))
})
