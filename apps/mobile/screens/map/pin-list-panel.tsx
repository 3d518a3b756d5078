import type { Project } from "@acrewatt/domain/projects/project"
import type { ReactNode } from "react"
import { View } from "react-native"
import { RecordRow } from "@/components/form/record-row"
import type { MapPin } from "@/components/map/pin-clusters"
import { List } from "@/components/ui/list"
import { IssueRow } from "@/components/work/issue-row"
import { useDocuments } from "@/hooks/use-documents"
import { useRecordEntries } from "@/hooks/use-records"
import { useToday } from "@/hooks/use-today"
import { formatCount } from "@/lib/format-number"
import { MapPanel } from "./map-panel"

interface PinListPanelProps {
  project: Project
  pins: MapPin[]
  onClose: () => void
}

/** Lists the issues and records whose pins are too close together to be pressed one by one. */
export function PinListPanel({ project, pins, onClose }: PinListPanelProps): ReactNode {
  const today = useToday(project.timeZone)
  const pinKeys = new Set(pins.map(({ kind, id }) => `${kind}/${id}`))
  const items = [
    ...useDocuments(project.id, "issues").filter(({ id }) => pinKeys.has(`issue/${id}`)),
    ...useRecordEntries(project.id).filter(({ id }) => pinKeys.has(`record/${id}`)),
  ]

  return (
    <MapPanel title={`${formatCount(items.length, "item")} at this spot`} onClose={onClose}>
      <View className="h-64 shrink">
        <List
          data={items}
          // An issue can have the id of the record that raised it.
          keyExtractor={(item) => ("templateId" in item ? item.id : `issue/${item.id}`)}
          contentContainerStyle={{ paddingBottom: 0 }}
          renderItem={({ item }) =>
            "templateId" in item ? (
              <RecordRow entry={item} />
            ) : (
              <IssueRow issue={item} today={today} />
            )
          }
        />
      </View>
    </MapPanel>
  )
}
