import { isSameName } from "@acrewatt/domain/lifecycle/typed-name"
import type { Project } from "@acrewatt/domain/projects/project"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native"
import Share from "lucide-react-native/icons/share"
import Trash from "lucide-react-native/icons/trash"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { type ReactNode, useState } from "react"
import { MissingItemScreen } from "@/components/load-states"
import { NoAccessScreen } from "@/components/no-access-screen"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { IconTile } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { BottomBar, Screen, ScreenScrollView } from "@/components/ui/screen"
import { CloseButton, ScreenHeader } from "@/components/ui/screen-header"
import { Panel } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { TextField } from "@/components/ui/text-field"
import { useAccess } from "@/hooks/use-access"
import { useAction } from "@/hooks/use-action"
import { useProject } from "@/hooks/use-documents"
import { useWorkspace } from "@/hooks/use-workspace"
import { showToast } from "@/lib/toast"
import { deleteProject } from "@/sync/project-deletion"
import { useOnlineActionBlocker } from "./use-online-action-blocker"

function DeletionForm({ project }: { project: Project }): ReactNode {
  const navigation = useNavigation()
  const workspace = useWorkspace()
  const blocker = useOnlineActionBlocker("deleteProject")
  const [typedName, setTypedName] = useState("")

  const deletion = useAction(async () => {
    await deleteProject(workspace, project.id, typedName)
    showToast(`${project.name} has been deleted`)
    if (navigation.isFocused()) navigation.dispatch(StackActions.popToTop())
  })

  return (
    <Screen>
      <ScreenHeader title="Delete project" subtitle={project.name} leading={<CloseButton />} />
      <ScreenScrollView className="gap-4">
        <Banner tone="danger" icon={TriangleAlert} message="This cannot be undone." />
        <Text className="text-muted-foreground">
          Every site, parcel, field record, issue, asset, reading, document, photo and video of this
          project will be removed for the whole team and from their phones.
        </Text>
        <Panel>
          <ListRow
            title="Export the data first"
            subtitle="Keep a copy for your files"
            leading={<IconTile icon={Share} />}
            onPress={() => navigation.navigate("Export", { projectId: project.id })}
          />
        </Panel>
        <TextField
          label="Project name"
          hint={`Type “${project.name}” to confirm.`}
          value={typedName}
          onChangeText={setTypedName}
          autoCorrect={false}
          maxLength={200}
          className="mt-2"
        />
        {blocker ? <Banner tone="warning" message={blocker} /> : null}
      </ScreenScrollView>
      <BottomBar>
        <Button
          label="Delete for everyone"
          icon={Trash}
          variant="destructive"
          isDisabled={blocker !== null || !isSameName(typedName, project.name)}
          isLoading={deletion.isPending}
          onPress={deletion.run}
          className="flex-1"
        />
      </BottomBar>
    </Screen>
  )
}

export function DeleteProjectScreen({
  route,
}: StaticScreenProps<{ projectId: string }>): ReactNode {
  const project = useProject(route.params.projectId)
  const access = useAccess("deleteProject")
  if (!project) return <MissingItemScreen scopeId={ORG_SCOPE} noun="project" />
  if (!access.isAllowed) return <NoAccessScreen title="Delete project" reason={access.reason} />
  return <DeletionForm project={project} />
}
