import { toCalendarDate } from "@acrewatt/domain/calendar-date"
import type { Project } from "@acrewatt/domain/projects/project"
import { type ReportProgress, scaleProgress } from "@acrewatt/formats/progress"
import {
  EXPORT_MIME_TYPES,
  type ExportFormat,
  writeLayer,
} from "@acrewatt/formats/writers/write-layer"
import { writeZip } from "@acrewatt/formats/writers/zip"
import { lightFormat } from "date-fns"
import { type ProgressTask, useProgressTask } from "@/hooks/use-progress-task"
import { useServices } from "@/hooks/use-services"
import { getToneColor, useThemeColors } from "@/hooks/use-theme-colors"
import { useWorkspace } from "@/hooks/use-workspace"
import { formatCount } from "@/lib/format-number"
import { showErrorToast } from "@/lib/toast"
import type { Tone } from "@/lib/tones"
import type { ArchiveStep } from "./archive-steps"
import { buildExportLayer, EXPORT_SUBJECT_LABELS, type ExportSubject } from "./export-subjects"
import { type ArchiveOptions, createProjectArchive } from "./project-archive"
import { createUnsentArchive } from "./unsent-archive"

/** Leaves room for the subject and the date in a file name. */
const MAX_FILE_PREFIX_LENGTH = 34

interface Exporter {
  task: ProgressTask
  exportSubject: (project: Project, subject: ExportSubject, format: ExportFormat) => void
  exportProject: (project: Project, options: Omit<ArchiveOptions, "onMissingFile">) => void
  exportUnsentWork: () => void
}

export function useExport(): Exporter {
  const workspace = useWorkspace()
  const { fileSharing } = useServices()
  const colors = useThemeColors()
  const task = useProgressTask()
  const context = { workspace, getColor: (tone: Tone) => getToneColor(colors, tone) }

  function getBaseName(project: Project, content: string): string {
    const projectName = Array.from(project.name).slice(0, MAX_FILE_PREFIX_LENGTH).join("")
    return `${projectName} ${content} ${toCalendarDate(workspace.clock.getTimeMs(), project.timeZone)}`
  }

  function shareArchive(
    baseName: string,
    addMembers: ArchiveStep,
    onProgress: ReportProgress,
  ): Promise<void> {
    const file = { fileName: `${baseName}.zip`, mimeType: EXPORT_MIME_TYPES.zip }
    return fileSharing.shareContent(file, (writeChunk) =>
      writeZip(writeChunk, (zip) => addMembers(zip, onProgress)),
    )
  }

  return {
    task,

    exportSubject(project, subject, format) {
      const content = EXPORT_SUBJECT_LABELS[subject].toLowerCase()
      task.start(`Exporting ${content}`, async (onProgress) => {
        const layerOptions = { onProgress: scaleProgress(onProgress, 0, 0.5) }
        const layer = await buildExportLayer(
          { ...context, projectId: project.id },
          subject,
          layerOptions,
        )
        const bytes = await writeLayer(layer, format, scaleProgress(onProgress, 0.5, 1))
        const file = {
          fileName: `${getBaseName(project, content)}.${format}`,
          mimeType: EXPORT_MIME_TYPES[format],
        }
        await fileSharing.shareContent(file, async (writeChunk) => writeChunk(bytes))
      })
    },

    exportProject(project, options) {
      task.start(`Exporting ${project.name}`, async (onProgress) => {
        let missingFileCount = 0
        const archiveOptions = { ...options, onMissingFile: () => missingFileCount++ }
        const archive = createProjectArchive(
          { ...context, projectId: project.id },
          project,
          archiveOptions,
        )
        await shareArchive(getBaseName(project, "project"), archive, onProgress)
        if (missingFileCount > 0) {
          showErrorToast(
            `${formatCount(missingFileCount, "file is", "files are")} not on this phone. Files.csv in the export lists who has each.`,
          )
        }
      })
    },

    exportUnsentWork() {
      const baseName = `Unsent work ${lightFormat(workspace.clock.getTimeMs(), "yyyy-MM-dd")}`
      task.start("Exporting unsent work", (onProgress) =>
        shareArchive(baseName, createUnsentArchive(context), onProgress),
      )
    },
  }
}
