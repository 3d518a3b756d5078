import CircleAlert from "lucide-react-native/icons/circle-alert"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { ProgressBar } from "@/components/ui/progress-bar"
import { BottomBar } from "@/components/ui/screen"
import { Text } from "@/components/ui/text"
import type { ProgressTask, TaskProgress } from "@/hooks/use-progress-task"
import { RetainedView } from "./retained-view"

function ProgressView({
  progress,
  onCancel,
}: {
  progress: TaskProgress
  onCancel: () => void
}): ReactNode {
  return (
    <>
      <View className="flex-1 items-center justify-center gap-2 px-10">
        <Text variant="display">{`${Math.floor(progress.fraction * 100)}%`}</Text>
        <Text numberOfLines={3} className="text-center text-muted-foreground">
          {progress.title}
        </Text>
        <ProgressBar
          label={progress.title}
          fraction={progress.fraction}
          className="mt-4 w-full max-w-80"
        />
      </View>
      <BottomBar>
        <Button label="Cancel" variant="secondary" onPress={onCancel} className="flex-1" />
      </BottomBar>
    </>
  )
}

/** Shows the progress or the failure of `task`. `children` keep their state while it runs. */
export function TaskView({
  task,
  children,
}: {
  task: ProgressTask
  children: ReactNode
}): ReactNode {
  return (
    <>
      {task.errorMessage ? (
        <Banner
          tone="danger"
          icon={CircleAlert}
          message={task.errorMessage}
          className="mx-4 my-2"
        />
      ) : null}
      <RetainedView isVisible={!task.progress}>{children}</RetainedView>
      {task.progress && <ProgressView progress={task.progress} onCancel={task.cancel} />}
    </>
  )
}
