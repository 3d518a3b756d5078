import type { Project } from "@acrewatt/domain/projects/project"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { useIsFocused, useNavigation } from "@react-navigation/native"
import { orderBy, sumBy } from "es-toolkit"
import HardDrive from "lucide-react-native/icons/hard-drive"
import type { ReactNode } from "react"
import { View } from "react-native"
import { ErrorBanner } from "@/components/error-banner"
import { WhenLoaded } from "@/components/load-states"
import { OutlineThumbnail } from "@/components/outline-thumbnail"
import { Button } from "@/components/ui/button"
import { Chip } from "@/components/ui/chip"
import { EmptyState } from "@/components/ui/empty-state"
import { List } from "@/components/ui/list"
import { ListRow } from "@/components/ui/list-row"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { Card } from "@/components/ui/section"
import { ListSkeleton } from "@/components/ui/skeleton"
import { Stat } from "@/components/ui/stat"
import { Text } from "@/components/ui/text"
import { useAction } from "@/hooks/use-action"
import { useAsyncValue } from "@/hooks/use-async-value"
import { useDocuments } from "@/hooks/use-documents"
import { useWorkspace } from "@/hooks/use-workspace"
import { requestConfirmation } from "@/lib/confirmation"
import { formatBytes } from "@/lib/format-number"
import { DiscardedFilesRow } from "./discarded-files-row"
import { measureProjectStorage, type ProjectStorage } from "./project-storage"

interface StorageRowProps {
  storage: ProjectStorage
  onClear: (project: Project) => void
}

function StorageRow({ storage, onClear }: StorageRowProps): ReactNode {
  const navigation = useNavigation()
  const { project, sizeBytes, isClearable, hasUnsentWork } = storage
  const action = isClearable
    ? { label: "Clear", onPress: () => onClear(project) }
    : {
        label: "Download",
        onPress: () => navigation.navigate("OfflineDownload", { projectId: project.id }),
      }

  return (
    <ListRow
      title={project.name}
      subtitle={sizeBytes > 0 ? formatBytes(sizeBytes) : "Not downloaded"}
      leading={<OutlineThumbnail geometry={project.boundary} size={48} />}
      trailing={
        <Button
          {...action}
          accessibilityLabel={`${action.label} ${project.name}`}
          variant="secondary"
          size="small"
        />
      }
    >
      {hasUnsentWork && <Chip tone="warning" label="Has unsent work" className="self-start" />}
    </ListRow>
  )
}

export function OfflineStorageScreen(): ReactNode {
  const workspace = useWorkspace()
  const projects = useDocuments(ORG_SCOPE, "projects")
  const isFocused = useIsFocused()
  const storage = useAsyncValue(
    () => Promise.all(projects.map((project) => measureProjectStorage(workspace, project))),
    `${isFocused}/${projects.length}`,
  )

  const clearProject = useAction(async ({ id, name }: Project) => {
    const isConfirmed = await requestConfirmation({
      title: `Clear ${name} from this phone?`,
      message: "You will need a connection to open it again. Drafts and unsent work stay.",
      confirmLabel: "Clear",
      isDestructive: true,
    })
    if (!isConfirmed) return
    await workspace.pull.clearProject(id)
    storage.reload()
  })

  function renderContent(): ReactNode {
    if (projects.length === 0) {
      return (
        <WhenLoaded scopeId={ORG_SCOPE}>
          <EmptyState
            icon={HardDrive}
            title="Nothing is stored yet"
            message="Each project that you open is kept on this phone, to work without a signal."
          />
        </WhenLoaded>
      )
    }
    if (storage.errorMessage) {
      return (
        <View className="p-4">
          <ErrorBanner message={storage.errorMessage} onRetry={storage.reload} />
        </View>
      )
    }
    if (!storage.value) return <ListSkeleton />

    const totalBytes = sumBy(storage.value, ({ sizeBytes }) => sizeBytes)
    return (
      <List
        data={orderBy(storage.value, ["sizeBytes", ({ project }) => project.name], ["desc", "asc"])}
        keyExtractor={({ project }) => project.id}
        renderItem={({ item }) => <StorageRow storage={item} onClear={clearProject.run} />}
        ListHeaderComponent={
          <>
            <Card className="mx-4 my-2">
              <Stat label="Projects on this phone" value={formatBytes(totalBytes)} isLarge />
              <Text variant="secondary">
                Clearing removes only what can be downloaded again. Drafts, unsent work and files
                that have not been uploaded always stay.
              </Text>
            </Card>
            <DiscardedFilesRow onRemoved={storage.reload} />
          </>
        }
      />
    )
  }

  return (
    <Screen>
      <ScreenHeader title="Offline storage" />
      {renderContent()}
    </Screen>
  )
}
