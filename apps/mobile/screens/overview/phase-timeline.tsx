import { toCalendarDate } from "@acrewatt/domain/calendar-date"
import { getPhaseStartTime } from "@acrewatt/domain/lifecycle/phase-change"
import { type Phase, PHASE_LABELS, PHASES, type Project } from "@acrewatt/domain/projects/project"
import { useNavigation } from "@react-navigation/native"
import { clamp } from "es-toolkit"
import Check from "lucide-react-native/icons/check"
import { type ReactNode, useRef, useState } from "react"
import { Pressable, ScrollView, View } from "react-native"
import { guardAgainstDoubleTap } from "@/components/ui/double-tap-guard"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { cn } from "@/lib/cn"
import { formatDate } from "@/lib/format-date"

const GUTTER = 16
const MIN_STEP_WIDTH = 100

type StepState = "completed" | "current" | "upcoming"

function getStepState(phase: Phase, currentPhase: Phase): StepState {
  if (phase === currentPhase) return "current"
  return PHASES.indexOf(phase) < PHASES.indexOf(currentPhase) ? "completed" : "upcoming"
}

/** A whole number of steps fills the timeline, so that no label is cut off at its edge. */
function getStepWidth(timelineWidth: number): number {
  const width = Math.max(timelineWidth - GUTTER, 0)
  return width / clamp(Math.floor(width / MIN_STEP_WIDTH), 3, PHASES.length)
}

function StepMarker({ state }: { state: StepState }): ReactNode {
  return (
    <View
      className={cn(
        "size-6 items-center justify-center rounded-full border-2 border-foreground",
        state === "completed" && "bg-foreground",
        state === "upcoming" && "border-input",
      )}
    >
      {state === "completed" && <Icon as={Check} size={14} className="text-background" />}
      {state === "current" && <View className="size-3 rounded-full bg-success" />}
    </View>
  )
}

function PhaseStep({
  project,
  phase,
  minWidth,
}: {
  project: Project
  phase: Phase
  minWidth: number
}): ReactNode {
  const navigation = useNavigation()
  const state = getStepState(phase, project.phase)
  const startedAt = getPhaseStartTime(project, phase)
  const startDate =
    startedAt === undefined ? "" : formatDate(toCalendarDate(startedAt, project.timeZone))

  return (
    <Pressable
      role="button"
      aria-label={`${PHASE_LABELS[phase]}, ${state}${startDate && `, started ${startDate}`}`}
      onPress={guardAgainstDoubleTap(() =>
        navigation.navigate("Checklist", { projectId: project.id, phase }),
      )}
      className="active:opacity-70"
      style={{ minWidth }}
    >
      <View className="mb-2 flex-row items-center">
        <StepMarker state={state} />
        {phase !== PHASES.at(-1) && (
          <View
            className={cn(
              "mx-1 h-0.5 flex-1 rounded-full",
              state === "completed" ? "bg-foreground" : "bg-border",
            )}
          />
        )}
      </View>
      <Text
        variant="caption"
        className={cn("pr-4 font-semibold", state !== "upcoming" && "text-foreground")}
      >
        {PHASE_LABELS[phase]}
      </Text>
      <Text variant="caption" className="pr-4">
        {state === "upcoming" ? "Not started" : startDate}
      </Text>
    </Pressable>
  )
}

/** All phases with their start dates, scrolled so that the current one is second from the left. */
export function PhaseTimeline({ project }: { project: Project }): ReactNode {
  const scrollView = useRef<ScrollView>(null)
  const [stepWidth, setStepWidth] = useState(MIN_STEP_WIDTH)
  const hiddenStepCount = Math.max(PHASES.indexOf(project.phase) - 1, 0)
  const renderStep = (phase: Phase): ReactNode => (
    <PhaseStep key={phase} project={project} phase={phase} minWidth={stepWidth} />
  )

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ paddingLeft: GUTTER }}
      onLayout={({ nativeEvent }) => setStepWidth(getStepWidth(nativeEvent.layout.width))}
    >
      <View
        onLayout={({ nativeEvent }) =>
          scrollView.current?.scrollTo({ x: nativeEvent.layout.width, animated: false })
        }
        className="flex-row"
      >
        {PHASES.slice(0, hiddenStepCount).map(renderStep)}
      </View>
      {PHASES.slice(hiddenStepCount).map(renderStep)}
    </ScrollView>
  )
}
