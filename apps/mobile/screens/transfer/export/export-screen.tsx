import type { Project } from "@acrewatt/domain/projects/project"
import type { ExportFormat } from "@acrewatt/formats/writers/write-layer"
import type { StaticScreenProps } from "@react-navigation/native"
import { sumBy } from "es-toolkit"
import Share from "lucide-react-native/icons/share"
import { type ReactNode, useState } from "react"
import { TaskView } from "@/components/import/task-view"
import { MissingItemScreen } from "@/components/load-states"
import { Button } from "@/components/ui/button"
import { FormField } from "@/components/ui/form-field"
import { ChoicePills, toPillOptions } from "@/components/ui/pills"
import { BottomBar, Screen, ScreenScrollView } from "@/components/ui/screen"
import { CloseButton, ScreenHeader } from "@/components/ui/screen-header"
import { Panel } from "@/components/ui/section"
import { ListSkeleton } from "@/components/ui/skeleton"
import { Text } from "@/components/ui/text"
import { CheckRow, SwitchRow } from "@/components/ui/toggle-rows"
import { useDocuments, useLoadStatus, useProject } from "@/hooks/use-documents"
import { useIsOffline } from "@/hooks/use-workspace"
import { formatBytes, formatCount, formatNumber } from "@/lib/format-number"
import { EXPORT_SUBJECT_LABELS, EXPORT_SUBJECTS, type ExportSubject } from "./export-subjects"
import { useExport } from "./use-export"

const FORMAT_LABELS: Record<ExportFormat, string> = { csv: "CSV", geojson: "GeoJSON", kml: "KML" }

const FORMAT_HINTS: Record<ExportFormat, string> = {
  csv: "Opens in Excel, Numbers and Google Sheets.",
  geojson: "Opens in QGIS and ArcGIS.",
  kml: "Opens in Google Earth, coloured by status.",
}

interface SubjectRowProps {
  projectId: string
  subject: ExportSubject
  isChecked: boolean
  onChange: () => void
}

function SubjectRow({ projectId, subject, ...rowProps }: SubjectRowProps): ReactNode {
  const count = (
    <Text variant="secondary">{formatNumber(useDocuments(projectId, subject).length)}</Text>
  )
  return (
    <CheckRow role="radio" title={EXPORT_SUBJECT_LABELS[subject]} trailing={count} {...rowProps} />
  )
}

function ExportForm({
  project,
  initialSubject,
}: {
  project: Project
  initialSubject: ExportSubject | undefined
}): ReactNode {
  const { task, exportProject, exportSubject } = useExport()
  const isOffline = useIsOffline()
  const [subject, setSubject] = useState(initialSubject)
  const [format, setFormat] = useState<ExportFormat>("csv")
  const [includesFiles, setIncludesFiles] = useState(true)
  const [isReadingsSwitchOn, setIsReadingsSwitchOn] = useState(true)
  const media = useDocuments(project.id, "media")
  const hasAssets = useDocuments(project.id, "assets").length > 0
  const isSubjectEmpty = useDocuments(project.id, subject ?? "projects").length === 0
  const includesReadings = isReadingsSwitchOn && hasAssets && !isOffline
  const content = subject ? EXPORT_SUBJECT_LABELS[subject].toLowerCase() : "project"

  function startExport(): void {
    if (subject) exportSubject(project, subject, format)
    else exportProject(project, { includesFiles, includesReadings })
  }

  return (
    <Screen>
      <ScreenHeader title="Export" subtitle={project.name} leading={<CloseButton />} />
      <TaskView task={task}>
        <ScreenScrollView>
          <Panel>
            <CheckRow
              role="radio"
              title="Whole project"
              subtitle="One zip file, in every format"
              isChecked={!subject}
              onChange={() => setSubject(undefined)}
            />
            {EXPORT_SUBJECTS.map((option) => (
              <SubjectRow
                key={option}
                projectId={project.id}
                subject={option}
                isChecked={option === subject}
                onChange={() => setSubject(option)}
              />
            ))}
          </Panel>
          {subject ? (
            <FormField label="Format" hint={FORMAT_HINTS[format]}>
              <ChoicePills
                label="Format"
                options={toPillOptions(FORMAT_LABELS)}
                value={format}
                onChange={setFormat}
              />
            </FormField>
          ) : (
            (media.length > 0 || hasAssets) && (
              <Panel>
                <SwitchRow
                  title="Include photos and files"
                  subtitle={`${formatCount(media.length, "file")} · ${formatBytes(sumBy(media, (item) => item.sizeBytes))}`}
                  isChecked={includesFiles}
                  onChange={setIncludesFiles}
                />
                {hasAssets && (
                  <SwitchRow
                    title="Include asset readings"
                    subtitle={isOffline ? "This needs a connection" : "One table for each asset"}
                    isChecked={includesReadings}
                    isDisabled={isOffline}
                    onChange={setIsReadingsSwitchOn}
                  />
                )}
              </Panel>
            )
          )}
        </ScreenScrollView>
        <BottomBar>
          <Button
            label={isSubjectEmpty ? `No ${content} to export` : `Export ${content}`}
            icon={Share}
            isDisabled={isSubjectEmpty}
            onPress={startExport}
            className="flex-1"
          />
        </BottomBar>
      </TaskView>
    </Screen>
  )
}

/** Every member can export, also in read-only mode. */
export function ExportScreen({
  route,
}: StaticScreenProps<{ projectId: string; subject?: ExportSubject }>): ReactNode {
  const { projectId, subject } = route.params
  const project = useProject(projectId)
  const loadStatus = useLoadStatus(projectId)

  if (!project || loadStatus !== "ready")
    return (
      <MissingItemScreen
        scopeId={projectId}
        noun="project"
        title="Export"
        skeleton={<ListSkeleton />}
      />
    )
  return (
    <ExportForm
      key={subject}
      project={project}
      initialSubject={EXPORT_SUBJECTS.find((option) => option === subject)}
    />
  )
}
