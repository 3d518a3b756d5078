import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { FormStep } from "@/components/import/form-step"
import type { SelectOption } from "@/components/select-sheet"
import { FieldError } from "@/components/ui/form-field"
import { Panel } from "@/components/ui/section"
import { CheckRow } from "@/components/ui/toggle-rows"
import type { Question } from "./reading-questions"

/** No option is preselected, because a wrong answer would shift or misdate every reading. */
export function QuestionStep<Answer>({
  title,
  message,
  options,
  onAnswer,
}: Question<Answer> & { onAnswer: (answer: Answer) => void }): ReactNode {
  const [selectedOption, setSelectedOption] = useState<SelectOption<Answer>>()
  const [isSubmitted, setIsSubmitted] = useState(false)

  function submitAnswer(): void {
    setIsSubmitted(true)
    if (selectedOption) onAnswer(selectedOption.value)
  }

  return (
    <FormStep title={title} message={message} onSubmit={submitAnswer}>
      <View className="gap-2">
        <Panel>
          {options.map((option) => (
            <CheckRow
              key={option.label}
              role="radio"
              title={option.label}
              subtitle={option.description}
              isChecked={option === selectedOption}
              onChange={() => setSelectedOption(option)}
            />
          ))}
        </Panel>
        {isSubmitted && !selectedOption && <FieldError message="Choose one to continue" />}
      </View>
    </FormStep>
  )
}
