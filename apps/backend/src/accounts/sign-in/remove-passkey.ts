import { idSchema } from "@acrewatt/domain/sync/id-schema"
import Joi from "joi"
import { defineCallable } from "../../core/callable"
import { requireAccount } from "../auth-users"
import { getServerCollection } from "../server-collections"

export const removePasskey = defineCallable(
  Joi.object<{ passkeyId: string }>({ passkeyId: idSchema }),
  async ({ passkeyId }, request) => {
    const { uid } = await requireAccount(request)
    const snapshot = await getServerCollection("passkeys").doc(passkeyId).get()
    if (snapshot.data()?.userId === uid) await snapshot.ref.delete()
  },
)
