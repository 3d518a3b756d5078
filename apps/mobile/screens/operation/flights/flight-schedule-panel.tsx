import { setFlightInterval } from "@acrewatt/domain/operation/set-flight-interval"
import type { Project } from "@acrewatt/domain/projects/project"
import { sortByLabel } from "@acrewatt/domain/sort-by-keys"
import { useNavigation } from "@react-navigation/native"
import truncate from "es-toolkit/compat/truncate"
import CalendarClock from "lucide-react-native/icons/calendar-clock"
import CircleCheck from "lucide-react-native/icons/circle-check"
import Repeat from "lucide-react-native/icons/repeat"
import { type ReactNode, useState } from "react"
import { useDueAssetIds } from "@/components/operation/use-due-asset-ids"
import { SelectSheet } from "@/components/select-sheet"
import { IconTile } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { Panel } from "@/components/ui/section"
import { useAccess } from "@/hooks/use-access"
import { useAction } from "@/hooks/use-action"
import { useDocuments } from "@/hooks/use-documents"
import { useWorkspace } from "@/hooks/use-workspace"
import { formatCount } from "@/lib/format-number"

const INTERVALS_DAYS = [30, 60, 90, 180, 365, 730, null]
const MAX_DUE_LABELS_LENGTH = 48

function describeInterval(intervalDays: number | null): string {
  return intervalDays === null ? "No schedule" : `Every ${intervalDays} days`
}

export function FlightSchedulePanel({ project }: { project: Project }): ReactNode {
  const { id: projectId, flightIntervalDays } = project
  const navigation = useNavigation()
  const { writer } = useWorkspace()
  const access = useAccess("addDroneFlights")
  const dueAssetIds = useDueAssetIds(project)
  const dueAssets = useDocuments(projectId, "assets").filter(({ id }) => dueAssetIds.has(id))
  const dueLabels = sortByLabel(dueAssets, ({ label }) => label).map(({ label }) => label)
  const [isChoosing, setIsChoosing] = useState(false)
  const saveInterval = useAction((intervalDays: number | null) =>
    writer.saveTransition(setFlightInterval, projectId, { intervalDays }),
  )

  return (
    <>
      <Panel className="mx-4 my-2">
        <ListRow
          title="Flight interval"
          subtitle={describeInterval(flightIntervalDays)}
          leading={<IconTile icon={Repeat} />}
          onPress={access.isAllowed ? () => setIsChoosing(true) : undefined}
        />
        {dueLabels.length > 0 && (
          <ListRow
            title={`${formatCount(dueLabels.length, "asset is", "assets are")} due`}
            subtitle={truncate(dueLabels.join(", "), {
              length: MAX_DUE_LABELS_LENGTH,
              separator: " ",
              omission: "…",
            })}
            leading={<IconTile icon={CalendarClock} tone="warning" />}
            onPress={() => navigation.navigate("Assets", { projectId, filter: "flight_due" })}
          />
        )}
        {dueLabels.length === 0 && flightIntervalDays !== null && (
          <ListRow
            title="No asset is due"
            leading={<IconTile icon={CircleCheck} tone="success" />}
          />
        )}
      </Panel>
      <SelectSheet
        title="Fly each asset"
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        listOptions={() =>
          INTERVALS_DAYS.map((value) => ({ value, label: describeInterval(value) }))
        }
        value={flightIntervalDays}
        onChange={saveInterval.run}
      />
    </>
  )
}
