import type { ProjectDocument } from "@acrewatt/domain/documents/document"
import { getDefaultVersion, listVersions } from "@acrewatt/domain/documents/document-versions"
import { DISCIPLINE_LABELS } from "@acrewatt/domain/forms/template"
import type { Project } from "@acrewatt/domain/projects/project"
import type { StaticScreenProps } from "@react-navigation/native"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { MissingItemScreen } from "@/components/load-states"
import { UploadPanel } from "@/components/media/upload-status"
import { RoleNote } from "@/components/role-note"
import { ShareMediaButton } from "@/components/share-media-button"
import { ReadOnlyBanner } from "@/components/status-banners"
import { Banner } from "@/components/ui/banner"
import { BottomBar, Screen, ScreenScrollView } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { Panel, Section } from "@/components/ui/section"
import { FigureSkeleton } from "@/components/ui/skeleton"
import { Text } from "@/components/ui/text"
import { useAccess, useActor } from "@/hooks/use-access"
import { useCreatorAccess } from "@/hooks/use-creator-access"
import { useDocument, useDocuments, useProject } from "@/hooks/use-documents"
import { useWorkspace } from "@/hooks/use-workspace"
import { ApprovalBanner } from "./approval-banner"
import { DocumentMenu } from "./document-menu"
import { DocumentPreview } from "./document-preview"
import { InterruptedUploadBanner } from "./interrupted-upload-banner"
import { KeepOfflineRow } from "./keep-offline-row"
import { LinkedRecords } from "./linked-records"
import { NewVersionButton } from "./new-version-button"
import { StatusButton } from "./status-button"
import { VersionRow } from "./version-row"

function DocumentDetail({
  project,
  document,
}: {
  project: Project
  document: ProjectDocument
}): ReactNode {
  const actor = useActor()
  const access = useAccess("editDocuments")
  const editAccess = useCreatorAccess("editDocuments", document.createdBy)
  const versions = listVersions(useDocuments(project.id, "documentVersions"), document.id)
  const mediaItems = useDocuments(project.id, "media").filter(
    (media) => media.ownerType === "document" && media.ownerId === document.id,
  )
  const { clock, services } = useWorkspace()
  const [openedAt] = useState(clock.getTimeMs)
  const [selectedId, setSelectedId] = useState<string>()

  const defaultVersion = getDefaultVersion(versions)
  const approvedVersion = versions.find((version) => version.status === "approved")
  const shownVersion = versions.find((version) => version.id === selectedId) ?? defaultVersion
  const shownMedia = mediaItems.find((media) => media.id === shownVersion?.mediaId)
  const ownMediaItems = mediaItems.filter((media) => media.createdBy === actor.id)
  const unversionedMedia = ownMediaItems.find(
    (media) =>
      media.createdAt < openedAt && !versions.some((version) => version.mediaId === media.id),
  )
  const unsentMedia = [shownMedia, ...ownMediaItems].find(
    (media) => media?.uploadState === "pending",
  )

  const headerButtons = (
    <>
      {shownMedia && <ShareMediaButton media={shownMedia} />}
      {editAccess.isAllowed && <DocumentMenu document={document} />}
    </>
  )

  return (
    <Screen>
      <ScreenHeader
        title="Document"
        subtitle={`${project.name} · ${DISCIPLINE_LABELS[document.discipline]}`}
        trailing={headerButtons}
      />
      <ReadOnlyBanner className="mx-4 mb-2" />
      <ScreenScrollView>
        <View className="gap-3">
          <Text role="heading" variant="title">
            {document.title}
          </Text>
          {shownMedia && <DocumentPreview media={shownMedia} />}
          {shownVersion ? (
            <ApprovalBanner
              shownVersion={shownVersion}
              approvedVersion={approvedVersion}
              onSelectVersion={setSelectedId}
            />
          ) : (
            <Banner message="This document has no file yet." />
          )}
          {unsentMedia && <UploadPanel mediaItems={[unsentMedia]} />}
          {unversionedMedia && access.isAllowed && (
            <InterruptedUploadBanner media={unversionedMedia} />
          )}
        </View>
        {defaultVersion && (
          <Section title="Versions">
            <Panel>
              {versions.map((version) => (
                <VersionRow
                  key={version.id}
                  version={version}
                  isSelected={version === shownVersion}
                  onSelect={() => setSelectedId(version.id)}
                />
              ))}
            </Panel>
            {services.mediaStore && (
              <Panel>
                <KeepOfflineRow version={defaultVersion} />
              </Panel>
            )}
          </Section>
        )}
        <LinkedRecords document={document} isEditable={editAccess.isAllowed} />
      </ScreenScrollView>
      {access.isAllowed && (
        <BottomBar>
          <NewVersionButton project={project} document={document} onQueued={setSelectedId} />
          {shownVersion && (
            <StatusButton version={shownVersion} approvedVersion={approvedVersion} />
          )}
        </BottomBar>
      )}
      <RoleNote access={access} actionText="add versions" />
    </Screen>
  )
}

export function DocumentScreen({
  route,
}: StaticScreenProps<{ projectId: string; documentId: string }>): ReactNode {
  const { projectId, documentId } = route.params
  const project = useProject(projectId)
  const document = useDocument(projectId, "documents", documentId)
  if (!project || !document)
    return <MissingItemScreen scopeId={projectId} noun="document" skeleton={<FigureSkeleton />} />
  return <DocumentDetail project={project} document={document} />
}
