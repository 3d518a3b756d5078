import type { Project } from "@acrewatt/domain/projects/project"
import { keyBy } from "es-toolkit"
import { type ReactElement, type ReactNode, useState } from "react"
import { List } from "@/components/ui/list"
import { Separator } from "@/components/ui/list-row"
import { FilterPills } from "@/components/ui/pills"
import { Text } from "@/components/ui/text"
import { formatNumber } from "@/lib/format-number"
import type { WorkItem, WorkSection } from "./work-items"
import { WorkRow } from "./work-row"

const ALL_SECTIONS = "All"

type Row = WorkItem | { kind: "heading"; id: string }

function RowSeparator({
  leadingItem,
  trailingItem,
}: {
  leadingItem: Row
  trailingItem: Row
}): ReactNode {
  return leadingItem.kind === "heading" || trailingItem.kind === "heading" ? null : <Separator />
}

export function WorkList({
  sections,
  projects,
}: {
  sections: WorkSection[]
  projects: readonly Project[]
}): ReactNode {
  const [selectedTitle, setSelectedTitle] = useState(ALL_SECTIONS)
  const selectedSection = sections.find(({ title }) => title === selectedTitle)
  const projectsById = keyBy(projects, (project) => project.id)
  const rows = (selectedSection ? [selectedSection] : sections).flatMap(
    ({ title, items }): Row[] => [{ kind: "heading", id: title }, ...items],
  )
  const options = [
    { value: ALL_SECTIONS, label: ALL_SECTIONS },
    ...sections.map(({ title, count }) => ({
      value: title,
      label: `${title} · ${formatNumber(count)}`,
    })),
  ]

  function renderRow({ item }: { item: Row }): ReactElement | null {
    if (item.kind === "heading") {
      return (
        <Text role="heading" variant="heading" className="px-4 pt-4 pb-1">
          {item.id}
        </Text>
      )
    }
    const project = projectsById[item.projectId]
    return project ? <WorkRow item={item} project={project} /> : null
  }

  return (
    <>
      <FilterPills
        label="Kind of work"
        options={options}
        value={selectedSection?.title ?? ALL_SECTIONS}
        onChange={setSelectedTitle}
      />
      <List
        key={selectedSection?.title}
        data={rows}
        keyExtractor={(row) => `${row.kind}/${row.id}`}
        getItemType={(row) => row.kind}
        ItemSeparatorComponent={RowSeparator}
        renderItem={renderRow}
      />
    </>
  )
}
