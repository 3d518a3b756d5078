import { sum } from "es-toolkit"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Chip } from "@/components/ui/chip"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Stat } from "@/components/ui/stat"
import { Text } from "@/components/ui/text"
import { formatDateTime } from "@/lib/format-date"
import { formatBytes } from "@/lib/format-number"
import type { DownloadState, DownloadStep, OfflineCopy } from "@/sync/offline-download"
import { DownloadSteps } from "./download-steps"

interface DownloadSummaryProps {
  copy: OfflineCopy
  download: DownloadState | undefined
  steps: DownloadStep[]
}

function StatusChip({ copy, isRunning }: { copy: OfflineCopy; isRunning: boolean }): ReactNode {
  if (isRunning) return <Chip tone="info" label="Downloading" />
  if (!copy.receipt) return <Chip label="Not ready for offline" />
  return copy.isOutdated ? (
    <Chip tone="warning" label="Needs an update" />
  ) : (
    <Chip tone="success" label="Ready for offline" />
  )
}

export function DownloadSummary({ copy, download, steps }: DownloadSummaryProps): ReactNode {
  const running = download?.status === "running" ? download : null
  const sizesBytes = { ...copy.sizesBytes, map: running?.map?.sizeBytes ?? copy.sizesBytes.map }
  const storedStepCount = copy.receipt && !copy.isOutdated ? steps.length : 0
  const completedStepCount = running ? steps.indexOf(running.step) : storedStepCount

  return (
    <>
      <View className="gap-2">
        <View className="flex-row flex-wrap items-start justify-between gap-3">
          <Stat label="On this phone" value={formatBytes(sum(Object.values(sizesBytes)))} />
          <StatusChip copy={copy} isRunning={running !== null} />
        </View>
        {running && (
          <ProgressBar
            label="Download"
            fraction={(completedStepCount + (running.map?.progress ?? 0)) / steps.length}
          />
        )}
        {!running && copy.receipt && (
          <Text variant="secondary">{`Downloaded ${formatDateTime(copy.receipt.completedAt)}`}</Text>
        )}
      </View>
      <DownloadSteps
        steps={steps}
        completedStepCount={completedStepCount}
        isRunning={running !== null}
        sizesBytes={sizesBytes}
      />
    </>
  )
}
