import ChartColumn from "lucide-react-native/icons/chart-column"
import ClipboardList from "lucide-react-native/icons/clipboard-list"
import Folder from "lucide-react-native/icons/folder"
import MapIcon from "lucide-react-native/icons/map"
import Wind from "lucide-react-native/icons/wind"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Icon } from "@/components/ui/icon"
import { Section } from "@/components/ui/section"
import { Text } from "@/components/ui/text"

const FEATURES = [
  { icon: MapIcon, label: "Site screening, parcels and leases" },
  { icon: ClipboardList, label: "Field forms that work with no signal" },
  { icon: Folder, label: "Documents with versions and approvals" },
  { icon: ChartColumn, label: "Live maps, dashboards and reports" },
  { icon: Wind, label: "Asset health and drone flights" },
]

export function FeatureList(): ReactNode {
  return (
    <Section title="What is included" className="gap-3">
      {FEATURES.map(({ icon, label }) => (
        <View key={label} className="flex-row items-center gap-3">
          <Icon as={icon} className="text-muted-foreground" />
          <Text className="flex-1">{label}</Text>
        </View>
      ))}
    </Section>
  )
}
