import { useNavigation } from "@react-navigation/native"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Icon } from "@/components/ui/icon"
import { Card } from "@/components/ui/section"
import { Skeleton } from "@/components/ui/skeleton"
import { Text } from "@/components/ui/text"
import { type LoadStatus, useLoadStatus } from "@/hooks/use-documents"
import { formatNumber } from "@/lib/format-number"
import type { ProjectFigure } from "./use-project-figures"

function FigureValue({
  figure,
  loadStatus,
}: {
  figure: ProjectFigure
  loadStatus: LoadStatus
}): ReactNode {
  const { count, totalCount, status } = figure
  if (loadStatus === "loading") return <Skeleton className="mt-2 h-10 w-16" />
  if (loadStatus === "unavailable") return <Text variant="title">–</Text>
  return (
    <>
      <Text variant="title">
        {formatNumber(count)}
        {totalCount > 0 && (
          <Text className="text-[14px] tracking-normal text-muted-foreground">{` of ${formatNumber(totalCount)}`}</Text>
        )}
      </Text>
      <Text variant="caption">{totalCount > 0 ? status : "none yet"}</Text>
    </>
  )
}

export function FigureCards({
  projectId,
  figures,
}: {
  projectId: string
  figures: ProjectFigure[]
}): ReactNode {
  const navigation = useNavigation()
  const loadStatus = useLoadStatus(projectId)

  return (
    <View className="flex-row flex-wrap gap-2">
      {figures.map((figure) => (
        <Card
          key={figure.name}
          onPress={() => navigation.navigate(figure.name, { projectId })}
          className="min-w-[31%] grow gap-0 p-3"
        >
          <View className="-mr-1.5 flex-row items-center justify-between">
            <Text variant="secondary">{figure.name}</Text>
            <Icon as={ChevronRight} size={16} className="text-muted-foreground" />
          </View>
          <FigureValue figure={figure} loadStatus={loadStatus} />
        </Card>
      ))}
    </View>
  )
}
