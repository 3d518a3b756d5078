import { type Ref, useImperativeHandle } from "react"
import { View } from "react-native"

/** Receives what the app sends to the page. */
export const postMessage = jest.fn()

export function WebView({ ref, ...props }: { ref: Ref<unknown> }) {
  useImperativeHandle(ref, () => ({ postMessage }))
  return <View {...props} />
}
