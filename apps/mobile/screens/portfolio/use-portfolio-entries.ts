import {
  buildPortfolioEntry,
  filterPortfolioEntries,
  type PortfolioEntry,
  type PortfolioFilter,
} from "@acrewatt/domain/portfolio/portfolio-entry"
import { ORG_SCOPE } from "@acrewatt/domain/sync/collections"
import { startOfDay } from "date-fns"
import { useMemo } from "react"
import { useDocuments } from "@/hooks/use-documents"
import { useNow } from "@/hooks/use-now"

/** Reads only the project documents, so it loads no project's scope. */
export function usePortfolioEntries({
  technology,
  phase,
  problem,
}: PortfolioFilter): PortfolioEntry[] {
  const projects = useDocuments(ORG_SCOPE, "projects")
  const todayMs = startOfDay(useNow()).getTime()
  return useMemo(
    () =>
      filterPortfolioEntries(
        projects.map((project) => buildPortfolioEntry(project, todayMs)),
        { technology, phase, problem },
      ),
    [projects, todayMs, technology, phase, problem],
  )
}
