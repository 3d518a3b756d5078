export const METRICS = [
  "energy",
  "power",
  "wind_speed",
  "irradiance",
  "temperature",
  "availability",
] as const

export type Metric = (typeof METRICS)[number]

/** A value in this unit is stored as `value * factor + offset`. */
export interface MetricUnit {
  symbol: string
  factor: number
  offset?: number
}

interface MetricDefinition {
  label: string
  /** The first is the unit in which values are stored. */
  units: [MetricUnit, ...MetricUnit[]]
  /** The physically possible values, in the stored unit. */
  min: number
  max: number
}

export const METRIC_DEFINITIONS: Record<Metric, MetricDefinition> = {
  energy: {
    label: "Energy",
    units: [
      { symbol: "kWh", factor: 1 },
      { symbol: "MWh", factor: 1000 },
      { symbol: "Wh", factor: 0.001 },
    ],
    min: -1e6,
    max: 1.25e8,
  },
  power: {
    label: "Power",
    units: [
      { symbol: "kW", factor: 1 },
      { symbol: "MW", factor: 1000 },
      { symbol: "W", factor: 0.001 },
    ],
    min: -5e4,
    max: 5e6,
  },
  wind_speed: {
    label: "Wind speed",
    units: [
      { symbol: "m/s", factor: 1 },
      { symbol: "mph", factor: 0.44704 },
      { symbol: "km/h", factor: 1 / 3.6 },
    ],
    min: 0,
    max: 120,
  },
  irradiance: {
    label: "Irradiance",
    units: [
      { symbol: "W/m²", factor: 1 },
      { symbol: "kW/m²", factor: 1000 },
    ],
    min: -50,
    max: 2000,
  },
  temperature: {
    label: "Temperature",
    units: [
      { symbol: "°C", factor: 1 },
      { symbol: "°F", factor: 5 / 9, offset: -160 / 9 },
      { symbol: "K", factor: 1, offset: -273.15 },
    ],
    min: -90,
    max: 250,
  },
  availability: { label: "Availability", units: [{ symbol: "%", factor: 1 }], min: 0, max: 100 },
}

/** Sensors report single-precision values, so more digits would only enlarge the documents. */
export function roundReading(value: number): number {
  return Number(value.toPrecision(7))
}

export function toStoredValue(value: number, { factor, offset = 0 }: MetricUnit): number {
  return roundReading(value * factor + offset)
}

export function fromStoredValue(value: number, { factor, offset = 0 }: MetricUnit): number {
  return (value - offset) / factor
}

export function isPossibleValue(metric: Metric, storedValue: number): boolean {
  const { min, max } = METRIC_DEFINITIONS[metric]
  return storedValue >= min && storedValue <= max
}
