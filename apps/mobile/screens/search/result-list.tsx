import { sumBy } from "es-toolkit"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { SectionLink } from "@/components/section-link"
import { List } from "@/components/ui/list"
import { Separator } from "@/components/ui/list-row"
import { FilterPills } from "@/components/ui/pills"
import { Text } from "@/components/ui/text"
import { useToday } from "@/hooks/use-today"
import { formatNumber } from "@/lib/format-number"
import { ResultRow } from "./result-row"
import {
  getRowKey,
  listMatchedKinds,
  listResultRows,
  RESULT_KIND_LABELS,
  type ResultHeading,
  type ResultKind,
  type SearchResult,
  type SearchResults,
} from "./search-results"

interface HeadingRowProps {
  heading: ResultHeading
  onShowAll: (kind: ResultKind) => void
}

function HeadingRow({ heading, onShowAll }: HeadingRowProps): ReactNode {
  const title = RESULT_KIND_LABELS[heading.resultKind]
  const linkLabel = `Show all ${formatNumber(heading.resultCount)}`
  return (
    <View className="min-h-12 flex-row items-center justify-between gap-3 px-4 pt-3">
      <Text role="heading" variant="heading" className="shrink">
        {title}
      </Text>
      {heading.isTruncated && (
        <SectionLink
          label={linkLabel}
          accessibilityLabel={`${linkLabel} ${title.toLowerCase()}`}
          onPress={() => onShowAll(heading.resultKind)}
        />
      )}
    </View>
  )
}

function ResultSeparator({
  leadingItem,
}: {
  leadingItem: ResultHeading | SearchResult
}): ReactNode {
  return leadingItem.kind === "heading" ? null : <Separator />
}

interface ResultListProps {
  results: SearchResults
  query: string
  timeZone: string
}

export function ResultList({ results, query, timeZone }: ResultListProps): ReactNode {
  const today = useToday(timeZone)
  const [selectedKind, setSelectedKind] = useState<ResultKind>()

  const matchedKinds = listMatchedKinds(results)
  // A selected kind without matches must not hide the matches of the others.
  const visibleKind = matchedKinds.find((kind) => kind === selectedKind)
  const resultCount = sumBy(matchedKinds, (kind) => results[kind].length)
  const options = [
    { value: undefined, label: `All · ${formatNumber(resultCount)}` },
    ...matchedKinds.map((kind) => ({
      value: kind,
      label: `${RESULT_KIND_LABELS[kind]} · ${formatNumber(results[kind].length)}`,
    })),
  ]

  return (
    <>
      <FilterPills label="Type" options={options} value={visibleKind} onChange={setSelectedKind} />
      <List
        scrollResetKey={`${visibleKind}/${query}`}
        data={listResultRows(results, visibleKind ? [visibleKind] : matchedKinds)}
        keyExtractor={getRowKey}
        getItemType={(row) => row.kind}
        ItemSeparatorComponent={ResultSeparator}
        renderItem={({ item: row }) =>
          row.kind === "heading" ? (
            <HeadingRow heading={row} onShowAll={setSelectedKind} />
          ) : (
            <ResultRow result={row} query={query} today={today} />
          )
        }
      />
    </>
  )
}
