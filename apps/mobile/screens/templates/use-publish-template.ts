import type { TemplateContent } from "@acrewatt/domain/forms/template"
import { isEqual } from "es-toolkit"
import { useState } from "react"
import { useServices } from "@/hooks/use-services"
import { requestConfirmation } from "@/lib/confirmation"
import { runWithTimeout } from "@/sync/timeout"
import { useLatestTemplate } from "./use-latest-template"

/**
 * Returns a function that publishes the next version of `existingId`, or else a new template. It
 * resolves with false if the user declines to publish over a colleague's newer version.
 */
export function usePublishTemplate(
  existingId: string | undefined,
): (content: TemplateContent) => Promise<boolean> {
  const { functions, createId } = useServices()
  const [templateId] = useState(() => existingId ?? createId())
  const latestTemplate = useLatestTemplate(templateId)
  const latestVersion = latestTemplate?.version ?? 0
  const [editedVersion] = useState(latestVersion)

  return async function publishTemplate(content) {
    // Nothing was edited, or an earlier call succeeded and its response was lost.
    if (isEqual(latestTemplate, { ...latestTemplate, ...content })) return true
    if (latestVersion !== editedVersion) {
      const isConfirmed = await requestConfirmation({
        title: `Version ${latestVersion} was published meanwhile`,
        message:
          "Yours does not include its changes. New records will use yours if you publish it.",
        confirmLabel: "Publish mine",
      })
      if (!isConfirmed) return false
    }
    await runWithTimeout(() =>
      functions.call("publishTemplate", { templateId, version: latestVersion + 1, content }),
    )
    return true
  }
}
