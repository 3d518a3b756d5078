import {
  isSameWidget,
  WIDGET_KIND_LABELS,
  type WidgetKind,
} from "@acrewatt/domain/dashboard/widget"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { uniqBy } from "es-toolkit"
import Check from "lucide-react-native/icons/check"
import SearchX from "lucide-react-native/icons/search-x"
import { type ReactElement, type ReactNode, useState } from "react"
import { View } from "react-native"
import { MissingItemScreen } from "@/components/load-states"
import { Banner } from "@/components/ui/banner"
import { Chip } from "@/components/ui/chip"
import { EmptyState } from "@/components/ui/empty-state"
import { IconTile } from "@/components/ui/icon"
import { List } from "@/components/ui/list"
import { ListRow } from "@/components/ui/list-row"
import { ChoicePills, FilterPills, toPillOptions } from "@/components/ui/pills"
import { Screen } from "@/components/ui/screen"
import { CloseButton, ScreenHeader } from "@/components/ui/screen-header"
import { SearchField } from "@/components/ui/search-field"
import { Text } from "@/components/ui/text"
import { useIsTextLarge } from "@/components/ui/use-is-text-large"
import { useProject } from "@/hooks/use-documents"
import { useActiveTemplates } from "@/hooks/use-templates"
import { createSearchMatcher, normalizeSearchText } from "@/lib/search"
import { isWidgetOffered } from "./catalog/widget-catalog"
import type { WidgetDefinition } from "./catalog/widget-definition"
import { useDashboard } from "./use-dashboard"
import { useWidgetCatalog } from "./use-widget-catalog"
import { WIDGET_KIND_ICONS } from "./widget-display"

const KIND_OPTIONS = toPillOptions(WIDGET_KIND_LABELS)

export function WidgetPickerScreen({ route }: StaticScreenProps<{ projectId: string }>): ReactNode {
  const { projectId } = route.params
  const navigation = useNavigation()
  const project = useProject(projectId)
  const catalog = useWidgetCatalog(projectId)
  const activeTemplates = useActiveTemplates()
  const { widgets } = useDashboard(projectId)
  const [kind, setKind] = useState<WidgetKind>("counter")
  const [query, setQuery] = useState("")
  const isTextLarge = useIsTextLarge()
  // Wrapping pills show every kind, but with large text they leave no room for the list.
  const KindPills = isTextLarge ? FilterPills : ChoicePills

  if (!project) return <MissingItemScreen scopeId={ORG_SCOPE} noun="project" />

  const matchesQuery = createSearchMatcher(query)
  const matches = catalog.filter(
    (definition) =>
      definition.kind === kind &&
      isWidgetOffered(definition, project.phase, activeTemplates) &&
      matchesQuery(normalizeSearchText(`${definition.title} ${definition.group}`)),
  )
  // A number field has one row. Its preview offers the total and the average.
  const rows = uniqBy(matches, (definition) => definition.answerSource ?? definition)

  function renderRow({ item, index }: { item: WidgetDefinition; index: number }): ReactElement {
    const isAdded = widgets.some((widget) => isSameWidget(widget, item))
    return (
      <>
        {item.group !== rows[index - 1]?.group && (
          <Text role="heading" variant="label" className="px-4 pt-4 text-muted-foreground">
            {item.group}
          </Text>
        )}
        <ListRow
          title={item.title}
          leading={<IconTile icon={WIDGET_KIND_ICONS[kind]} />}
          trailing={isAdded ? <Chip label="Added" tone="success" icon={Check} /> : undefined}
          onPress={() =>
            navigation.navigate("WidgetPreview", { projectId, kind, source: item.source })
          }
          className="py-2"
        />
      </>
    )
  }

  const savedViewsHint = (
    <Banner
      message="Save a view on the Map tab to show its area and layers here."
      className="m-4"
    />
  )

  return (
    <Screen>
      <ScreenHeader title="Add widget" subtitle={project.name} leading={<CloseButton />} />
      <View className="gap-2 px-4 pt-2">
        <SearchField label="Search widgets" value={query} onChangeText={setQuery} />
        <View className={isTextLarge ? "-mx-4" : undefined}>
          <KindPills
            label="Kind of widget"
            options={KIND_OPTIONS}
            value={kind}
            onChange={setKind}
          />
        </View>
      </View>
      {rows.length > 0 ? (
        <List
          key={kind}
          data={rows}
          keyExtractor={({ source }) => source}
          renderItem={renderRow}
          ListFooterComponent={kind === "map_snapshot" ? savedViewsHint : null}
        />
      ) : (
        <EmptyState
          icon={SearchX}
          title="No matching widgets"
          message="Try another kind of widget, or the name of a form or question."
          action={{ label: "Show all widgets", variant: "secondary", onPress: () => setQuery("") }}
        />
      )}
    </Screen>
  )
}
