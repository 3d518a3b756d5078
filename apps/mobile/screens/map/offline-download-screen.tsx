import type { Project } from "@acrewatt/domain/projects/project"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { getBoundingBox } from "@acrewatt/geo/bounding-box"
import type { StaticScreenProps } from "@react-navigation/native"
import { compact, uniq } from "es-toolkit"
import Download from "lucide-react-native/icons/download"
import { type ReactNode, useMemo, useState } from "react"
import { MissingItemScreen } from "@/components/load-states"
import { MapCard } from "@/components/map/map-card"
import { createBoundaryOverlay } from "@/components/map/overlays/boundary-overlay"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { BottomBar, Screen, ScreenScrollView } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { Panel } from "@/components/ui/section"
import { ListSkeleton } from "@/components/ui/skeleton"
import { Text } from "@/components/ui/text"
import { SwitchRow } from "@/components/ui/toggle-rows"
import { useAction } from "@/hooks/use-action"
import { useProject } from "@/hooks/use-documents"
import { useServices } from "@/hooks/use-services"
import { useThemeColors } from "@/hooks/use-theme-colors"
import { useIsOffline } from "@/hooks/use-workspace"
import { requestConfirmation } from "@/lib/confirmation"
import { getErrorMessage } from "@/lib/error-message"
import { DOWNLOAD_STEPS } from "@/sync/offline-download"
import { DownloadSummary } from "./download-summary"
import { useOfflineDownload } from "./use-offline-download"

function ProjectDownload({ project }: { project: Project }): ReactNode {
  const {
    offlineMaps,
    styleUrls: { street, streetDark, satellite },
  } = useServices().map
  const colors = useThemeColors()
  const isOffline = useIsOffline()
  const { copy, download, startDownload, removeCopy } = useOfflineDownload(project)
  const [satelliteChoice, setSatelliteChoice] = useState<boolean>()
  const overlays = useMemo(
    () => [createBoundaryOverlay(project.boundary, colors)],
    [project.boundary, colors],
  )

  const includesSatellite =
    satelliteChoice ?? copy?.receipt?.styleUrls.some((url) => url === satellite) ?? false
  const styleUrls = offlineMaps
    ? uniq(compact([street, streetDark, includesSatellite && satellite]))
    : []
  const hasBaseMap = styleUrls.length > 0
  const steps = DOWNLOAD_STEPS.filter((step) => step !== "map" || hasBaseMap)

  const remove = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: "Remove this download?",
      message: `${project.name} will need a connection to open. Your drafts and unsent work stay on this phone.`,
      confirmLabel: "Remove download",
      isDestructive: true,
    })
    if (isConfirmed) await removeCopy()
  })

  return (
    <Screen>
      <ScreenHeader title="Download for offline" subtitle={project.name} />
      <ScreenScrollView className="gap-4">
        {isOffline && <Banner message="You are offline. Downloading needs a connection." />}
        {download?.status === "failed" && (
          <Banner tone="danger" message={getErrorMessage(download.error)} />
        )}
        <MapCard
          label="Map of the project"
          bounds={getBoundingBox(project.boundary)}
          overlays={overlays}
          className="h-40"
        />
        {copy ? (
          <DownloadSummary copy={copy} download={download} steps={steps} />
        ) : (
          <ListSkeleton rowCount={3} />
        )}
        {offlineMaps && satellite ? (
          <Panel>
            <SwitchRow
              title="Include satellite imagery"
              subtitle="A much larger download"
              isChecked={includesSatellite}
              isDisabled={download?.status === "running"}
              onChange={setSatelliteChoice}
            />
          </Panel>
        ) : null}
        <Text variant="secondary">
          Full-size photos, videos and document files are not included.
          {!hasBaseMap &&
            " The base map cannot be stored here; boundaries, pins and drawing work without it."}
        </Text>
      </ScreenScrollView>
      <BottomBar>
        {download?.status === "running" ? (
          <Button
            variant="secondary"
            label="Cancel download"
            onPress={download.cancel}
            className="flex-1"
          />
        ) : (
          <>
            {copy && (copy.receipt || copy.sizesBytes.map > 0) && (
              <Button
                variant="secondary"
                label="Remove"
                onPress={remove.run}
                isLoading={remove.isPending}
                className="flex-1"
              />
            )}
            <Button
              icon={Download}
              label={copy?.receipt ? "Update" : "Download"}
              isDisabled={isOffline || remove.isPending}
              onPress={() => startDownload(styleUrls)}
              className="flex-1"
            />
          </>
        )}
      </BottomBar>
    </Screen>
  )
}

export function OfflineDownloadScreen({
  route,
}: StaticScreenProps<{ projectId: string }>): ReactNode {
  const project = useProject(route.params.projectId)
  return project ? (
    <ProjectDownload project={project} />
  ) : (
    <MissingItemScreen scopeId={ORG_SCOPE} noun="project" />
  )
}
