import { findTransform, isInDegreeRange, WGS84_CRS } from "@acrewatt/formats/crs/transform"
import type { ReadAnswers, UnknownCrsError } from "@acrewatt/formats/features/feature-layer"
import { type ReactNode, useState } from "react"
import { FormStep } from "@/components/import/form-step"
import { FieldError, FormField } from "@/components/ui/form-field"
import { ChoicePills } from "@/components/ui/pills"
import { Panel } from "@/components/ui/section"
import { TextField } from "@/components/ui/text-field"
import { CheckRow } from "@/components/ui/toggle-rows"

const UTM_ZONE_COUNT = 60

/** A zone's EPSG code is its number plus this value. */
const HEMISPHERE_OPTIONS = [
  { value: 32_600, label: "North" },
  { value: 32_700, label: "South" },
]

const SYSTEMS = [
  {
    kind: "degrees",
    title: "Latitude and longitude",
    subtitle: "WGS 84, as from GPS or Google Earth",
  },
  { kind: "utm", title: "UTM", subtitle: "Metres, on WGS 84, NAD83 or ETRS89" },
  { kind: "epsg", title: "Another system", subtitle: "A state plane or national grid" },
] as const

interface CrsStepProps {
  question: UnknownCrsError
  projectLongitude: number | undefined
  onAnswer: (answers: ReadAnswers) => void
}

export function CrsStep({ question, projectLongitude, onAnswer }: CrsStepProps): ReactNode {
  const [kind, setKind] = useState<(typeof SYSTEMS)[number]["kind"]>()
  const [zoneText, setZoneText] = useState("")
  const [zoneCodeOffset, setZoneCodeOffset] = useState(32_600)
  const [codeText, setCodeText] = useState("")
  const [error, setError] = useState<string>()

  const systems = SYSTEMS.filter(
    (system) => system.kind !== "degrees" || isInDegreeRange(question.samplePosition),
  )
  const sample = question.samplePosition.map((value) => Number(value.toFixed(5))).join(", ")
  const projectZone =
    projectLongitude === undefined ? undefined : Math.floor((projectLongitude + 180) / 6) + 1

  function submitAnswer(): void {
    const zone = Number(zoneText)
    setError(undefined)
    switch (kind) {
      case "degrees":
        return onAnswer({ crs: WGS84_CRS })
      case "utm":
        return Number.isInteger(zone) && zone >= 1 && zone <= UTM_ZONE_COUNT
          ? onAnswer({ crs: `EPSG:${zoneCodeOffset + zone}` })
          : setError(`Enter a zone from 1 to ${UTM_ZONE_COUNT}.`)
      case "epsg":
        return findTransform(codeText)
          ? onAnswer({ crs: codeText })
          : setError("This code is not known. Check it, or export the file in WGS 84.")
      case undefined:
        return setError("Choose a coordinate system. Whoever made the file will know it.")
    }
  }

  return (
    <FormStep
      title="Which coordinate system?"
      message={`${question.message} Its first position is ${sample}.`}
      onSubmit={submitAnswer}
    >
      <Panel>
        {systems.map((system) => (
          <CheckRow
            key={system.kind}
            role="radio"
            title={system.title}
            subtitle={system.subtitle}
            isChecked={system.kind === kind}
            onChange={() => {
              setKind(system.kind)
              setError(undefined)
            }}
          />
        ))}
      </Panel>
      {kind === undefined && error ? <FieldError message={error} /> : null}
      {kind === "utm" && (
        <>
          <TextField
            label="UTM zone"
            value={zoneText}
            onChangeText={setZoneText}
            inputMode="numeric"
            maxLength={2}
            error={error}
            hint={projectZone === undefined ? undefined : `The project is in zone ${projectZone}.`}
          />
          <FormField label="Hemisphere">
            <ChoicePills
              label="Hemisphere"
              options={HEMISPHERE_OPTIONS}
              value={zoneCodeOffset}
              onChange={setZoneCodeOffset}
            />
          </FormField>
        </>
      )}
      {kind === "epsg" && (
        <TextField
          label="EPSG code"
          value={codeText}
          onChangeText={setCodeText}
          inputMode="numeric"
          maxLength={12}
          error={error}
          hint="For example 2227 for California zone 3 in feet, or 27700 for the British National Grid."
        />
      )}
    </FormStep>
  )
}
