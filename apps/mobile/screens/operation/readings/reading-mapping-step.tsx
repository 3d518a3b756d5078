import type { EnergyKind, ReadingMapping } from "@acrewatt/formats/readings/plan-import"
import type { ReadingTable } from "@acrewatt/formats/readings/reading-layout"
import type { TimedRows } from "@acrewatt/formats/readings/reading-times"
import {
  type ColumnMapping,
  suggestAssetId,
  suggestColumn,
  suggestColumns,
} from "@acrewatt/formats/readings/suggest-mapping"
import { compact, uniq } from "es-toolkit"
import Plus from "lucide-react-native/icons/plus"
import { type ReactNode, useState } from "react"
import { FormStep } from "@/components/import/form-step"
import { AssetSelect } from "@/components/operation/asset-select"
import { SelectField } from "@/components/operation/select-field"
import { SelectSheet } from "@/components/select-sheet"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { ListRow } from "@/components/ui/list-row"
import { ChoicePills, toPillOptions } from "@/components/ui/pills"
import { Panel, Section } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { useDocuments } from "@/hooks/use-documents"
import { formatCount } from "@/lib/format-number"
import { showErrorToast } from "@/lib/toast"
import { changeColumn } from "./change-column"
import { ColumnMappingCard, formatColumnSample } from "./column-mapping-card"

/** A column that is wrongly taken for asset names can have thousands of values. */
const MAX_VISIBLE_LABEL_COUNT = 200

const ENERGY_KIND_LABELS: Record<EnergyKind, string> = {
  detect: "Automatic",
  interval: "Per interval",
  meter_total: "Meter totals",
}

interface ReadingMappingStepProps {
  projectId: string
  /** The asset that the import was started from. */
  defaultAssetId: string | null
  source: ReadingTable & TimedRows
  onAssetColumnChange: (columnIndex: number | null) => void
  onSubmit: (mapping: ReadingMapping) => void
}

export function ReadingMappingStep({
  projectId,
  defaultAssetId,
  source,
  onAssetColumnChange,
  onSubmit,
}: ReadingMappingStepProps): ReactNode {
  const { table, layout } = source
  const assets = useDocuments(projectId, "assets")
  const [assetIdsByLabel, setAssetIdsByLabel] = useState(() => {
    const labels = compact(uniq(source.timedRows.map(({ assetLabel }) => assetLabel))).sort()
    const fallbackId = labels.length === 1 ? defaultAssetId : null
    return new Map(labels.map((label) => [label, suggestAssetId(label, assets) ?? fallbackId]))
  })
  const hasRowAssets = assetIdsByLabel.size > 0
  const addDefaultAsset = (column: ColumnMapping): ColumnMapping =>
    hasRowAssets ? column : { ...column, assetId: column.assetId ?? defaultAssetId }
  const [suggestedColumns] = useState(() => suggestColumns(source, assets).map(addDefaultAsset))
  const [columns, setColumns] = useState(suggestedColumns)
  const [energyKind, setEnergyKind] = useState<EnergyKind>("detect")
  const [isAddingColumn, setIsAddingColumn] = useState(false)
  const [isSubmitted, setIsSubmitted] = useState(false)

  const columnOptions = table.columnNames.map((label, value) => ({
    value,
    label,
    description: formatColumnSample(table, value),
  }))
  const unusedColumnOptions = columnOptions.filter(
    ({ value }) =>
      layout.valueColumnIndexes.includes(value) &&
      !columns.some(({ columnIndex }) => columnIndex === value),
  )

  function findColumnProblem({ unit, assetId }: ColumnMapping): string | undefined {
    if (!hasRowAssets && assetId === null) return "Choose the asset"
    return unit === null ? "Choose the unit. The file doesn’t state it." : undefined
  }

  function findProblem(): string | undefined {
    if (columns.length === 0) return "Add a column to import."
    if (columns.some(findColumnProblem)) return "Complete the marked columns."
    const hasMatch = [...assetIdsByLabel.values()].some(Boolean)
    return hasRowAssets && !hasMatch ? "Match at least one name to an asset." : undefined
  }

  function submitMapping(): void {
    const problem = findProblem()
    setIsSubmitted(true)
    if (problem) showErrorToast(problem)
    else onSubmit({ columns, assetIdsByLabel, energyKind })
  }

  return (
    <FormStep
      title="Check the columns"
      message={`${formatCount(source.timedRows.length, "row")} found. Confirm what each column holds.`}
      onSubmit={submitMapping}
    >
      <Section title="Readings" className="gap-3">
        {suggestedColumns.length === 0 && columns.length === 0 && (
          <Banner message="No column is named like a reading, such as power or wind speed. If one holds readings, add it. Status and alarm logs can’t be imported." />
        )}
        {columns.map((column) => (
          <ColumnMappingCard
            key={column.columnIndex}
            readingTable={source}
            column={column}
            assets={hasRowAssets ? null : assets}
            error={isSubmitted ? findColumnProblem(column) : undefined}
            onChange={(changed) => setColumns(changeColumn(columns, column, changed))}
            onRemove={() => setColumns(columns.filter((other) => other !== column))}
          />
        ))}
        {unusedColumnOptions.length > 0 && (
          <Button
            label="Add a column"
            icon={Plus}
            variant="secondary"
            size="small"
            onPress={() => setIsAddingColumn(true)}
          />
        )}
      </Section>
      {columns.some(({ metric }) => metric === "energy") && (
        <Section title="Energy values">
          <ChoicePills
            label="Energy values"
            options={toPillOptions(ENERGY_KIND_LABELS)}
            value={energyKind}
            onChange={setEnergyKind}
          />
        </Section>
      )}
      <Section title="Asset names" className="gap-3">
        <SelectField
          label="Column with asset names"
          value={layout.assetColumnIndex}
          valueLabel={
            layout.assetColumnIndex === null
              ? "No column has asset names"
              : `In the column “${table.columnNames[layout.assetColumnIndex]}”`
          }
          listOptions={() => [{ value: null, label: "None" }, ...columnOptions]}
          onChange={onAssetColumnChange}
        />
        {hasRowAssets && (
          <Panel>
            {[...assetIdsByLabel].slice(0, MAX_VISIBLE_LABEL_COUNT).map(([label, assetId]) => (
              <ListRow
                key={label}
                title={label}
                className="py-2"
                trailing={
                  <AssetSelect
                    label={`Asset for ${label}`}
                    assets={assets}
                    value={assetId}
                    onChange={(chosenId) =>
                      setAssetIdsByLabel(new Map(assetIdsByLabel).set(label, chosenId))
                    }
                    noneLabel="Leave out"
                    className="w-1/2"
                  />
                }
              />
            ))}
          </Panel>
        )}
        {assetIdsByLabel.size > MAX_VISIBLE_LABEL_COUNT && (
          <Text variant="secondary">
            The other names are imported where they match an asset’s label.
          </Text>
        )}
      </Section>
      <SelectSheet
        title="Add a column"
        isOpen={isAddingColumn}
        onClose={() => setIsAddingColumn(false)}
        listOptions={() => unusedColumnOptions}
        value={undefined}
        onChange={(columnIndex) =>
          setColumns([...columns, addDefaultAsset(suggestColumn(source, columnIndex, assets))])
        }
      />
    </FormStep>
  )
}
