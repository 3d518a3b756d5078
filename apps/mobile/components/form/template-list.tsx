import { PURPOSE_DESCRIPTIONS } from "@acrewatt/domain/forms/purpose-fields"
import { DISCIPLINE_LABELS, type TemplateDefinition } from "@acrewatt/domain/forms/template"
import type { ReactNode } from "react"
import { View } from "react-native"
import { IconTile } from "@/components/ui/icon"
import { List } from "@/components/ui/list"
import { ListRow, Separator } from "@/components/ui/list-row"
import { Text } from "@/components/ui/text"
import { formatCount } from "@/lib/format-number"
import { getTemplateIcon } from "./template-icon"

interface TemplateListProps {
  /** A section without templates is left out. */
  sections: { title: string; templates: readonly TemplateDefinition[] }[]
  onSelect: (template: TemplateDefinition) => void
  header?: ReactNode
  footer?: ReactNode
}

function describeTemplate({ discipline, purpose, fields }: TemplateDefinition): string {
  return `${DISCIPLINE_LABELS[discipline]} · ${PURPOSE_DESCRIPTIONS[purpose] ?? formatCount(fields.length, "field")}`
}

export function TemplateList({ sections, onSelect, header, footer }: TemplateListProps): ReactNode {
  const rows = sections.flatMap(({ title, templates }) =>
    templates.map((template, index) => ({ template, heading: index === 0 ? title : null })),
  )

  return (
    <List
      data={rows}
      // About 15 rows beyond the screen, which mounts a list of the usual length at once.
      drawDistance={1000}
      keyExtractor={({ template }) => template.templateId}
      ItemSeparatorComponent={null}
      ListHeaderComponent={<View className="gap-2 px-4">{header}</View>}
      ListFooterComponent={<View className="px-4 pt-4">{footer}</View>}
      renderItem={({ item: { template, heading } }) => (
        <>
          {heading ? (
            <Text role="heading" variant="heading" className="px-4 pt-4 pb-1">
              {heading}
            </Text>
          ) : (
            <Separator />
          )}
          <ListRow
            title={template.name}
            subtitle={describeTemplate(template)}
            leading={<IconTile icon={getTemplateIcon(template)} />}
            onPress={() => onSelect(template)}
          />
        </>
      )}
    />
  )
}
