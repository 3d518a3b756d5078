import { DOCUMENT_STATUS_LABELS, type DocumentStatus } from "@acrewatt/domain/documents/document"
import type { ReactNode } from "react"
import { Chip } from "@/components/ui/chip"
import { DOCUMENT_STATUS_TONES } from "@/lib/tones"

export function DocumentStatusChip({ status }: { status: DocumentStatus }): ReactNode {
  return <Chip label={DOCUMENT_STATUS_LABELS[status]} tone={DOCUMENT_STATUS_TONES[status]} />
}
