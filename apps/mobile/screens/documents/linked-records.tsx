import type { ProjectDocument } from "@acrewatt/domain/documents/document"
import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { RecordRow } from "@/components/form/record-row"
import { SectionLink } from "@/components/section-link"
import { Panel, Section } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { useActor } from "@/hooks/use-access"
import { useMemberName } from "@/hooks/use-documents"
import { useRecordEntries } from "@/hooks/use-records"

export function LinkedRecords({
  document,
  isEditable,
}: {
  document: ProjectDocument
  isEditable: boolean
}): ReactNode {
  const { id: documentId, projectId, createdBy } = document
  const navigation = useNavigation()
  const isCreator = useActor().id === createdBy
  const creatorName = useMemberName(createdBy)
  const linkedIds = new Set(document.linkedRecordIds)
  const entries = useRecordEntries(projectId).filter((entry) => linkedIds.has(entry.id))
  const link = (
    <SectionLink
      label="Link records"
      onPress={() => navigation.navigate("LinkRecords", { projectId, documentId })}
    />
  )

  return (
    <Section title="Linked records" trailing={isEditable && link}>
      {entries.length > 0 ? (
        <Panel>
          {entries.map((entry) => (
            <RecordRow key={entry.id} entry={entry} />
          ))}
        </Panel>
      ) : (
        <Text variant="secondary">No field records are linked to this document.</Text>
      )}
      {!isCreator && (
        <Text variant="secondary">{`${creatorName} added this document, and can rename it and link records.`}</Text>
      )}
    </Section>
  )
}
