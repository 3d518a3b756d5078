import { deleteReadings } from "./delete-readings"
import { importReadings } from "./import-readings"
import { setFlightInterval } from "./set-flight-interval"
import { updateAssetHealth } from "./update-asset-health"

export function createOperationFunctions(): object {
  return { deleteReadings, importReadings, setFlightInterval, updateAssetHealth }
}
