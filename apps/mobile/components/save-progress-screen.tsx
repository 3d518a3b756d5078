import type { ReactNode } from "react"
import { View } from "react-native"
import { useStore } from "zustand"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { Text } from "@/components/ui/text"
import { formatSaveProgress, saveProgressStore } from "@/lib/save-each"

export function useHasSaveProgress(): boolean {
  return useStore(saveProgressStore, (progress) => progress !== null)
}

/** Replaces a list during `saveEach`, which would otherwise render its rows again for each item. */
export function SaveProgressScreen({ title }: { title: string }): ReactNode {
  const progress = useStore(saveProgressStore)
  if (!progress) return null

  return (
    <Screen>
      <ScreenHeader title={title} />
      <View className="flex-1 justify-center gap-3 px-8 pb-24">
        <Text variant="heading" className="text-center tabular-nums">
          {formatSaveProgress(progress)}
        </Text>
        <ProgressBar label="Saving" fraction={progress.savedCount / progress.itemCount} />
        <Text variant="secondary" className="text-center">
          Keep Acrewatt open until this is done.
        </Text>
      </View>
    </Screen>
  )
}
