import { PURPOSE_DESCRIPTIONS } from "@acrewatt/domain/forms/purpose-fields"
import { DISCIPLINE_LABELS, type TemplateDefinition } from "@acrewatt/domain/forms/template"
import { Fragment, type ReactNode } from "react"
import { View } from "react-native"
import { IconTile } from "@/components/ui/icon"
import { ListRow, Separator } from "@/components/ui/list-row"
import { Section } from "@/components/ui/section"
import { formatCount } from "@/lib/format-number"
import { getTemplateIcon } from "./template-icon"

interface TemplateSectionProps {
  title: string
  templates: readonly TemplateDefinition[]
  onSelect: (template: TemplateDefinition) => void
}

function describeTemplate({ discipline, purpose, fields }: TemplateDefinition): string {
  return `${DISCIPLINE_LABELS[discipline]} · ${PURPOSE_DESCRIPTIONS[purpose] ?? formatCount(fields.length, "field")}`
}

/** A titled list for a `ScreenScrollView`. Renders nothing without templates. */
export function TemplateSection({ title, templates, onSelect }: TemplateSectionProps): ReactNode {
  if (templates.length === 0) return null
  return (
    <Section title={title} className="gap-1">
      <View className="-mx-4">
        {templates.map((template, index) => (
          <Fragment key={template.templateId}>
            {index > 0 && <Separator />}
            <ListRow
              title={template.name}
              subtitle={describeTemplate(template)}
              leading={<IconTile icon={getTemplateIcon(template)} />}
              onPress={() => onSelect(template)}
            />
          </Fragment>
        ))}
      </View>
    </Section>
  )
}
