import { sumBy } from "es-toolkit"
import CloudCheck from "lucide-react-native/icons/cloud-check"
import CloudUpload from "lucide-react-native/icons/cloud-upload"
import FilePen from "lucide-react-native/icons/file-pen"
import Images from "lucide-react-native/icons/images"
import Share from "lucide-react-native/icons/share"
import type { ReactNode } from "react"
import { useStore } from "zustand"
import { GoBackState } from "@/components/go-back-state"
import { StepHeading } from "@/components/import/step-heading"
import { TaskView } from "@/components/import/task-view"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { IconTile } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { BottomBar, Screen, ScreenScrollView } from "@/components/ui/screen"
import { CloseButton, ScreenHeader } from "@/components/ui/screen-header"
import { Panel } from "@/components/ui/section"
import { useSyncQueue } from "@/hooks/use-sync-queue"
import { useWorkspace } from "@/hooks/use-workspace"
import { formatBytes, formatCount } from "@/lib/format-number"
import { listUnsentFiles } from "./unsent-archive"
import { useExport } from "./use-export"

export function ExportUnsentScreen(): ReactNode {
  const workspace = useWorkspace()
  const { task, exportUnsentWork } = useExport()
  const { items, unreadablePaths } = useSyncQueue()
  const draftCount = useStore(workspace.drafts, (state) => state.items.size)
  const files = listUnsentFiles(workspace)
  const sizeText = formatBytes(sumBy(files, (file) => file.sizeBytes))
  const hasUnsentWork = items.length + draftCount + files.length + unreadablePaths.length > 0

  return (
    <Screen>
      <ScreenHeader title="Export unsent work" leading={<CloseButton />} />
      {hasUnsentWork ? (
        <TaskView task={task}>
          <ScreenScrollView>
            <StepHeading
              title="Keep a copy"
              message="Save or send everything that exists only on this phone, as one zip file."
            />
            <Panel>
              <ListRow
                leading={<IconTile icon={CloudUpload} />}
                title="Waiting to sync"
                subtitle={items.length > 0 ? formatCount(items.length, "item") : "None"}
              />
              <ListRow
                leading={<IconTile icon={FilePen} />}
                title="Drafts"
                subtitle={draftCount > 0 ? formatCount(draftCount, "form") : "None"}
              />
              <ListRow
                leading={<IconTile icon={Images} />}
                title="Photos and files"
                subtitle={
                  files.length > 0 ? `${formatCount(files.length, "file")} · ${sizeText}` : "None"
                }
              />
            </Panel>
            <Banner message="Exporting removes nothing. Your work stays here and still syncs when it can." />
          </ScreenScrollView>
          <BottomBar>
            <Button
              label="Export unsent work"
              icon={Share}
              onPress={exportUnsentWork}
              className="flex-1"
            />
          </BottomBar>
        </TaskView>
      ) : (
        <GoBackState
          icon={CloudCheck}
          title="Everything has been sent"
          message="To export a whole project, open its Overview."
        />
      )}
    </Screen>
  )
}
