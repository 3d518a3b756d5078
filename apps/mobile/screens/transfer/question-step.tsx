import { UnknownEncodingError } from "@acrewatt/formats/decode-text"
import {
  type ReadAnswers,
  UnknownCoordinateColumnsError,
  UnknownCrsError,
} from "@acrewatt/formats/features/feature-layer"
import { type ReactNode, useState } from "react"
import { Panel } from "@/components/ui/section"
import { CheckRow } from "@/components/ui/toggle-rows"
import { ColumnField } from "./column-field"
import { CrsStep } from "./crs-step"
import { FormStep } from "./form-step"

const ENCODINGS = [
  {
    encoding: "windows-1252",
    title: "Western European",
    subtitle: "Excel on Windows in English, Spanish, German or French",
  },
  { encoding: "macintosh", title: "Western European (Mac)", subtitle: "Older Excel for Mac" },
  {
    encoding: "windows-1250",
    title: "Central European",
    subtitle: "Polish, Czech, Hungarian, Romanian",
  },
  { encoding: "windows-1257", title: "Baltic" },
  { encoding: "windows-1251", title: "Cyrillic" },
  { encoding: "windows-1253", title: "Greek" },
  { encoding: "windows-1254", title: "Turkish" },
]

/** A refusal that an answer of the user can settle. */
export type ImportQuestion = UnknownCrsError | UnknownCoordinateColumnsError | UnknownEncodingError

export function isImportQuestion(error: unknown): error is ImportQuestion {
  return [UnknownCrsError, UnknownCoordinateColumnsError, UnknownEncodingError].some(
    (type) => error instanceof type,
  )
}

interface AnswerProps {
  onAnswer: (answers: ReadAnswers) => void
}

function EncodingStep({ onAnswer }: AnswerProps): ReactNode {
  const [selectedEncoding, setSelectedEncoding] = useState("windows-1252")
  return (
    <FormStep
      title="Which language is it in?"
      message="This file does not say how its accented letters are stored. Check the names in the preview."
      onSubmit={() => onAnswer({ encoding: selectedEncoding })}
    >
      <Panel>
        {ENCODINGS.map(({ encoding, ...row }) => (
          <CheckRow
            key={encoding}
            role="radio"
            isChecked={encoding === selectedEncoding}
            onChange={() => setSelectedEncoding(encoding)}
            {...row}
          />
        ))}
      </Panel>
    </FormStep>
  )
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
