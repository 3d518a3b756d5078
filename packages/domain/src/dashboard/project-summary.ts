/** Totals that the server keeps on each project, so that the portfolio reads no child documents. */
export interface ProjectSummary {
  checklistDoneCount: number
  checklistItemCount: number
  assetCount: number
  unhealthyAssetCount: number
}
