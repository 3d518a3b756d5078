import type { FieldType } from "@acrewatt/domain/forms/template"
import type { ComponentType, ReactNode } from "react"
import { ChoiceInput } from "./inputs/choice-input"
import { DateInput } from "./inputs/date-input"
import { DocumentInput } from "./inputs/document-input"
import type { InputProps } from "./inputs/input-props"
import { LocationInput } from "./inputs/location-input"
import { MediaInput } from "./inputs/media-input"
import { MultiChoiceInput } from "./inputs/multi-choice-input"
import { NumberInput } from "./inputs/number-input"
import { SignatureInput } from "./inputs/signature-input"
import { TextInput } from "./inputs/text-input"

const INPUTS_BY_TYPE: Record<FieldType, ComponentType<InputProps>> = {
  text: TextInput,
  number: NumberInput,
  choice: ChoiceInput,
  multi_choice: MultiChoiceInput,
  boolean: ChoiceInput,
  date: DateInput,
  photo: MediaInput,
  video: MediaInput,
  document: DocumentInput,
  location: LocationInput,
  signature: SignatureInput,
}

export function AnswerInput(props: InputProps): ReactNode {
  const Input = INPUTS_BY_TYPE[props.field.type]
  return <Input {...props} />
}
