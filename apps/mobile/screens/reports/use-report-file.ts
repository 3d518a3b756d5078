import type { Project } from "@acrewatt/domain/projects/project"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { noop } from "es-toolkit"
import { useEffect, useEffectEvent, useState } from "react"
import { useServices } from "@/hooks/use-services"
import { useWorkspace } from "@/hooks/use-workspace"
import { getErrorMessage } from "@/lib/error-message"
import { buildReport, type Report, type ReportRequest } from "./build-report"

interface ReportFile extends Pick<Report, "baseName" | "missingPhotoCount"> {
  uri: string
}

interface ReportFileState {
  file?: ReportFile
  errorMessage?: string
}

function rejectRendering(cause: unknown): never {
  throw new UserFacingError("Your data is safe. Check that this phone has free storage.", { cause })
}

/** Renders the report once on mount, and removes its temporary file on unmount. */
export function useReportFile(project: Project, request: ReportRequest): ReportFileState {
  const workspace = useWorkspace()
  const { printing } = useServices()
  const [state, setState] = useState<ReportFileState>({})

  const renderFile = useEffectEvent(async (): Promise<ReportFile> => {
    const { baseName, missingPhotoCount, ...document } = await buildReport(
      workspace,
      project,
      request,
    )
    const uri = await printing.renderDocument(document).catch(rejectRendering)
    return { baseName, missingPhotoCount, uri }
  })

  useEffect(() => {
    let isCurrent = true
    const rendering = renderFile()
    rendering.then(
      (file) => isCurrent && setState({ file }),
      (error) => isCurrent && setState({ errorMessage: getErrorMessage(error) }),
    )
    return () => {
      isCurrent = false
      void rendering.then(({ uri }) => printing.releaseDocument(uri), noop)
    }
  }, [printing])

  return state
}
