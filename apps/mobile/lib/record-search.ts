import type { User } from "@acrewatt/domain/accounts/user"
import type { FieldValues, RecordEntry } from "@acrewatt/domain/forms/field-record"
import { hasOptions, type Template } from "@acrewatt/domain/forms/template"
import { findTemplate } from "@acrewatt/domain/forms/template-catalog"
import type { Parcel } from "@acrewatt/domain/land/parcel"
import type { Asset } from "@acrewatt/domain/operation/asset"
import { memoize } from "es-toolkit"
import { createSearchMatcher, normalizeSearchText } from "./search"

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

/** Submitted answers never change, so their text outlives a change of the context. */
const answerTexts = new WeakMap<FieldValues, string>()

function getAnswerText(values: FieldValues, keys: string[]): string {
  const text =
    answerTexts.get(values) ??
    normalizeSearchText(
      keys.map((key) => values[key] as string | number | string[] | undefined).join(" "),
    )
  answerTexts.set(values, text)
  return text
}

/** Returns a search of answers, template, author, parcel and asset. It indexes a record on first use. */
export function createRecordSearch({
  templates,
  members,
  parcels,
  assets,
}: RecordSearchContext): RecordSearch {
  const entryTexts = new WeakMap<RecordEntry, string>()
  const names = new Map<string | null, string>([
    ...members.map(({ id, displayName }) => [id, displayName] as const),
    ...parcels.map(
      ({ id, parcelNumber, ownerRef }) => [id, `parcel ${parcelNumber} ${ownerRef}`] as const,
    ),
    ...assets.map(({ id, label }) => [id, label] as const),
  ])
  const getName = memoize((id: string | null) => normalizeSearchText(names.get(id) ?? ""))
  const getTemplateTerms = memoize(
    (entry: RecordEntry) => {
      const { name = "", fields = [] } = findTemplate(templates, entry) ?? {}
      const searchableFields = fields.filter(
        ({ type }) => type === "text" || type === "number" || hasOptions(type),
      )
      return { name: normalizeSearchText(name), keys: searchableFields.map((field) => field.key) }
    },
    { getCacheKey: (entry) => `${entry.templateId}/${entry.templateVersion}` },
  )

  function indexEntry(entry: RecordEntry): string {
    const { name, keys } = getTemplateTerms(entry)
    const text = [
      name,
      getName(entry.authorId),
      getName(entry.parcelId),
      getName(entry.assetId),
      getAnswerText(entry.values, keys),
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
