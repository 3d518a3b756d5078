import Joi from "joi"
import { buildUpdate } from "../sync/document-write"
import { idSchema } from "../sync/id-schema"
import type { Transition } from "../sync/transition"
import type { RecordEntry, RecordReview } from "./field-record"
import { findTemplate } from "./template-catalog"

const MAX_COMMENT_LENGTH = 2000

export const reviewCommentSchema = Joi.string()
  .trim()
  .max(MAX_COMMENT_LENGTH)
  .messages({
    "string.empty": "Say what needs correcting",
    "string.max": `Use at most ${MAX_COMMENT_LENGTH} characters`,
  })

interface ReviewInput extends Pick<RecordReview, "outcome" | "comment"> {
  recordId: string
  /** Selects the template whose name the summary shows. */
  templateId: string
}

export const reviewRecord: Transition<ReviewInput> = {
  name: "reviewRecord",
  action: "reviewRecords",
  inputSchema: Joi.object({
    recordId: idSchema,
    templateId: idSchema,
    outcome: Joi.valid("accepted", "correction_requested"),
    comment: reviewCommentSchema.when("outcome", {
      is: "correction_requested",
      otherwise: Joi.allow(""),
    }),
  }),
  listQueries: ({ recordId, templateId }) => [
    { collection: "records", id: recordId },
    { collection: "templates", field: "templateId", value: templateId },
  ],
  apply({ recordId, outcome, comment }, context) {
    const record = context.getDocument("records", recordId)
    const name = findTemplate(context.listDocuments("templates"), record)?.name
    const action = outcome === "accepted" ? "Reviewed a record" : "Asked for a correction"
    const isSuperseded = record.review !== null && record.review.reviewedAt > context.editedAt
    const review = { outcome, comment, reviewerId: context.actor.id, reviewedAt: context.editedAt }
    return {
      writes: isSuperseded
        ? []
        : [buildUpdate("records", recordId, { status: "reviewed", review })],
      subjectIds: [recordId],
      summary: name ? `${action}: ${name}` : action,
      details: { outcome, comment },
      isSuperseded,
    }
  },
}

export function listRecordsAwaitingReview<Entry extends RecordEntry>(
  records: readonly Entry[],
): Entry[] {
  return records.filter((record) => record.status === "submitted")
}

/** Returns the records whose requested correction has not been submitted yet. */
export function listOpenCorrectionRequests<Entry extends RecordEntry>(
  records: readonly Entry[],
  authorId: string,
): Entry[] {
  const correctedIds = new Set(
    records.filter((record) => record.status !== "draft").map((record) => record.correctsRecordId),
  )
  return records.filter(
    (record) =>
      record.authorId === authorId &&
      record.review?.outcome === "correction_requested" &&
      !correctedIds.has(record.id),
  )
}
