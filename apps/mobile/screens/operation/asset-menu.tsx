import type { Asset } from "@acrewatt/domain/operation/asset"
import { METRIC_DEFINITIONS } from "@acrewatt/domain/operation/metric"
import { getLastReadingDate } from "@acrewatt/domain/operation/reading-summary"
import { deleteReadings } from "@acrewatt/domain/operation/reading-transitions"
import { useNavigation } from "@react-navigation/native"
import Eraser from "lucide-react-native/icons/eraser"
import FileUp from "lucide-react-native/icons/file-up"
import Gauge from "lucide-react-native/icons/gauge"
import MapIcon from "lucide-react-native/icons/map"
import Pencil from "lucide-react-native/icons/pencil"
import Trash from "lucide-react-native/icons/trash"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactNode } from "react"
import { describeDateRange } from "@/components/operation/asset-display"
import { MenuButton } from "@/components/ui/action-sheet"
import { useAccess } from "@/hooks/use-access"
import { useAction } from "@/hooks/use-action"
import { useCreatorAccess } from "@/hooks/use-creator-access"
import { useDeleteDocument } from "@/hooks/use-delete-document"
import { useOpenIssueForm } from "@/hooks/use-open-form"
import { useWorkspace } from "@/hooks/use-workspace"
import { requestConfirmation } from "@/lib/confirmation"
import type { ChartSelection } from "./chart/use-chart-selection"

export function AssetMenu({
  asset,
  selection,
}: {
  asset: Asset
  selection: ChartSelection | null
}): ReactNode {
  const { id: assetId, projectId } = asset
  const navigation = useNavigation()
  const { writer } = useWorkspace()
  const canAddReadings = useAccess("addReadings").isAllowed
  const canReportIssues = useAccess("editIssues").isAllowed
  const openIssueForm = useOpenIssueForm()
  const editAccess = useCreatorAccess("editAssets", asset.createdBy)
  // Energy that is computed from power has no readings of its own to delete.
  const showsStoredMetric =
    selection !== null && getLastReadingDate([asset], [selection.metric]) !== undefined

  const deleteAsset = useDeleteDocument({
    projectId,
    collection: "assets",
    id: assetId,
    label: `Deleted ${asset.label}`,
    title: `Delete ${asset.label}?`,
    message:
      "Its readings can no longer be opened. Its inspections, issues and images stay in the project.",
    onDeleted: () => navigation.goBack(),
  })

  const deleteShownReadings = useAction(async ({ metric, dateRange }: ChartSelection) => {
    const isConfirmed = await requestConfirmation({
      title: "Delete these readings?",
      message: `The ${METRIC_DEFINITIONS[metric].label.toLowerCase()} readings of ${asset.label} ${describeDateRange(dateRange)} will be deleted for everyone.`,
      confirmLabel: "Delete",
      isDestructive: true,
    })
    if (isConfirmed)
      await writer.saveTransition(deleteReadings, projectId, { assetId, metric, ...dateRange })
  })

  return (
    <MenuButton
      title={asset.label}
      note={editAccess.isAllowed ? undefined : editAccess.reason}
      actions={[
        {
          label: "Show on map",
          icon: MapIcon,
          onPress: () =>
            navigation.navigate("ProjectHome", {
              projectId,
              screen: "Map",
              params: { kind: "asset", id: assetId },
            }),
        },
        canReportIssues && {
          label: "Report an issue",
          icon: TriangleAlert,
          onPress: () => openIssueForm({ projectId, assetId, ...asset.location }),
        },
        canAddReadings && {
          label: "Enter a reading",
          icon: Gauge,
          onPress: () => navigation.navigate("ReadingEditor", { projectId, assetId }),
        },
        canAddReadings && {
          label: "Import readings",
          icon: FileUp,
          onPress: () => navigation.navigate("ReadingImport", { projectId, assetId }),
        },
        editAccess.isAllowed && {
          label: "Edit asset",
          icon: Pencil,
          onPress: () => navigation.navigate("AssetEditor", { projectId, assetId }),
        },
        canAddReadings &&
          showsStoredMetric && {
            label: "Delete the readings shown",
            icon: Eraser,
            isDestructive: true,
            onPress: () => deleteShownReadings.run(selection),
          },
        editAccess.isAllowed && {
          label: "Delete asset",
          icon: Trash,
          isDestructive: true,
          onPress: deleteAsset,
        },
      ]}
    />
  )
}
