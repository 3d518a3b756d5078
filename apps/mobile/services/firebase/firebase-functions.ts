import { type Functions, httpsCallable } from "firebase/functions"
import type { CloudFunctions } from "@/services/cloud-functions"
import { throwConvertedError } from "./convert-error"

export function createFirebaseFunctions(functions: Functions): CloudFunctions {
  return {
    async call<Result>(name: string, data: object): Promise<Result> {
      const callFunction = httpsCallable<object, Result>(functions, name)
      const response = await callFunction(data).catch(throwConvertedError)
      return response.data
    },
  }
}
