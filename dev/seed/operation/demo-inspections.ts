import type { FieldValues } from "@acrewatt/domain/forms/field-record"
import type { DemoAsset } from "./demo-assets"

interface DemoInspection {
  ageDays: number
  values: FieldValues
}

const ROUTINE_FINDINGS = [
  "No defects",
  "Annual service done",
  "Bolt torque checked",
  "Filters replaced",
  "Oil sample taken",
]

const BLADE_EROSION = {
  components: ["Blades"],
  hasBladeDamage: true,
  blades: ["Blade B"],
  damageTypes: ["Leading-edge erosion"],
  rootDistanceM: 61,
}

const LATER_INSPECTIONS: Record<string, DemoInspection[]> = {
  t09: [
    {
      ageDays: 48,
      values: {
        condition: "Watch",
        method: "Up-tower",
        components: ["Gearbox"],
        findings: "Metal in the gearbox oil",
      },
    },
    {
      ageDays: 19,
      values: {
        condition: "Fault",
        method: "Up-tower",
        components: ["Gearbox"],
        hasOilLeak: true,
        findings: "Gearbox bearing spalled, derated",
      },
    },
  ],
  t17: [
    {
      ageDays: 4,
      values: {
        ...BLADE_EROSION,
        condition: "Watch",
        method: "Rope access",
        bladeDamageCategory: "3 Moderate",
        findings: "Edge erosion, blade B",
      },
    },
  ],
  t22: [
    {
      ageDays: 2,
      values: {
        condition: "Offline",
        method: "From the ground",
        components: ["Transformer"],
        findings: "Transformer tripped, locked out",
      },
    },
  ],
}

/** `assetIndex` spreads the routine inspections over a campaign of some weeks. */
export function listDemoInspections({ id, type }: DemoAsset, assetIndex: number): DemoInspection[] {
  if (type === "inverter_block") {
    const values = {
      condition: "OK",
      components: ["Inverter", "Wiring"],
      findings: "Ready for energisation",
    }
    return assetIndex < 3 ? [{ ageDays: 9 - assetIndex, values }] : []
  }
  const findings =
    ROUTINE_FINDINGS[type === "turbine" ? assetIndex % ROUTINE_FINDINGS.length : 0] ?? ""
  return [
    { ageDays: 150 - 2 * assetIndex, values: { condition: "OK", hasOilLeak: false, findings } },
    ...(LATER_INSPECTIONS[id] ?? []),
  ]
}
