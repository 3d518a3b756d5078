import { RADIANS_PER_DEGREE } from "@acrewatt/domain/geometry"

export const SEMI_MAJOR_AXIS_M = 6_378_137
export const FLATTENING = 1 / 298.257223563
export const ECCENTRICITY_SQUARED = FLATTENING * (2 - FLATTENING)

/** Returns the length of one degree of longitude and of latitude at `latitude`, in metres. */
export function getMetresPerDegree(latitude: number): { longitude: number; latitude: number } {
  const latitudeRad = latitude * RADIANS_PER_DEGREE
  const denominator = 1 - ECCENTRICITY_SQUARED * Math.sin(latitudeRad) ** 2
  const primeVerticalRadiusM = SEMI_MAJOR_AXIS_M / Math.sqrt(denominator)
  const meridionalRadiusM = (primeVerticalRadiusM * (1 - ECCENTRICITY_SQUARED)) / denominator
  return {
    longitude: primeVerticalRadiusM * Math.cos(latitudeRad) * RADIANS_PER_DEGREE,
    latitude: meridionalRadiusM * RADIANS_PER_DEGREE,
  }
}
