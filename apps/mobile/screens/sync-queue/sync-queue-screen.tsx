import { useNavigation } from "@react-navigation/native"
import CloudCheck from "lucide-react-native/icons/cloud-check"
import CloudOff from "lucide-react-native/icons/cloud-off"
import RefreshCw from "lucide-react-native/icons/refresh-cw"
import Share from "lucide-react-native/icons/share"
import type { ReactNode } from "react"
import { useStore } from "zustand"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { List } from "@/components/ui/list"
import { Separator } from "@/components/ui/list-row"
import { BottomBar, Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { Panel } from "@/components/ui/section"
import { useAction } from "@/hooks/use-action"
import { useSyncQueue } from "@/hooks/use-sync-queue"
import { useIsOffline, useWorkspace } from "@/hooks/use-workspace"
import { formatCount } from "@/lib/format-number"
import { showErrorToast } from "@/lib/toast"
import { NoticeRow, OrphanedDraftRow, UnreadableFilesRow } from "./notice-rows"
import { QueueItemRow } from "./queue-item-row"
import { QueueMenu } from "./queue-menu"

export function SyncQueueScreen(): ReactNode {
  const navigation = useNavigation()
  const { connection, drafts } = useWorkspace()
  const draftCount = useStore(drafts, (state) => state.items.size)
  const { items, notices, orphanedDrafts, unreadablePaths } = useSyncQueue()
  const isOffline = useIsOffline()
  const syncNow = useAction(async () => {
    await connection.refreshConnection()
    const { status, isRemoved } = connection.getState()
    if (status === "offline" && !isRemoved)
      showErrorToast("Still no connection. Your work is safe on this phone.")
  })

  const hasNotices = notices.length + orphanedDrafts.length + unreadablePaths.length > 0
  const noticePanel = (
    <>
      <Panel className="rounded-none border-0 bg-background">
        {unreadablePaths.length > 0 && <UnreadableFilesRow paths={unreadablePaths} />}
        {notices.map((notice) => (
          <NoticeRow key={notice.id} notice={notice} />
        ))}
        {orphanedDrafts.map((draft) => (
          <OrphanedDraftRow key={draft.id} draft={draft} />
        ))}
      </Panel>
      {items.length > 0 && <Separator />}
    </>
  )

  return (
    <Screen>
      <ScreenHeader
        title="Sync"
        subtitle={items.length > 0 ? `${formatCount(items.length, "item")} not sent` : undefined}
        trailing={<QueueMenu items={items} notices={notices} />}
      />
      {isOffline && (
        <Banner
          icon={CloudOff}
          message="You are offline. Syncing starts by itself when the signal returns."
          className="mx-4 my-2"
        />
      )}
      {items.length > 0 || hasNotices ? (
        <List
          // A waiting row has no control, so a keyboard can scroll the list only if it takes focus.
          tabIndex={0}
          data={items}
          keyExtractor={(item) => item.groupId}
          renderItem={({ item }) => <QueueItemRow item={item} />}
          ListHeaderComponent={hasNotices ? noticePanel : null}
        />
      ) : (
        <EmptyState
          icon={CloudCheck}
          title="Nothing is waiting"
          message={
            draftCount > 0
              ? `You have ${formatCount(draftCount, "draft")} on this phone. A draft is sent once you submit it from its project's Field tab.`
              : "Work that you save without a signal waits here until it has been sent."
          }
        />
      )}
      <BottomBar>
        {items.length + draftCount > 0 && (
          <Button
            label="Export"
            icon={Share}
            variant="secondary"
            onPress={() => navigation.navigate("ExportUnsent")}
            className="flex-1 px-2"
          />
        )}
        <Button
          label="Sync now"
          icon={RefreshCw}
          onPress={syncNow.run}
          isLoading={syncNow.isPending}
          className="flex-1 px-2"
        />
      </BottomBar>
    </Screen>
  )
}
