import { UnknownEncodingError } from "@acrewatt/formats/decode-text"
import {
  type ReadAnswers,
  UnknownCoordinateColumnsError,
  UnknownCrsError,
} from "@acrewatt/formats/features/feature-layer"
import { type ReactNode, useState } from "react"
import { EncodingStep } from "@/components/import/encoding-step"
import { FormStep } from "@/components/import/form-step"
import { ColumnField } from "./column-field"
import { CrsStep } from "./crs-step"

/** A read error that a value in `ReadAnswers` can resolve. */
type ImportQuestion = UnknownCrsError | UnknownCoordinateColumnsError | UnknownEncodingError

export function isImportQuestion(error: unknown): error is ImportQuestion {
  return [UnknownCrsError, UnknownCoordinateColumnsError, UnknownEncodingError].some(
    (type) => error instanceof type,
  )
}

interface AnswerProps {
  onAnswer: (answers: ReadAnswers) => void
}

function CoordinateColumnsStep({
  question,
  onAnswer,
}: AnswerProps & { question: UnknownCoordinateColumnsError }): ReactNode {
  const [x, setX] = useState<string | null>(null)
  const [y, setY] = useState<string | null>(null)
  const [isSubmitted, setIsSubmitted] = useState(false)
  const coordinateColumns = x !== null && y !== null && x !== y ? { x, y } : undefined

  function submitAnswer(): void {
    setIsSubmitted(true)
    if (coordinateColumns) onAnswer({ coordinateColumns })
  }

  return (
    <FormStep title="Where are the coordinates?" message={question.message} onSubmit={submitAnswer}>
      <ColumnField
        label="Easting or longitude"
        columns={question.columns}
        value={x}
        onChange={setX}
      />
      <ColumnField
        label="Northing or latitude"
        columns={question.columns}
        value={y}
        onChange={setY}
        error={isSubmitted && !coordinateColumns ? "Choose two different columns." : undefined}
      />
    </FormStep>
  )
}

interface QuestionStepProps extends AnswerProps {
  question: ImportQuestion
  projectLongitude: number | undefined
}

export function QuestionStep({
  question,
  projectLongitude,
  onAnswer,
}: QuestionStepProps): ReactNode {
  if (question instanceof UnknownCrsError) {
    return <CrsStep question={question} projectLongitude={projectLongitude} onAnswer={onAnswer} />
  }
  if (question instanceof UnknownCoordinateColumnsError) {
    return <CoordinateColumnsStep question={question} onAnswer={onAnswer} />
  }
  return <EncodingStep onAnswer={onAnswer} />
}
