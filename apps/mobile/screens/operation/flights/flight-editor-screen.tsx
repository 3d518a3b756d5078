import { toCalendarDate } from "@acrewatt/domain/calendar-date"
import { MAX_FLIGHT_NOTES_LENGTH } from "@acrewatt/domain/operation/drone-flight"
import type { Project } from "@acrewatt/domain/projects/project"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import FolderOpen from "lucide-react-native/icons/folder-open"
import Images from "lucide-react-native/icons/images"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { DateField } from "@/components/form/date-field"
import { TaskView } from "@/components/import/task-view"
import { MissingItemScreen } from "@/components/load-states"
import { AssetSelect } from "@/components/operation/asset-select"
import { OperationGate } from "@/components/operation/operation-gate"
import { saveInBatches } from "@/components/operation/save-in-batches"
import { type FlightWithImages, useFlights } from "@/components/operation/use-flights"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { FormField } from "@/components/ui/form-field"
import { List } from "@/components/ui/list"
import { BottomBar, Screen } from "@/components/ui/screen"
import { CloseButton, ScreenHeader } from "@/components/ui/screen-header"
import { FormSkeleton } from "@/components/ui/skeleton"
import { TextField } from "@/components/ui/text-field"
import { useAction } from "@/hooks/use-action"
import { useDiscardPrompt } from "@/hooks/use-discard-prompt"
import { useDocuments } from "@/hooks/use-documents"
import { useNow } from "@/hooks/use-now"
import { useServices } from "@/hooks/use-services"
import { useWorkspace } from "@/hooks/use-workspace"
import { formatDate } from "@/lib/format-date"
import { formatCount } from "@/lib/format-number"
import { playSuccessHaptic } from "@/lib/haptics"
import { FlightImageRow } from "./flight-image-row"
import { buildFlightWrites, type FlightImage } from "./flight-writes"
import { useFlightImages } from "./use-flight-images"

export function FlightEditorScreen({
  route,
}: StaticScreenProps<{ projectId: string; flightId?: string }>): ReactNode {
  const { projectId, flightId } = route.params
  const flight = useFlights(projectId).find(({ id }) => id === flightId)
  if (flightId && !flight)
    return <MissingItemScreen scopeId={projectId} noun="flight" skeleton={<FormSkeleton />} />
  return (
    <OperationGate
      projectId={projectId}
      title="Flight"
      action="addDroneFlights"
      createdBy={flight?.createdBy}
    >
      {(project) => <FlightEditor project={project} flight={flight} />}
    </OperationGate>
  )
}

function describeMatches(images: FlightImage[]): string {
  if (images.length === 0)
    return "Use the original files from the drone. They hold the GPS position that matches each image to an asset."
  const matchedCount = images.filter(({ assetId }) => assetId !== null).length
  return `${matchedCount} of ${formatCount(images.length, "image")} matched to an asset. Check them before you save.`
}

function FlightEditor({
  project,
  flight,
}: {
  project: Project
  flight: FlightWithImages | undefined
}): ReactNode {
  const { id: projectId, timeZone } = project
  const navigation = useNavigation()
  const workspace = useWorkspace()
  const { filePicker, createId } = useServices()
  const assets = useDocuments(projectId, "assets")
  const nowMs = useNow()
  const [id] = useState(() => flight?.id ?? createId())
  const [chosenDate, setChosenDate] = useState(flight?.flownAt ?? null)
  const [notes, setNotes] = useState(flight?.notes ?? "")
  const {
    images,
    removedImageIds,
    hasChanges,
    fileErrors,
    task,
    addFiles,
    assignImage,
    assignUnmatchedImages,
    removeImage,
    runSave,
  } = useFlightImages(project, flight)
  const flownAt =
    chosenDate ??
    toCalendarDate(Math.min(images[0]?.attachment.capturedAt ?? nowMs, nowMs), timeZone)
  const markSaved = useDiscardPrompt(
    hasChanges || notes !== (flight?.notes ?? "") || chosenDate !== (flight?.flownAt ?? null),
  )

  const pickFromFiles = useAction(async () =>
    addFiles(await filePicker.pickFiles({ mimeTypes: ["image/*"], allowsMultiple: true })),
  )
  const pickFromLibrary = useAction(async () => addFiles(await filePicker.pickMedia("photo")))

  const save = useAction(async () => {
    const creation = {
      projectId,
      createdBy: workspace.userId,
      createdAt: workspace.clock.getTimeMs(),
    }
    const writes = buildFlightWrites(
      { id, flownAt, notes: notes.trim(), images, removedImageIds },
      flight,
      creation,
    )
    const label = `Drone flight of ${formatDate(flownAt)}`
    await runSave(() => saveInBatches(workspace, { projectId, label, writes }))
    playSuccessHaptic()
    markSaved()
    if (navigation.isFocused()) navigation.goBack()
  })

  const unmatchedCount = images.filter(({ assetId }) => assetId === null).length
  const sourceButtonProps = { variant: "secondary", size: "small", className: "grow" } as const
  const fields = (
    <View className="gap-5 px-4 pt-2 pb-1">
      <DateField
        label="Flight date"
        isRequired
        value={flownAt}
        onChange={setChosenDate}
        maxDate={toCalendarDate(nowMs, timeZone)}
      />
      <TextField
        label="Notes"
        value={notes}
        onChangeText={setNotes}
        maxLength={MAX_FLIGHT_NOTES_LENGTH}
        placeholder="Pilot, aircraft, weather"
      />
      <FormField label="Images" hint={describeMatches(images)}>
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="From files"
            icon={FolderOpen}
            onPress={pickFromFiles.run}
            isLoading={pickFromFiles.isPending}
            {...sourceButtonProps}
          />
          <Button
            label="From photos"
            icon={Images}
            onPress={pickFromLibrary.run}
            isLoading={pickFromLibrary.isPending}
            {...sourceButtonProps}
          />
        </View>
      </FormField>
      {unmatchedCount > 1 && assets.length > 0 && (
        <AssetSelect
          label="Asset in the unmatched images"
          assets={assets}
          value={null}
          onChange={assignUnmatchedImages}
          noneLabel="No asset"
          placeholder={`Assign the ${formatCount(unmatchedCount, "unmatched image")}`}
        />
      )}
      {fileErrors.length > 0 && (
        <Banner tone="danger" icon={CircleAlert} message={fileErrors.join("\n")} />
      )}
    </View>
  )

  return (
    <Screen>
      <ScreenHeader
        title={flight ? "Edit flight" : "New flight"}
        subtitle={project.name}
        leading={<CloseButton />}
      />
      <TaskView task={task}>
        <List
          data={images}
          keyExtractor={({ attachment }) => attachment.id}
          ListHeaderComponent={fields}
          renderItem={({ item }) => (
            <FlightImageRow
              project={project}
              assets={assets}
              image={item}
              onAssign={(assetId) => assignImage(item, assetId)}
              onRemove={() => removeImage(item)}
            />
          )}
        />
        <BottomBar>
          <Button
            label="Save flight"
            onPress={save.run}
            isLoading={save.isPending}
            className="flex-1"
          />
        </BottomBar>
      </TaskView>
    </Screen>
  )
}
