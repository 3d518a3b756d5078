import type { AreaGeometry } from "@acrewatt/domain/geometry"
import { TECHNOLOGY_LABELS } from "@acrewatt/domain/projects/project"
import {
  MAX_PROJECT_NAME_LENGTH,
  type ProjectDetails,
} from "@acrewatt/domain/projects/project-schema"
import type { CandidateSite } from "@acrewatt/domain/screening/candidate-site"
import { StackActions, useNavigation } from "@react-navigation/native"
import { isEqual } from "es-toolkit"
import { type ReactNode, useMemo, useState } from "react"
import { useController } from "react-hook-form"
import { Button } from "@/components/ui/button"
import { ControlledNumberField, ControlledTextField } from "@/components/ui/controlled-fields"
import { FormField } from "@/components/ui/form-field"
import { ChoicePills, toPillOptions } from "@/components/ui/pills"
import { BottomBar, Screen, ScreenScrollView } from "@/components/ui/screen"
import { CloseButton, ScreenHeader } from "@/components/ui/screen-header"
import { useAction } from "@/hooks/use-action"
import { useBoundaryImport } from "@/hooks/use-boundary-import"
import { useDiscardPrompt } from "@/hooks/use-discard-prompt"
import { playSuccessHaptic } from "@/lib/haptics"
import { showErrorToast } from "@/lib/toast"
import { BoundaryEditor } from "./boundary-editor"
import { BoundaryField } from "./boundary-field"
import { describeExcludedSites } from "./excluded-sites"
import { TimeZoneField } from "./time-zone-field"
import { getTimeZone, listNearbyTimeZones } from "./time-zones"
import { useProjectForm } from "./use-project-form"

interface ProjectFormProps {
  /** Null for a new project. */
  initialDetails: ProjectDetails | null
  sites: readonly CandidateSite[]
  /** Resolves with the project's id. */
  onSave: (details: ProjectDetails) => Promise<string>
}

export function ProjectForm({ initialDetails, sites, onSave }: ProjectFormProps): ReactNode {
  const navigation = useNavigation()
  const { control, handleSubmit, formState } = useProjectForm(initialDetails)
  const technologyField = useController({ control, name: "technology" }).field
  const { value: boundary, onChange: setBoundary } = useController({
    control,
    name: "boundary",
  }).field
  const { value: timeZone, onChange: setTimeZone } = useController({
    control,
    name: "timeZone",
  }).field
  const [isDrawing, setIsDrawing] = useState(false)
  const markSaved = useDiscardPrompt(formState.isDirty)
  const startImport = useBoundaryImport(applyBoundary)
  const excludedSitesMessage = useMemo(
    () =>
      boundary && !isEqual(boundary, initialDetails?.boundary)
        ? describeExcludedSites(boundary, sites)
        : null,
    [boundary, initialDetails, sites],
  )

  const save = useAction(
    handleSubmit(async (details) => {
      if (excludedSitesMessage) return showErrorToast(excludedSitesMessage)
      const projectId = await onSave(details)
      playSuccessHaptic()
      markSaved()
      navigation.dispatch(StackActions.popTo("ProjectHome", { projectId }))
    }),
  )

  function applyBoundary(newBoundary: AreaGeometry): void {
    setBoundary(newBoundary)
    if (!timeZone || !listNearbyTimeZones(newBoundary).includes(timeZone))
      setTimeZone(getTimeZone(newBoundary))
    setIsDrawing(false)
  }

  if (isDrawing) {
    return (
      <BoundaryEditor
        boundary={boundary}
        sites={sites}
        onFinish={applyBoundary}
        onCancel={() => setIsDrawing(false)}
      />
    )
  }

  return (
    <Screen>
      <ScreenHeader
        title={initialDetails ? "Edit project" : "New project"}
        leading={<CloseButton />}
      />
      <ScreenScrollView className="gap-5">
        <ControlledTextField
          control={control}
          name="name"
          label="Name"
          maxLength={MAX_PROJECT_NAME_LENGTH}
          autoCapitalize="words"
          returnKeyType="done"
        />
        <FormField label="Technology" error={formState.errors.technology?.message}>
          <ChoicePills
            label="Technology"
            options={toPillOptions(TECHNOLOGY_LABELS)}
            value={technologyField.value}
            onChange={technologyField.onChange}
          />
        </FormField>
        <ControlledNumberField
          control={control}
          name="capacityMw"
          label="Capacity target"
          unit="MW"
        />
        <BoundaryField
          boundary={boundary}
          error={excludedSitesMessage ?? formState.errors.boundary?.message}
          onDraw={() => setIsDrawing(true)}
          onImport={startImport}
        />
        {boundary && timeZone ? (
          <TimeZoneField boundary={boundary} timeZone={timeZone} onChange={setTimeZone} />
        ) : null}
      </ScreenScrollView>
      <BottomBar>
        <Button
          label={initialDetails ? "Save changes" : "Create project"}
          onPress={save.run}
          isLoading={save.isPending}
          className="flex-1"
        />
      </BottomBar>
    </Screen>
  )
}
