import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import {
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
  HttpsError,
  onCall,
} from "firebase-functions/v2/https"
import type Joi from "joi"

export type Callable<Result = void> = CallableFunction<unknown, Promise<Result>>

/** The app shows `userMessage` unchanged. */
export function buildRefusal(code: FunctionsErrorCode, userMessage: string): HttpsError {
  return new HttpsError(code, userMessage, { userMessage })
}

/**
 * Defines a callable function. Keys of `schema` are required unless marked optional, and a
 * `UserFacingError` from `handleCall` reaches the user as `failed-precondition`.
 */
export function defineCallable<Data, Result>(
  schema: Joi.ObjectSchema<Data>,
  handleCall: (data: Data, request: CallableRequest<unknown>) => Promise<Result>,
  options: CallableOptions = {},
): Callable<Result> {
  return onCall(options, async (request) => {
    const validation = schema.validate(request.data, { presence: "required" })
    if (validation.error) throw new HttpsError("invalid-argument", validation.error.message)
    try {
      return await handleCall(validation.value, request)
    } catch (error) {
      throw error instanceof UserFacingError
        ? buildRefusal("failed-precondition", error.message)
        : error
    }
  })
}
