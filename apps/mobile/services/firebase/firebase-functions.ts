import { type Functions, httpsCallable } from "firebase/functions"
import type { CloudFunctions } from "@/services/cloud-functions"
import { throwConvertedError } from "./convert-error"

export function createFirebaseFunctions(functions: Functions): CloudFunctions {
  return {
    async call<Result>(name: string, data: object, timeoutMs?: number): Promise<Result> {
      const callFunction = httpsCallable<object, Result>(functions, name, { timeout: timeoutMs })
      const response = await callFunction(data).catch(throwConvertedError)
      return response.data
    },
  }
}
