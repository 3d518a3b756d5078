import { useMemo } from "react"
import { buildDocumentEntries, type DocumentEntry } from "@/lib/document-entries"
import { useDocuments } from "./use-documents"

export function useDocumentEntries(projectId: string): DocumentEntry[] {
  const documents = useDocuments(projectId, "documents")
  const versions = useDocuments(projectId, "documentVersions")
  return useMemo(() => buildDocumentEntries(documents, versions), [documents, versions])
}
