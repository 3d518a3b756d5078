import type { AppConfig } from "@/lib/app-config"
import { EMULATOR_OPTIONS } from "../emulator-clients"
import { getDevUrl } from "../settings"

export const DEV_CONFIG: AppConfig = {
  firebase: EMULATOR_OPTIONS,
  mapStyleUrls: {
    street: `${getDevUrl("baseMap")}/light.json`,
    streetDark: `${getDevUrl("baseMap")}/dark.json`,
    satellite: undefined,
  },
}
