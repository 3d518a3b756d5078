import type { AreaGeometry } from "@acrewatt/domain/geometry"
import {
  getParcelTitle,
  MAX_OWNER_REF_LENGTH,
  MAX_PARCEL_NUMBER_LENGTH,
  NEW_PARCEL_STATE,
  type Parcel,
} from "@acrewatt/domain/land/parcel"
import { createParcelSchema, type ParcelDetails } from "@acrewatt/domain/land/parcel-schema"
import type { Project } from "@acrewatt/domain/projects/project"
import { pickChangedFields } from "@acrewatt/domain/sync/changed-fields"
import { buildCreate, buildUpdate } from "@acrewatt/domain/sync/document-write"
import { getAreaHa } from "@acrewatt/geo/measurement"
import { joiResolver } from "@hookform/resolvers/joi"
import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { type ReactNode, useMemo, useState } from "react"
import { useForm } from "react-hook-form"
import { MissingItemScreen } from "@/components/load-states"
import { NoAccessScreen } from "@/components/no-access-screen"
import { OutlineThumbnail } from "@/components/outline-thumbnail"
import { Button } from "@/components/ui/button"
import { ControlledTextField } from "@/components/ui/controlled-fields"
import { ListRow } from "@/components/ui/list-row"
import { BottomBar, Screen, ScreenScrollView } from "@/components/ui/screen"
import { CloseButton, ScreenHeader } from "@/components/ui/screen-header"
import { Panel } from "@/components/ui/section"
import { FormSkeleton } from "@/components/ui/skeleton"
import { useAction } from "@/hooks/use-action"
import { useCreatorAccess } from "@/hooks/use-creator-access"
import { useDiscardPrompt } from "@/hooks/use-discard-prompt"
import { useDocument, useDocuments, useProject } from "@/hooks/use-documents"
import { useUnitSystem, useWorkspace } from "@/hooks/use-workspace"
import { playSuccessHaptic } from "@/lib/haptics"
import { formatArea } from "@/lib/units"
import { ParcelOutlineEditor } from "./parcel-outline-editor"

function ParcelForm({
  project,
  parcel,
}: {
  project: Project
  parcel: Parcel | undefined
}): ReactNode {
  const projectId = project.id
  const navigation = useNavigation()
  const { writer, clock, userId, services } = useWorkspace()
  const unitSystem = useUnitSystem()
  const [initialParcel] = useState(parcel)
  const [parcelId] = useState(() => parcel?.id ?? services.createId())
  const [geometry, setGeometry] = useState(parcel?.geometry ?? null)
  const [isDrawing, setIsDrawing] = useState(false)
  const parcels = useDocuments(projectId, "parcels")
  const otherParcels = useMemo(
    () => parcels.filter(({ id }) => id !== parcelId),
    [parcels, parcelId],
  )
  const { control, handleSubmit, formState } = useForm<ParcelDetails>({
    resolver: joiResolver(createParcelSchema(otherParcels)),
    defaultValues: { parcelNumber: parcel?.parcelNumber ?? "", ownerRef: parcel?.ownerRef ?? "" },
  })
  const markSaved = useDiscardPrompt(
    formState.isDirty || geometry !== (initialParcel?.geometry ?? null),
  )

  const save = useAction(
    handleSubmit(async (details) => {
      if (!geometry) return
      const fields = { ...details, geometry }
      const write = initialParcel
        ? buildUpdate("parcels", parcelId, pickChangedFields(initialParcel, fields))
        : buildCreate("parcels", parcelId, {
            ...NEW_PARCEL_STATE,
            ...fields,
            projectId,
            createdBy: userId,
            createdAt: clock.getTimeMs(),
          })
      await writer.saveWrites({
        projectId,
        label: getParcelTitle(details),
        writes: [write],
      })
      playSuccessHaptic()
      markSaved()
      if (initialParcel) navigation.goBack()
      else navigation.dispatch(StackActions.replace("Parcel", { projectId, parcelId }))
    }),
  )

  function finishDrawing(outline: AreaGeometry): void {
    setGeometry(outline)
    setIsDrawing(false)
  }

  if (!geometry || isDrawing) {
    return (
      <ParcelOutlineEditor
        geometry={geometry}
        boundary={project.boundary}
        otherParcels={otherParcels}
        onFinish={finishDrawing}
        onCancel={() => (geometry ? setIsDrawing(false) : navigation.goBack())}
      />
    )
  }

  return (
    <Screen>
      <ScreenHeader
        title={parcel ? "Edit parcel" : "New parcel"}
        subtitle={project.name}
        leading={<CloseButton />}
      />
      <ScreenScrollView>
        <Panel>
          <ListRow
            title="Edit outline"
            subtitle={formatArea(getAreaHa(geometry), unitSystem)}
            leading={<OutlineThumbnail geometry={geometry} />}
            onPress={() => setIsDrawing(true)}
          />
        </Panel>
        <ControlledTextField
          control={control}
          name="parcelNumber"
          label="Parcel number"
          isRequired
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={MAX_PARCEL_NUMBER_LENGTH}
        />
        <ControlledTextField
          control={control}
          name="ownerRef"
          label="Owner of record"
          hint="As it is written on the title."
          autoCapitalize="words"
          autoCorrect={false}
          maxLength={MAX_OWNER_REF_LENGTH}
        />
      </ScreenScrollView>
      <BottomBar>
        <Button
          label="Save parcel"
          isLoading={save.isPending}
          onPress={save.run}
          className="flex-1"
        />
      </BottomBar>
    </Screen>
  )
}

export function ParcelEditorScreen({
  route,
}: StaticScreenProps<{ projectId: string; parcelId?: string }>): ReactNode {
  const { projectId, parcelId } = route.params
  const project = useProject(projectId)
  const parcel = useDocument(projectId, "parcels", parcelId)
  const access = useCreatorAccess("editParcels", parcel?.createdBy)

  if (!project || (parcelId && !parcel))
    return <MissingItemScreen scopeId={projectId} noun="parcel" skeleton={<FormSkeleton />} />
  if (!access.isAllowed) return <NoAccessScreen title="Parcel" reason={access.reason} />
  return <ParcelForm project={project} parcel={parcel} />
}
