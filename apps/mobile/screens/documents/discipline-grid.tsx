import { type Discipline, DISCIPLINE_LABELS, DISCIPLINES } from "@acrewatt/domain/forms/template"
import { countBy } from "es-toolkit"
import Folder from "lucide-react-native/icons/folder"
import FolderOpen from "lucide-react-native/icons/folder-open"
import type { ReactNode } from "react"
import { Pressable, useWindowDimensions, View } from "react-native"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { cn } from "@/lib/cn"
import type { DocumentEntry } from "@/lib/document-entries"
import { formatCount } from "@/lib/format-number"
import { playSelectionHaptic } from "@/lib/haptics"

/** In a narrower window, or with larger text, the longest name needs the width of the icon. */
const ICON_MIN_WINDOW_WIDTH = 360

interface DisciplineGridProps {
  entries: readonly DocumentEntry[]
  openDiscipline: Discipline | null
  onChange: (discipline: Discipline | null) => void
}

/** One folder for each discipline. Pressing the open one closes it. */
export function DisciplineGrid({
  entries,
  openDiscipline,
  onChange,
}: DisciplineGridProps): ReactNode {
  const { width, fontScale } = useWindowDimensions()
  const hasIcons = width / fontScale >= ICON_MIN_WINDOW_WIDTH
  const counts: Partial<Record<Discipline, number>> = countBy(
    entries,
    (entry) => entry.document.discipline,
  )

  function toggleDiscipline(discipline: Discipline): void {
    playSelectionHaptic()
    onChange(discipline === openDiscipline ? null : discipline)
  }

  return (
    <View className="flex-row flex-wrap gap-2 px-4">
      {DISCIPLINES.map((discipline) => {
        const isOpen = discipline === openDiscipline
        const count = counts[discipline] ?? 0
        return (
          <Pressable
            key={discipline}
            role="button"
            aria-expanded={isOpen}
            onPress={() => toggleDiscipline(discipline)}
            className={cn(
              "grow basis-[45%] flex-row items-center gap-2.5 rounded-xl border p-3 active:opacity-70",
              isOpen ? "border-foreground bg-foreground" : "border-border bg-card",
            )}
          >
            {hasIcons && (
              <Icon
                as={isOpen ? FolderOpen : Folder}
                size={22}
                className={isOpen ? "text-background" : "text-foreground"}
              />
            )}
            <View className="flex-1">
              <Text
                variant="label"
                numberOfLines={1}
                maxFontSizeMultiplier={1.5}
                adjustsFontSizeToFit
                className={cn(isOpen && "text-background")}
              >
                {DISCIPLINE_LABELS[discipline]}
              </Text>
              <Text
                variant="caption"
                maxFontSizeMultiplier={1.5}
                className={cn(isOpen && "text-background")}
              >
                {count > 0 ? formatCount(count, "document") : "None"}
              </Text>
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}
