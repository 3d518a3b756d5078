import type { Asset } from "@acrewatt/domain/operation/asset"
import type { Project } from "@acrewatt/domain/projects/project"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { compact } from "es-toolkit"
import Plus from "lucide-react-native/icons/plus"
import type { ReactNode } from "react"
import { View } from "react-native"
import { MissingItemScreen } from "@/components/load-states"
import { getAssetTitle } from "@/components/operation/asset-display"
import { OperationGate } from "@/components/operation/operation-gate"
import { useLogInspection } from "@/components/operation/use-log-inspection"
import { RoleNote } from "@/components/role-note"
import { Button } from "@/components/ui/button"
import { BottomBar, Screen, ScreenScrollView } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { Card } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { useAccess } from "@/hooks/use-access"
import { useAssets } from "@/hooks/use-assets"
import { formatCount } from "@/lib/format-number"
import { formatPower } from "@/lib/units"
import { AssetBanners } from "./asset-banners"
import { AssetHistory } from "./asset-history"
import { AssetMenu } from "./asset-menu"
import { AssetPerformance } from "./chart/asset-performance"
import { useChartSelection } from "./chart/use-chart-selection"
import { usePendingReadingCount } from "./chart/use-pending-reading-count"

export function AssetScreen({
  route,
}: StaticScreenProps<{ projectId: string; assetId: string }>): ReactNode {
  const { projectId, assetId } = route.params
  const asset = useAssets(projectId).find(({ id }) => id === assetId)
  return (
    <OperationGate projectId={projectId} title="Asset">
      {(project) =>
        asset ? (
          <AssetDetail key={assetId} project={project} asset={asset} />
        ) : (
          <MissingItemScreen scopeId={projectId} noun="asset" />
        )
      }
    </OperationGate>
  )
}

function AssetDetail({ project, asset }: { project: Project; asset: Asset }): ReactNode {
  const access = useAccess("logInspections")
  const selection = useChartSelection(asset)
  const logInspection = useLogInspection(asset)

  return (
    <Screen>
      <ScreenHeader
        title={getAssetTitle(asset)}
        subtitle={compact([
          project.name,
          asset.ratedPowerKw && formatPower(asset.ratedPowerKw),
        ]).join(" · ")}
        trailing={<AssetMenu asset={asset} selection={selection} />}
      />
      <ScreenScrollView className="gap-3">
        <AssetBanners project={project} asset={asset} />
        {selection ? (
          <AssetPerformance asset={asset} timeZone={project.timeZone} selection={selection} />
        ) : (
          <NoReadingsCard projectId={project.id} assetId={asset.id} />
        )}
        <AssetHistory project={project} asset={asset} />
      </ScreenScrollView>
      {access.isAllowed && (
        <BottomBar>
          <Button label="Log inspection" icon={Plus} onPress={logInspection} className="flex-1" />
        </BottomBar>
      )}
      <RoleNote access={access} actionText="log inspections" />
    </Screen>
  )
}

function NoReadingsCard(params: { projectId: string; assetId: string }): ReactNode {
  const navigation = useNavigation()
  const access = useAccess("addReadings")
  const pendingCount = usePendingReadingCount(params.assetId)
  const buttonProps = { variant: "secondary", size: "small", className: "flex-1" } as const
  return (
    <Card className="mb-2">
      <View>
        <Text className="font-semibold">
          {pendingCount > 0
            ? `${formatCount(pendingCount, "reading")} waiting to sync`
            : "No readings yet"}
        </Text>
        <Text variant="secondary">
          {pendingCount > 0
            ? "Saved on this phone. The chart appears after syncing."
            : "Readings give this asset its charts, energy and capacity factor."}
        </Text>
      </View>
      {access.isAllowed && (
        <View className="flex-row gap-3">
          <Button
            label="Enter a reading"
            onPress={() => navigation.navigate("ReadingEditor", params)}
            {...buttonProps}
          />
          <Button
            label="Import readings"
            onPress={() => navigation.navigate("ReadingImport", params)}
            {...buttonProps}
          />
        </View>
      )}
    </Card>
  )
}
