import { getMetresPerPoint, type MapCamera } from "@acrewatt/domain/maps/viewport"
import type { ReactNode } from "react"
import { View } from "react-native"
import { type StoreApi, useStore } from "zustand"
import { Text } from "@/components/ui/text"
import { useUnitSystem } from "@/hooks/use-workspace"
import { getMapScale } from "./map-scale"

export function ScaleBar({ cameraStore }: { cameraStore: StoreApi<MapCamera> }): ReactNode {
  const { label, width } = getMapScale(useStore(cameraStore, getMetresPerPoint), useUnitSystem())
  return (
    <View
      accessible
      role="img"
      aria-label={`Scale: ${label}`}
      className="rounded-md bg-card px-1.5 pt-0.5 pb-1.5"
    >
      <Text className="text-xs">{label}</Text>
      <View className="h-0.5 bg-foreground" style={{ width }} />
    </View>
  )
}
