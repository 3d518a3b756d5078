import Joi from "joi"
import { defineCallable } from "../../core/callable"
import { requireAuth } from "../../core/caller"
import { deleteMatches } from "../server-collections"
import { queryPhoneNumbers } from "./phone-numbers"

export const removePhoneNumber = defineCallable(Joi.object({}), async (_, request) => {
  await deleteMatches(queryPhoneNumbers(requireAuth(request).uid))
})
