import type { ReactNode } from "react"
import { AssetPreview } from "./asset-preview"
import { IssuePreview } from "./issue-preview"
import type { MapItem } from "./map-selection"
import { ParcelPreview } from "./parcel-preview"
import { RecordPreview } from "./record-preview"
import { SitePreview } from "./site-preview"

export function ItemPreview({ item, onClose }: { item: MapItem; onClose: () => void }): ReactNode {
  switch (item.kind) {
    case "site":
      return <SitePreview site={item.document} onClose={onClose} />
    case "parcel":
      return <ParcelPreview parcel={item.document} onClose={onClose} />
    case "asset":
      return <AssetPreview asset={item.document} onClose={onClose} />
    case "record":
      return <RecordPreview record={item.document} onClose={onClose} />
    case "issue":
      return <IssuePreview issue={item.document} onClose={onClose} />
  }
}
