import { queueReadings } from "@acrewatt/domain/operation/reading-transitions"
import type { Project } from "@acrewatt/domain/projects/project"
import { UserFacingError } from "@acrewatt/domain/user-facing-error"
import { UnknownEncodingError } from "@acrewatt/formats/decode-text"
import type { SourceFile } from "@acrewatt/formats/features/read-features"
import { mapInSteps, type ReportProgress, scaleProgress } from "@acrewatt/formats/progress"
import { AmbiguousMappingError } from "@acrewatt/formats/readings/ambiguous-mapping-error"
import {
  listImportCalls,
  planReadingImport,
  type ReadingImportPlan,
  type ReadingMapping,
} from "@acrewatt/formats/readings/plan-import"
import { findReadingTables, type ReadingTable } from "@acrewatt/formats/readings/reading-layout"
import {
  AmbiguousTimeError,
  readRowTimes,
  type TimedRows,
  type TimeOptions,
} from "@acrewatt/formats/readings/reading-times"
import { readTables } from "@acrewatt/formats/tables/read-tables"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import Wind from "lucide-react-native/icons/wind"
import { type ReactElement, type ReactNode, useState } from "react"
import { GoBackState } from "@/components/go-back-state"
import { EncodingStep } from "@/components/import/encoding-step"
import { StepStackScreen, useStepStack } from "@/components/import/step-stack"
import { WhenLoaded } from "@/components/load-states"
import { OperationGate } from "@/components/operation/operation-gate"
import { useDocuments } from "@/hooks/use-documents"
import { useWorkspace } from "@/hooks/use-workspace"
import { formatCount } from "@/lib/format-number"
import { playSuccessHaptic } from "@/lib/haptics"
import { showToast } from "@/lib/toast"
import { QuestionStep } from "./question-step"
import { ReadingFileStep } from "./reading-file-step"
import { ReadingMappingStep } from "./reading-mapping-step"
import { buildMappingQuestion, buildSheetQuestion, buildTimeQuestion } from "./reading-questions"
import { countReadings, ReadingReviewStep } from "./reading-review-step"

const TITLE = "Import readings"

export function ReadingImportScreen({
  route,
}: StaticScreenProps<{ projectId: string; assetId?: string }>): ReactNode {
  const { projectId, assetId = null } = route.params
  return (
    <OperationGate projectId={projectId} title={TITLE} action="addReadings">
      {(project) => <ReadingImport project={project} assetId={assetId} />}
    </OperationGate>
  )
}

/** The steps: file, any questions that the file raises, column mapping, review. */
function ReadingImport({
  project,
  assetId,
}: {
  project: Project
  assetId: string | null
}): ReactNode {
  const { id: projectId, timeZone } = project
  const navigation = useNavigation()
  const { writer, services, clock } = useWorkspace()
  const hasAssets = useDocuments(projectId, "assets").length > 0
  const stack = useStepStack()
  const [fileName, setFileName] = useState<string>()

  function openStep(
    progressTitle: string,
    buildStep: (onProgress: ReportProgress) => Promise<ReactElement>,
  ): void {
    stack.task.start(progressTitle, async (onProgress) =>
      stack.pushStep(await buildStep(onProgress)),
    )
  }

  function openFile(file: SourceFile, encoding?: string): void {
    setFileName(file.name)
    openStep(`Reading ${file.name}`, async (onProgress) => {
      try {
        const readingTables = findReadingTables(
          await readTables(file.bytes, { encoding, onProgress }),
        )
        if (readingTables.length === 1)
          return await buildTableStep(readingTables[0], {}, onProgress)
        return (
          <QuestionStep
            {...buildSheetQuestion(readingTables)}
            onAnswer={(readingTable) => openTable(readingTable, {})}
          />
        )
      } catch (error) {
        if (!(error instanceof UnknownEncodingError) || encoding) throw error
        return <EncodingStep onAnswer={(answer) => openFile(file, answer.encoding)} />
      }
    })
  }

  function openTable(readingTable: ReadingTable, options: TimeOptions): void {
    openStep("Reading dates", (onProgress) => buildTableStep(readingTable, options, onProgress))
  }

  async function buildTableStep(
    readingTable: ReadingTable,
    options: TimeOptions,
    onProgress: ReportProgress,
  ): Promise<ReactElement> {
    const { table, layout } = readingTable
    try {
      const source = { ...readingTable, ...(await readRowTimes(readingTable, options, onProgress)) }
      return (
        <ReadingMappingStep
          projectId={projectId}
          defaultAssetId={assetId}
          source={source}
          onAssetColumnChange={(assetColumnIndex) =>
            openTable({ table, layout: { ...layout, assetColumnIndex } }, options)
          }
          onSubmit={(mapping) => openReview(source, mapping)}
        />
      )
    } catch (error) {
      if (!(error instanceof AmbiguousTimeError)) throw error
      const question = buildTimeQuestion(error, readingTable, {
        timeZone,
        nowMs: clock.getTimeMs(),
      })
      return (
        <QuestionStep
          {...question}
          onAnswer={(answer) => openTable(readingTable, { ...options, ...answer })}
        />
      )
    }
  }

  function openReview(source: ReadingTable & TimedRows, mapping: ReadingMapping): void {
    openStep("Checking the readings", (onProgress) => buildReviewStep(source, mapping, onProgress))
  }

  async function buildReviewStep(
    source: ReadingTable & TimedRows,
    mapping: ReadingMapping,
    onProgress: ReportProgress,
  ): Promise<ReactElement> {
    try {
      const plan = await planReadingImport(source, mapping, {
        projectTimeZone: timeZone,
        nowMs: clock.getTimeMs(),
        onProgress,
      })
      if (plan.series.length === 0) {
        throw new UserFacingError(
          "These columns have no usable readings. Check their metrics and units, and that the dates are in the past.",
        )
      }
      return <ReadingReviewStep project={project} plan={plan} onImport={() => importPlan(plan)} />
    } catch (error) {
      if (!(error instanceof AmbiguousMappingError)) throw error
      return (
        <QuestionStep
          {...buildMappingQuestion(error)}
          onAnswer={(answer) => openReview(source, { ...mapping, ...answer })}
        />
      )
    }
  }

  function importPlan({ series }: ReadingImportPlan): void {
    stack.task.start("Saving the readings", async (onProgress) => {
      const calls = await mapInSteps(series, scaleProgress(onProgress, 0, 0.3), listImportCalls)
      await writer.saveTransitions(queueReadings, projectId, calls.flat(), {
        groupId: services.createId(),
        onProgress: scaleProgress(onProgress, 0.3, 1),
      })
      playSuccessHaptic()
      showToast(`${formatCount(countReadings(series), "reading")} saved`)
      if (navigation.isFocused()) navigation.goBack()
    })
  }

  return (
    <StepStackScreen title={TITLE} subtitle={fileName} stack={stack}>
      {hasAssets ? (
        <ReadingFileStep onPick={openFile} />
      ) : (
        <WhenLoaded scopeId={projectId}>
          <GoBackState
            icon={Wind}
            title="No assets yet"
            message="Add the assets first, then import their readings."
          />
        </WhenLoaded>
      )}
    </StepStackScreen>
  )
}
