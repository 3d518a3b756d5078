import { FORM_OPTIONS } from "@/lib/route-options"
import { ParcelContactScreen } from "./parcel-contact-screen"
import { ParcelEditorScreen } from "./parcel-editor-screen"
import { ParcelScreen } from "./parcel-screen"
import { ParcelsScreen } from "./parcels-screen"

export const LAND_SCREENS = {
  Parcels: { screen: ParcelsScreen, linking: "projects/:projectId/parcels" },
  Parcel: { screen: ParcelScreen, linking: "projects/:projectId/parcels/:parcelId" },
  ParcelContact: {
    screen: ParcelContactScreen,
    linking: "projects/:projectId/parcels/:parcelId/contact",
    options: FORM_OPTIONS,
  },
  ParcelEditor: {
    screen: ParcelEditorScreen,
    linking: "projects/:projectId/parcel-editor",
    options: FORM_OPTIONS,
  },
}
