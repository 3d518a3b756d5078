import type { FieldRecord } from "@acrewatt/domain/forms/field-record"
import type { Parcel } from "@acrewatt/domain/land/parcel"
import { isPointInArea } from "@acrewatt/geo/point-in-area"

/** Returns true for a GPS `location` outside `parcel`, as for a visit that is entered afterwards. */
export function isFixOutsideParcel(location: FieldRecord["location"], parcel?: Parcel): boolean {
  if (!parcel || location?.source !== "gps") return false
  return !isPointInArea(location, parcel.geometry)
}
