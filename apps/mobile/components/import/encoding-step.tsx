import { type ReactNode, useState } from "react"
import { Panel } from "@/components/ui/section"
import { CheckRow } from "@/components/ui/toggle-rows"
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

export function EncodingStep({
  onAnswer,
}: {
  onAnswer: (answer: { encoding: string }) => void
}): ReactNode {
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
