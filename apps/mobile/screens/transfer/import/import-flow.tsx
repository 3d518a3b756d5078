import type { FeatureLayer, ReadAnswers } from "@acrewatt/formats/features/feature-layer"
import { readFeatures, type SourceFile } from "@acrewatt/formats/features/read-features"
import { type ReactNode, useState } from "react"
import { type StepStack, StepStackScreen } from "@/components/import/step-stack"
import { FileStep } from "./file-step"
import { IMPORT_TARGETS, type ImportTarget } from "./import-targets"
import { LayersStep } from "./layers-step"
import { isImportQuestion, QuestionStep } from "./question-step"

interface ImportFlowProps {
  target: ImportTarget
  stack: StepStack
  projectLongitude?: number
  /** Opens the steps that are particular to `target`. */
  onLayersChosen: (layers: FeatureLayer[]) => void
}

/** The steps that every import shares: pick a file, resolve ambiguities, choose layers. */
export function ImportFlow({
  target,
  stack,
  projectLongitude,
  onLayersChosen,
}: ImportFlowProps): ReactNode {
  const [fileName, setFileName] = useState<string>()

  function readFile(file: SourceFile, answers: ReadAnswers): void {
    setFileName(file.name)
    stack.task.start(`Reading ${file.name}`, async (onProgress) => {
      try {
        const layers = await readFeatures(file, { ...answers, onProgress })
        if (layers.length === 1) onLayersChosen(layers)
        else stack.pushStep(<LayersStep noun="layer" layers={layers} onSelect={onLayersChosen} />)
      } catch (error) {
        if (!isImportQuestion(error)) throw error
        stack.pushStep(
          <QuestionStep
            question={error}
            projectLongitude={projectLongitude}
            onAnswer={(newAnswers) => readFile(file, { ...answers, ...newAnswers })}
          />,
        )
      }
    })
  }

  return (
    <StepStackScreen title={IMPORT_TARGETS[target].title} subtitle={fileName} stack={stack}>
      <FileStep target={target} onPick={(file) => readFile(file, {})} />
    </StepStackScreen>
  )
}
