import type { GeoPoint } from "@acrewatt/domain/geometry"
import {
  type Asset,
  ASSET_TYPE_LABELS,
  getDefaultAssetType,
  isGenerator,
  MAX_ASSET_LABEL_LENGTH,
  NEW_ASSET_STATE,
} from "@acrewatt/domain/operation/asset"
import type { Project } from "@acrewatt/domain/projects/project"
import { pickChangedFields } from "@acrewatt/domain/sync/changed-fields"
import { buildCreate, buildUpdate } from "@acrewatt/domain/sync/document-write"
import { joiResolver } from "@hookform/resolvers/joi"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import MapPin from "lucide-react-native/icons/map-pin"
import { type ReactNode, useMemo, useState } from "react"
import { type Resolver, useController, useForm } from "react-hook-form"
import { MissingItemScreen } from "@/components/load-states"
import { LocationCard } from "@/components/map/map-card"
import { createAssetOverlay } from "@/components/map/overlays/asset-overlay"
import { PinPicker } from "@/components/map/pin-picker"
import { OperationGate } from "@/components/operation/operation-gate"
import { Button } from "@/components/ui/button"
import { ControlledNumberField, ControlledTextField } from "@/components/ui/controlled-fields"
import { FormField } from "@/components/ui/form-field"
import { ChoicePills, toPillOptions } from "@/components/ui/pills"
import { BottomBar, Screen, ScreenScrollView } from "@/components/ui/screen"
import { CloseButton, ScreenHeader } from "@/components/ui/screen-header"
import { FormSkeleton } from "@/components/ui/skeleton"
import { useAction } from "@/hooks/use-action"
import { useAssets } from "@/hooks/use-assets"
import { useDiscardPrompt } from "@/hooks/use-discard-prompt"
import { useDocument } from "@/hooks/use-documents"
import { useThemeColors } from "@/hooks/use-theme-colors"
import { useWorkspace } from "@/hooks/use-workspace"
import { playSuccessHaptic } from "@/lib/haptics"
import { toNumberText } from "@/lib/parse-number"
import { formatCoordinates } from "@/lib/units"
import { type AssetFields, type AssetFormValues, buildAssetSchema } from "./asset-form"

export function AssetEditorScreen({
  route,
}: StaticScreenProps<{ projectId: string; assetId?: string }>): ReactNode {
  const { projectId, assetId } = route.params
  const asset = useDocument(projectId, "assets", assetId)
  if (assetId && !asset)
    return <MissingItemScreen scopeId={projectId} noun="asset" skeleton={<FormSkeleton />} />
  return (
    <OperationGate
      projectId={projectId}
      title="Asset"
      action="editAssets"
      createdBy={asset?.createdBy}
    >
      {(project) => <AssetEditor project={project} asset={asset} />}
    </OperationGate>
  )
}

interface AssetEditorProps {
  project: Project
  asset: Asset | undefined
}

function AssetEditor({ project, asset }: AssetEditorProps): ReactNode {
  const projectId = project.id
  const navigation = useNavigation()
  const { writer, services, clock, userId } = useWorkspace()
  const colors = useThemeColors()
  const assets = useAssets(projectId)
  const assetOverlay = useMemo(() => createAssetOverlay(assets, colors), [assets, colors])
  const [isPickingLocation, setIsPickingLocation] = useState(!asset)
  const { control, handleSubmit, formState } = useForm<AssetFormValues, unknown, AssetFields>({
    resolver: joiResolver(
      buildAssetSchema(assets.filter(({ id }) => id !== asset?.id)),
    ) as Resolver<AssetFormValues, unknown, AssetFields>,
    defaultValues: {
      type: asset?.type ?? getDefaultAssetType(project.technology),
      label: asset?.label ?? "",
      ratedPowerKw: toNumberText(asset?.ratedPowerKw),
      location: asset?.location ?? null,
    },
  })
  const { value: type, onChange: setType } = useController({ control, name: "type" }).field
  const { value: location, onChange: setLocation } = useController({
    control,
    name: "location",
  }).field
  const markSaved = useDiscardPrompt(formState.isDirty)

  async function saveAsset(fields: AssetFields): Promise<void> {
    const write = asset
      ? buildUpdate("assets", asset.id, pickChangedFields(asset, fields))
      : buildCreate("assets", services.createId(), {
          ...fields,
          ...NEW_ASSET_STATE,
          projectId,
          createdBy: userId,
          createdAt: clock.getTimeMs(),
        })
    await writer.saveWrites({ projectId, label: `Asset ${fields.label}`, writes: [write] })
    playSuccessHaptic()
    markSaved()
    navigation.goBack()
  }

  const save = useAction(() => handleSubmit(saveAsset)())

  function setAssetLocation(point: GeoPoint): void {
    setLocation(point)
    setIsPickingLocation(false)
  }

  if (isPickingLocation) {
    return (
      <PinPicker
        title="Place the asset"
        boundary={project.boundary}
        initialPoint={location}
        overlays={[assetOverlay]}
        onConfirm={setAssetLocation}
        onCancel={() => setIsPickingLocation(false)}
      />
    )
  }

  return (
    <Screen>
      <ScreenHeader
        title={asset ? "Edit asset" : "New asset"}
        subtitle={project.name}
        leading={<CloseButton />}
      />
      <ScreenScrollView>
        <FormField label="Type">
          <ChoicePills
            label="Type"
            options={toPillOptions(ASSET_TYPE_LABELS)}
            value={type}
            onChange={setType}
          />
        </FormField>
        <ControlledTextField
          control={control}
          name="label"
          label="Label"
          isRequired
          hint="Use its name in your SCADA system, so that imported readings find it."
          maxLength={MAX_ASSET_LABEL_LENGTH}
          autoCorrect={false}
        />
        {isGenerator({ type }) && (
          <ControlledNumberField
            control={control}
            name="ratedPowerKw"
            label="Rated power"
            unit="kW"
          />
        )}
        <FormField
          label="Location"
          isRequired
          error={formState.errors.location?.message}
          hint={location ? `${formatCoordinates(location)} · Tap the map to move it` : undefined}
        >
          {location ? (
            <LocationCard
              label="Move the pin"
              point={location}
              onPress={() => setIsPickingLocation(true)}
              className="h-40"
            />
          ) : (
            <Button
              label="Place on map"
              icon={MapPin}
              variant="secondary"
              onPress={() => setIsPickingLocation(true)}
            />
          )}
        </FormField>
      </ScreenScrollView>
      <BottomBar>
        <Button
          label="Save asset"
          onPress={save.run}
          isLoading={save.isPending}
          className="flex-1"
        />
      </BottomBar>
    </Screen>
  )
}
