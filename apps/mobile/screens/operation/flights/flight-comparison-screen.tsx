import type { CalendarDate } from "@acrewatt/domain/calendar-date"
import type { MediaItem } from "@acrewatt/domain/media/media-item"
import type { Asset } from "@acrewatt/domain/operation/asset"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { differenceInCalendarDays, parseISO } from "date-fns"
import { zip } from "es-toolkit"
import Columns2 from "lucide-react-native/icons/columns-2"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { GoBackState } from "@/components/go-back-state"
import { MissingItemScreen, WhenLoaded } from "@/components/load-states"
import { MediaThumbnail } from "@/components/media/media-thumbnail"
import { getAssetTitle } from "@/components/operation/asset-display"
import { OperationGate } from "@/components/operation/operation-gate"
import { SelectField } from "@/components/operation/select-field"
import { listFlightDates, useFlights } from "@/components/operation/use-flights"
import { List } from "@/components/ui/list"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { GridSkeleton } from "@/components/ui/skeleton"
import { Text } from "@/components/ui/text"
import { useDocument } from "@/hooks/use-documents"
import { formatDate } from "@/lib/format-date"
import { formatCount } from "@/lib/format-number"

const TITLE = "Compare flights"

export function FlightComparisonScreen({
  route,
}: StaticScreenProps<{ projectId: string; assetId: string }>): ReactNode {
  const { projectId, assetId } = route.params
  const asset = useDocument(projectId, "assets", assetId)
  if (!asset)
    return <MissingItemScreen scopeId={projectId} noun="asset" skeleton={<GridSkeleton />} />
  return (
    <OperationGate projectId={projectId} title={TITLE}>
      {() => (
        <Screen>
          <ScreenHeader title={TITLE} subtitle={getAssetTitle(asset)} />
          <Comparison asset={asset} />
        </Screen>
      )}
    </OperationGate>
  )
}

function Comparison({ asset }: { asset: Asset }): ReactNode {
  const flights = useFlights(asset.projectId, asset.id)
  const dates = listFlightDates(flights)
  const [leftDate = dates[1], setLeftDate] = useState<CalendarDate>()
  const [rightDate = dates[0], setRightDate] = useState<CalendarDate>()

  if (leftDate === undefined || rightDate === undefined) {
    return (
      <WhenLoaded scopeId={asset.projectId}>
        <GoBackState
          icon={Columns2}
          title="Nothing to compare yet"
          message={`This needs images of ${asset.label} from flights on two dates.`}
        />
      </WhenLoaded>
    )
  }

  const listImages = (date: CalendarDate): MediaItem[] =>
    flights.filter(({ flownAt }) => flownAt === date).flatMap(({ images }) => images)
  const dateOptions = dates.map((date) => ({
    value: date,
    label: formatDate(date),
    description: formatCount(listImages(date).length, "image"),
  }))
  const selectProps = { listOptions: () => dateOptions, className: "flex-1" }
  const dayCount = Math.abs(differenceInCalendarDays(parseISO(rightDate), parseISO(leftDate)))

  return (
    <>
      <View className="gap-2 px-4 pt-2 pb-3">
        <View className="flex-row gap-2">
          <SelectField
            label="Left date"
            value={leftDate}
            valueLabel={formatDate(leftDate)}
            onChange={setLeftDate}
            {...selectProps}
          />
          <SelectField
            label="Right date"
            value={rightDate}
            valueLabel={formatDate(rightDate)}
            onChange={setRightDate}
            {...selectProps}
          />
        </View>
        <Text variant="secondary">{`${formatCount(dayCount, "day")} apart. Tap an image to see all of it.`}</Text>
      </View>
      <List
        data={zip(listImages(leftDate), listImages(rightDate))}
        ItemSeparatorComponent={null}
        renderItem={({ item: [leftImage, rightImage] }) => (
          <View className="flex-row gap-2 px-4 pb-3">
            <ComparedImage image={leftImage} />
            <ComparedImage image={rightImage} />
          </View>
        )}
      />
    </>
  )
}

function ComparedImage({ image }: { image: MediaItem | undefined }): ReactNode {
  const navigation = useNavigation()
  if (!image) return <View className="flex-1" />
  const { id: mediaId, projectId } = image
  return (
    <View className="flex-1 gap-1">
      <MediaThumbnail
        projectId={projectId}
        media={image}
        onPress={() => navigation.navigate("MediaViewer", { projectId, mediaId })}
        className="aspect-square h-auto w-full"
      />
      <Text variant="caption" numberOfLines={1}>
        {image.caption || image.fileName}
      </Text>
    </View>
  )
}
