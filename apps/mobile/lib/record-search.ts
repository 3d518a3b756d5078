import type { User } from "@acrewatt/domain/accounts/user"
import type { RecordEntry } from "@acrewatt/domain/forms/field-record"
import {
  hasOptions,
  type Template,
  type TemplateDefinition,
  type TemplateField,
} from "@acrewatt/domain/forms/template"
import { BUILT_IN_TEMPLATES } from "@acrewatt/domain/forms/template-catalog"
import type { Parcel } from "@acrewatt/domain/land/parcel"
import type { Asset } from "@acrewatt/domain/operation/asset"
import type { Computation } from "@acrewatt/geo/computation"
import { toDisplayNumber } from "./answer-units"
import { createSearchMatcher, normalizeSearchText } from "./search"
import type { UnitSystem } from "./units"

const ENTRIES_PER_STEP = 200

/** The documents whose names a search also matches. */
interface RecordSearchContext {
  templates: readonly Template[]
  members: readonly Pick<User, "id" | "displayName">[]
  parcels: readonly Pick<Parcel, "id" | "parcelNumber" | "ownerRef">[]
  assets: readonly Pick<Asset, "id" | "label">[]
}

export type RecordSearch = (
  entries: readonly RecordEntry[],
  query: string,
) => readonly RecordEntry[]

export function isSearchableField({ type }: TemplateField): boolean {
  return type === "text" || type === "number" || hasOptions(type)
}

interface TemplateTerms {
  name: string
  fields: TemplateField[]
}

/** Each array is indexed by version. */
function getTermsByTemplateId(templates: TemplateDefinition[]): Map<string, TemplateTerms[]> {
  const termsByTemplateId = new Map<string, TemplateTerms[]>()
  for (const { templateId, version, name, fields } of templates) {
    const termsByVersion = termsByTemplateId.get(templateId) ?? []
    termsByVersion[version] = {
      name: normalizeSearchText(name),
      fields: fields.filter(isSearchableField),
    }
    termsByTemplateId.set(templateId, termsByVersion)
  }
  return termsByTemplateId
}

function getNamesById({
  members,
  parcels,
  assets,
}: RecordSearchContext): Map<string | null, string> {
  const names = [
    ...members.map(({ id, displayName }) => ({ id, name: displayName })),
    ...parcels.map(({ id, parcelNumber, ownerRef }) => ({
      id,
      name: `Parcel ${parcelNumber} ${ownerRef}`,
    })),
    ...assets.map(({ id, label }) => ({ id, name: label })),
  ]
  return new Map(names.map(({ id, name }) => [id, normalizeSearchText(name)]))
}

/** Returns a search of answers, template, author, parcel and asset. It indexes a record on first use. */
export function createRecordSearch(
  context: RecordSearchContext,
  unitSystem: UnitSystem = "metric",
): RecordSearch {
  const entryTexts = new WeakMap<RecordEntry, string>()
  const names = getNamesById(context)
  const termsByTemplateId = getTermsByTemplateId([...BUILT_IN_TEMPLATES, ...context.templates])

  function indexEntry(entry: RecordEntry): string {
    const terms = termsByTemplateId.get(entry.templateId)?.[entry.templateVersion]
    const answers = (terms?.fields ?? []).map((field) => {
      const value = entry.values[field.key] as string | number | string[] | undefined
      return typeof value === "number" ? toDisplayNumber(field, value, unitSystem) : value
    })
    const text = [
      terms?.name,
      names.get(entry.authorId),
      names.get(entry.parcelId),
      names.get(entry.assetId),
      normalizeSearchText(answers.join(" ")),
    ].join(" ")
    entryTexts.set(entry, text)
    return text
  }

  return function searchRecords(entries, query) {
    if (query.trim() === "") return entries
    const matchesQuery = createSearchMatcher(query)
    return entries.filter((entry) => matchesQuery(entryTexts.get(entry) ?? indexEntry(entry)))
  }
}

/** Any query makes `searchRecords` index the entries that it is given. */
export function* indexRecords(
  searchRecords: RecordSearch,
  entries: readonly RecordEntry[],
): Computation<void> {
  for (let start = 0; start < entries.length; start += ENTRIES_PER_STEP) {
    searchRecords(entries.slice(start, start + ENTRIES_PER_STEP), "index")
    yield
  }
}
