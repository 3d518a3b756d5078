import { range } from "es-toolkit"
import sharp from "sharp"
import { renderDemoPhoto } from "../../dev/seed/photos/demo-photos"
import type { AppPage } from "./app-page"
import { FormPage } from "./form-page"

/** From an asset's screen. */
export async function logInspection(app: AppPage, condition: string, findings: string) {
  const form = new FormPage(app)
  await app.pressButton("Log inspection")
  await form.chooseAnswer("Condition", condition)
  await app.getField("Findings").fill(findings)
  await form.submit()
}

/** 2 and 3 January 2025 at 2,000 kW, month first, with no unit and one duplicate timestamp. */
export function buildScadaExport(turbineNames: string[]) {
  const lines = turbineNames.flatMap((name) =>
    range(48).map(
      (hour) =>
        `${name};1/${2 + Math.floor(hour / 24)}/2025 ${hour % 24}:00;2000,0;${8 + (hour % 3)},5`,
    ),
  )
  return [
    "Prairie Gate SCADA export",
    "",
    "Turbine;Time;P_avg;Wind speed (m/s)",
    lines[0],
    ...lines,
  ].join("\n")
}

function toExifDegrees(degrees: number) {
  return `${Math.round(Math.abs(degrees) * 1e6)}/1000000 0/1 0/1`
}

/** Picks one JPEG for each of `points`, which are north and west, taken on 3 June 2025. */
export async function addDroneImages(
  app: AppPage,
  points: { latitude: number; longitude: number }[],
) {
  const files = await Promise.all(
    points.map(async ({ latitude, longitude }, index) => {
      const { preview } = await renderDemoPhoto("aerialTurbine", index)
      const image = sharp(preview).withExif({
        IFD2: { DateTimeOriginal: `2025:06:03 10:1${index}:00` },
        IFD3: {
          GPSLatitudeRef: "N",
          GPSLatitude: toExifDegrees(latitude),
          GPSLongitudeRef: "W",
          GPSLongitude: toExifDegrees(longitude),
        },
      })
      return {
        name: `DJI_000${index + 1}.JPG`,
        mimeType: "image/jpeg",
        buffer: await image.jpeg().toBuffer(),
      }
    }),
  )
  const chooser = app.page.waitForEvent("filechooser")
  await app.pressButton("From files")
  await (await chooser).setFiles(files)
}
