import { act } from "@testing-library/react-native"

/**
 * Suspends each call of the asynchronous method `service[methodName]`. The returned function restores
 * the method, runs the suspended calls and resolves once they have settled.
 */
export function suspendCalls(service, methodName: string) {
  const method = service[methodName]
  const suspendedCalls = []
  service[methodName] = (...args) =>
    new Promise((resolve, reject) => {
      suspendedCalls.push(() => method(...args).then(resolve, reject))
    })

  return async function resumeCalls() {
    service[methodName] = method
    expect(suspendedCalls).not.toHaveLength(0)
    await act(() => Promise.all(suspendedCalls.map((runCall) => runCall())))
  }
}
