import { DOCUMENT_STATUS_LABELS } from "@acrewatt/domain/documents/document"
import { DISCIPLINE_LABELS } from "@acrewatt/domain/forms/template"
import { orderBy } from "es-toolkit"
import { type ReactNode, useState } from "react"
import { FormField } from "@/components/ui/form-field"
import { SearchField } from "@/components/ui/search-field"
import { Panel } from "@/components/ui/section"
import { CheckRow } from "@/components/ui/toggle-rows"
import { useDocuments } from "@/hooks/use-documents"
import { formatNumber } from "@/lib/format-number"
import { createSearchMatcher, normalizeSearchText } from "@/lib/search"

const MAX_OPTION_COUNT = 12

interface DocumentChoiceProps {
  projectId: string
  value: string | null
  onChange: (documentId: string | null) => void
}

function getHint(documentCount: number, matchCount: number): string | undefined {
  if (documentCount === 0) return "Upload a file on the Documents tab to link it here."
  if (matchCount === 0) return "No document matches your search."
  if (matchCount > MAX_OPTION_COUNT)
    return `Search to find the other ${formatNumber(matchCount - MAX_OPTION_COUNT)}.`
  return undefined
}

export function DocumentChoice({ projectId, value, onChange }: DocumentChoiceProps): ReactNode {
  const documents = useDocuments(projectId, "documents")
  const [initialValue] = useState(value)
  const [query, setQuery] = useState("")

  const matchesQuery = createSearchMatcher(query)
  const matches = orderBy(
    documents.filter((document) => matchesQuery(normalizeSearchText(document.title))),
    [(document) => document.id === initialValue, "createdAt"],
    ["desc", "desc"],
  )

  return (
    <FormField label="Linked document" hint={getHint(documents.length, matches.length)}>
      {documents.length > MAX_OPTION_COUNT && (
        <SearchField label="Search documents" value={query} onChangeText={setQuery} />
      )}
      <Panel>
        <CheckRow
          role="radio"
          title="No document"
          isChecked={value === null}
          onChange={() => onChange(null)}
        />
        {matches.slice(0, MAX_OPTION_COUNT).map(({ id, title, discipline, status }) => (
          <CheckRow
            key={id}
            role="radio"
            title={title}
            subtitle={`${DISCIPLINE_LABELS[discipline]} · ${DOCUMENT_STATUS_LABELS[status]}`}
            isChecked={id === value}
            onChange={() => onChange(id)}
          />
        ))}
      </Panel>
    </FormField>
  )
}
