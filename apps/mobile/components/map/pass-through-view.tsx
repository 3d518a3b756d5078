import type { ReactNode } from "react"
import { StyleSheet, View, type ViewProps } from "react-native"

/** Lays out controls over a map, and passes the touches between them to the map. */
export function PassThroughView({ style, ...props }: ViewProps): ReactNode {
  return <View style={[styles.passThrough, style]} {...props} />
}

const styles = StyleSheet.create({ passThrough: { pointerEvents: "box-none" } })
