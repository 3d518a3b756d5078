import type { GeoPoint } from "@acrewatt/domain/geometry"
import { formatNumber } from "./format-number"

export type UnitSystem = "metric" | "us"

/** A formatted number and its unit, apart so that they can be styled differently. */
export interface Quantity {
  value: string
  unit: string
}

export const METRES_PER_FOOT = 0.3048
export const METRES_PER_MILE = 1609.344
export const HECTARES_PER_ACRE = 0.40468564224

function getFractionDigitCount(value: number): number {
  if (Math.abs(value) < 1) return 2
  return Math.abs(value) < 100 ? 1 : 0
}

function toQuantity(value: number, unit: string): Quantity {
  return { value: formatNumber(value, getFractionDigitCount(value)), unit }
}

export function getAreaQuantity(areaHa: number, unitSystem: UnitSystem): Quantity {
  return unitSystem === "us"
    ? toQuantity(areaHa / HECTARES_PER_ACRE, "ac")
    : toQuantity(areaHa, "ha")
}

export function getDistanceQuantity(distanceM: number, unitSystem: UnitSystem): Quantity {
  if (unitSystem === "us") {
    return distanceM < METRES_PER_MILE / 2
      ? { value: formatNumber(distanceM / METRES_PER_FOOT), unit: "ft" }
      : toQuantity(distanceM / METRES_PER_MILE, "mi")
  }
  return distanceM < 1000
    ? { value: formatNumber(distanceM), unit: "m" }
    : toQuantity(distanceM / 1000, "km")
}

export function getCapacityQuantity(capacityMw: number): Quantity {
  return toQuantity(capacityMw, "MW")
}

function formatQuantity({ value, unit }: Quantity): string {
  return `${value} ${unit}`
}

export function formatArea(areaHa: number, unitSystem: UnitSystem): string {
  return formatQuantity(getAreaQuantity(areaHa, unitSystem))
}

export function formatDistance(distanceM: number, unitSystem: UnitSystem): string {
  return formatQuantity(getDistanceQuantity(distanceM, unitSystem))
}

export function formatCapacity(capacityMw: number): string {
  return formatQuantity(getCapacityQuantity(capacityMw))
}

export function formatCoordinates({ latitude, longitude }: GeoPoint): string {
  return `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`.replaceAll("-", "−")
}

export function formatPower(powerKw: number): string {
  return Math.abs(powerKw) < 1000
    ? `${formatNumber(powerKw, 1)} kW`
    : `${formatNumber(powerKw / 1000, 3)} MW`
}

export function getEnergyQuantity(energyKwh: number): Quantity {
  if (Math.abs(energyKwh) < 10_000) return { value: formatNumber(energyKwh), unit: "kWh" }
  return { value: formatNumber(energyKwh / 1000, energyKwh < 100_000 ? 1 : 0), unit: "MWh" }
}

export function formatEnergy(energyKwh: number): string {
  return formatQuantity(getEnergyQuantity(energyKwh))
}
