import {
  type FleetOutput,
  getFleetCoverage,
  KWH_PER_MWH,
  listDailyEnergyMwh,
  sumEnergyKwh,
} from "@acrewatt/domain/operation/fleet-output"
import type { Project } from "@acrewatt/domain/projects/project"
import { useNavigation } from "@react-navigation/native"
import ChartLine from "lucide-react-native/icons/chart-line"
import Drone from "lucide-react-native/icons/drone"
import TrendingDown from "lucide-react-native/icons/trending-down"
import type { ReactNode } from "react"
import { DailyChart } from "@/components/charts/daily-chart"
import { CoverageNote } from "@/components/operation/coverage-note"
import { IconTile } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { Card, Panel, Section } from "@/components/ui/section"
import { Stat } from "@/components/ui/stat"
import { useFleetOutput } from "@/hooks/use-assets"
import { useDocuments, useLoadStatus } from "@/hooks/use-documents"
import { formatDate } from "@/lib/format-date"
import { formatCount } from "@/lib/format-number"
import { formatEnergy, getEnergyQuantity } from "@/lib/units"

function OutputCard({ fleetOutput }: { fleetOutput: FleetOutput }): ReactNode {
  const { dailyTotals, dateRange } = fleetOutput
  return (
    <Card>
      <Stat
        label={`Energy, ${dailyTotals.length} days to ${formatDate(dateRange.endDate)}`}
        {...getEnergyQuantity(sumEnergyKwh(fleetOutput))}
      />
      <DailyChart
        title="MWh a day"
        days={listDailyEnergyMwh(fleetOutput)}
        formatValue={(energyMwh) => formatEnergy(energyMwh * KWH_PER_MWH)}
      />
      <CoverageNote coverage={getFleetCoverage(fleetOutput)} />
    </Card>
  )
}

export function PlantSection({ project }: { project: Project }): ReactNode {
  const projectId = project.id
  const navigation = useNavigation()
  const fleetOutput = useFleetOutput(project)
  // Figures from a partial download would be wrong.
  const isComplete = useLoadStatus(projectId) === "ready"
  const lowOutputCount = fleetOutput?.underperformanceByAssetId.size ?? 0
  const lastFlightDate = useDocuments(projectId, "droneFlights")
    .map(({ flownAt }) => flownAt)
    .sort()
    .at(-1)

  return (
    <Section title="Plant">
      {isComplete && fleetOutput && <OutputCard fleetOutput={fleetOutput} />}
      <Panel>
        {isComplete && !fleetOutput && (
          <ListRow
            title="No output yet"
            subtitle="It comes from the assets’ readings"
            leading={<IconTile icon={ChartLine} />}
            onPress={() => navigation.navigate("Assets", { projectId })}
          />
        )}
        {isComplete && lowOutputCount > 0 && (
          <ListRow
            title="Low output"
            subtitle={`${formatCount(lowOutputCount, "asset")} well below the others`}
            leading={<IconTile icon={TrendingDown} tone="warning" />}
            onPress={() => navigation.navigate("Assets", { projectId, filter: "low_output" })}
          />
        )}
        <ListRow
          title="Drone flights"
          subtitle={
            lastFlightDate
              ? `Last flown on ${formatDate(lastFlightDate)}`
              : "Images of each asset over time"
          }
          leading={<IconTile icon={Drone} />}
          onPress={() => navigation.navigate("DroneFlights", { projectId })}
        />
      </Panel>
    </Section>
  )
}
