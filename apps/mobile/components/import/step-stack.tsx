import ArrowLeft from "lucide-react-native/icons/arrow-left"
import { type ReactElement, type ReactNode, useState } from "react"
import { Keyboard } from "react-native"
import { IconButton } from "@/components/ui/icon-button"
import { Screen } from "@/components/ui/screen"
import { CloseButton, ScreenHeader } from "@/components/ui/screen-header"
import { useHardwareBack } from "@/hooks/use-hardware-back"
import { type ProgressTask, useProgressTask } from "@/hooks/use-progress-task"
import { RetainedView } from "./retained-view"
import { TaskView } from "./task-view"

/** The steps of an import are not routes, because a parsed file cannot be a route parameter. */
export interface StepStack {
  /** The steps after the first one. */
  steps: ReactElement[]
  task: ProgressTask
  pushStep: (step: ReactElement) => void
  /** Cancels the running task, or else returns to the previous step. */
  goBack: () => void
  goToFirstStep: () => void
}

export function useStepStack(): StepStack {
  const [steps, setSteps] = useState<ReactElement[]>([])
  const task = useProgressTask()

  function pushStep(step: ReactElement): void {
    Keyboard.dismiss()
    setSteps((current) => [...current, step])
  }

  function goBack(): void {
    task.clearError()
    if (task.progress) task.cancel()
    else setSteps((current) => current.slice(0, -1))
  }

  return { steps, task, pushStep, goBack, goToFirstStep: () => setSteps([]) }
}

interface StepStackScreenProps {
  title: string
  /** Shown from the second step on. */
  subtitle: string | undefined
  stack: StepStack
  /** The first step. */
  children: ReactElement
}

/** Earlier steps stay mounted, so they keep their state. */
export function StepStackScreen({
  title,
  subtitle,
  stack,
  children,
}: StepStackScreenProps): ReactNode {
  const hasPreviousStep = stack.steps.length > 0
  useHardwareBack(hasPreviousStep, stack.goBack)

  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle={hasPreviousStep ? subtitle : undefined}
        leading={
          hasPreviousStep ? (
            <IconButton icon={ArrowLeft} label="Back" onPress={stack.goBack} />
          ) : (
            <CloseButton />
          )
        }
        trailing={hasPreviousStep && <CloseButton />}
      />
      <TaskView task={stack.task}>
        {[children, ...stack.steps].map((step, index) => (
          <RetainedView key={index} isVisible={index === stack.steps.length}>
            {step}
          </RetainedView>
        ))}
      </TaskView>
    </Screen>
  )
}
