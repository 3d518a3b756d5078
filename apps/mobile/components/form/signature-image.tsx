import type { Signature } from "@acrewatt/domain/forms/field-record"
import type { ReactNode } from "react"
import { View } from "react-native"
import Svg, { Path } from "react-native-svg"
import { useThemeColors } from "@/hooks/use-theme-colors"

/** Fills its parent. */
export function SignatureStrokes({ signature }: { signature: Signature }): ReactNode {
  const { foreground } = useThemeColors()
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox={`0 0 ${signature.width} ${signature.height}`}>
        <Path
          d={signature.path}
          fill="none"
          stroke={foreground}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  )
}

export function SignatureImage({ signature }: { signature: Signature }): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label="Signed"
      className="h-28 rounded-xl border border-border bg-card"
    >
      <SignatureStrokes signature={signature} />
    </View>
  )
}
