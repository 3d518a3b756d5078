import { ASSET_TYPE_LABELS } from "@acrewatt/domain/operation/asset"
import {
  CONSTRAINT_KIND_LABELS,
  MAX_LAYER_NAME_LENGTH,
} from "@acrewatt/domain/screening/constraint-layer"
import type { Column } from "@acrewatt/formats/features/feature-layer"
import { suggestPowerUnit } from "@acrewatt/formats/import/suggest-columns"
import type { ReactNode } from "react"
import { FormField } from "@/components/ui/form-field"
import { ChoicePills, toPillOptions } from "@/components/ui/pills"
import { Panel } from "@/components/ui/section"
import { TextField } from "@/components/ui/text-field"
import { SwitchRow } from "@/components/ui/toggle-rows"
import { ColumnField } from "./column-field"
import type { ImportSettings } from "./import-settings"
import { MISSING_KIND_MESSAGE } from "./project-import"

interface FieldsProps {
  columns: Column[]
  settings: ImportSettings
  isSubmitted: boolean
  onChange: (changes: Partial<ImportSettings>) => void
}

function LabelField({
  label,
  columns,
  settings,
  onChange,
}: FieldsProps & { label: string }): ReactNode {
  return (
    <ColumnField
      label={label}
      columns={columns}
      value={settings.labelColumn}
      noneDescription={
        settings.target === "constraints" ? "Leave them unnamed" : "Number them in order"
      }
      onChange={(labelColumn) => onChange({ labelColumn })}
    />
  )
}

function BoundarySwitch({ settings, onChange }: FieldsProps): ReactNode {
  return (
    <Panel>
      <SwitchRow
        title={`Only ${settings.target} in the project`}
        subtitle="Skip those wholly outside the boundary"
        isChecked={settings.isLimitedToBoundary}
        onChange={(isLimitedToBoundary) => onChange({ isLimitedToBoundary })}
      />
    </Panel>
  )
}

function SiteFields(props: FieldsProps): ReactNode {
  return <LabelField label="Site name" {...props} />
}

function ParcelFields(props: FieldsProps): ReactNode {
  const { columns, settings, onChange } = props
  return (
    <>
      <LabelField label="Parcel number" {...props} />
      <ColumnField
        label="Landowner"
        columns={columns}
        value={settings.ownerColumn}
        noneDescription="Add landowners later"
        onChange={(ownerColumn) => onChange({ ownerColumn })}
      />
      <BoundarySwitch {...props} />
    </>
  )
}

function AssetFields(props: FieldsProps): ReactNode {
  const { columns, settings, onChange } = props
  const typeLabel =
    settings.typeColumn === null ? "Import as" : "Where the type is missing, import as"

  function selectPowerColumn(powerColumn: string | null): void {
    onChange({
      powerColumn,
      powerUnit: suggestPowerUnit(columns.find(({ name }) => name === powerColumn)),
    })
  }

  return (
    <>
      <LabelField label="Label" {...props} />
      <ColumnField
        label="Rated power"
        columns={columns}
        value={settings.powerColumn}
        noneDescription="Add it later"
        onChange={selectPowerColumn}
      />
      {settings.powerColumn !== null && (
        <FormField label="Rated power is in">
          <ChoicePills
            label="Rated power is in"
            options={toPillOptions({ kW: "kW", MW: "MW" })}
            value={settings.powerUnit}
            onChange={(powerUnit) => onChange({ powerUnit })}
          />
        </FormField>
      )}
      <ColumnField
        label="Asset type"
        columns={columns}
        value={settings.typeColumn}
        noneDescription="All are of one type"
        onChange={(typeColumn) => onChange({ typeColumn })}
      />
      <FormField label={typeLabel}>
        <ChoicePills
          label={typeLabel}
          options={toPillOptions(ASSET_TYPE_LABELS)}
          value={settings.defaultType}
          onChange={(defaultType) => onChange({ defaultType })}
        />
      </FormField>
      <BoundarySwitch {...props} />
    </>
  )
}

function ConstraintFields(props: FieldsProps): ReactNode {
  const { settings, isSubmitted, onChange } = props
  return (
    <>
      <FormField
        label="What are these?"
        error={isSubmitted && !settings.constraintKind ? MISSING_KIND_MESSAGE : undefined}
        hint="Screening takes the layer as complete for this project, and applies the setback of its kind."
      >
        <ChoicePills
          label="What are these?"
          options={toPillOptions(CONSTRAINT_KIND_LABELS)}
          value={settings.constraintKind}
          onChange={(constraintKind) => onChange({ constraintKind })}
        />
      </FormField>
      <TextField
        label="Layer name"
        value={settings.layerName}
        onChangeText={(layerName) => onChange({ layerName })}
        maxLength={MAX_LAYER_NAME_LENGTH}
        error={
          isSubmitted && settings.layerName.trim() === ""
            ? "Enter a name for the layer."
            : undefined
        }
      />
      <LabelField label="Feature names" {...props} />
    </>
  )
}

export const FIELDS_BY_TARGET = {
  sites: SiteFields,
  parcels: ParcelFields,
  assets: AssetFields,
  constraints: ConstraintFields,
}
