import { ROLES } from "@acrewatt/domain/accounts/user"
import { execa } from "execa"
import { seedDemoData } from "../seed/seed-demo-data"
import { seedOrganization } from "../seed/seed-organization"
import { APP_PORT, DEV_HOST } from "../settings"
import { getTestEmail, TEST_PASSWORD } from "../test-logins"
import { runWithBackend } from "./backend"
import { requireFreePorts } from "./prerequisites"

await requireFreePorts({ Expo: APP_PORT })

await runWithBackend(async (cancelSignal) => {
  console.log("Creating the demo data")
  await seedDemoData(await seedOrganization({ isDemo: true }))

  console.log(`\nAcrewatt: http://localhost:${APP_PORT}`)
  console.log(`Test logins, all with the password ${TEST_PASSWORD}:`)
  for (const role of ROLES) console.log(`  ${getTestEmail(role)}`)

  const expo = await execa("expo", ["start", "--dev-client", "--port", String(APP_PORT)], {
    cwd: "dev/app",
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", REACT_NATIVE_PACKAGER_HOSTNAME: DEV_HOST },
    cancelSignal,
    preferLocal: true,
    reject: false,
    stdio: "inherit",
  })
  return expo.isCanceled ? 0 : (expo.exitCode ?? 1)
})
