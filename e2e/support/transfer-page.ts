import { readFile } from "node:fs/promises"
import { range } from "es-toolkit"
import { strToU8, zipSync } from "fflate"
import { toCountyPolygon, toCountyPosition } from "../../dev/seed/demo-projects"
import type { AppPage } from "./app-page"

const LANDOWNERS = ["Ruiz Farms", "Halvorsen Trust", "D. and M. Novak", "Prairie Cattle Co."]

function buildParcelPlacemark(index: number) {
  const [west, south] = [(index % 6) * 0.8 - 2.4, Math.floor(index / 6) * 0.8 - 1.6]
  const [ring] = toCountyPolygon([
    [west, south],
    [west + 0.8, south],
    [west + 0.8, south + 0.8],
    [west, south + 0.8],
  ]).coordinates
  return `<Placemark><name>14-${201 + index}</name>
    <ExtendedData><Data name="OWNER"><value>${LANDOWNERS[index % LANDOWNERS.length]}</value></Data></ExtendedData>
    <Polygon><outerBoundaryIs><LinearRing><coordinates>
      ${ring.map((position) => `${position.join(", ")}, 610`).join("\n")}
    </coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark>`
}

/** Parcels within Cedar Ridge and an empty placemark in the folder "Leases", and one home. */
export function buildLandKmz(parcelCount: number) {
  const kml = `<kml><Document><Folder><name>Land</name>
    <Folder><name>Leases</name>
      ${range(parcelCount).map(buildParcelPlacemark).join("")}
      <Placemark><name>Survey notes</name></Placemark>
    </Folder>
    <Folder><name>Homes</name>
      <Placemark><Point><coordinates>${toCountyPosition([1, 1]).join()}</coordinates></Point></Placemark>
    </Folder>
  </Folder></Document></kml>`
  return zipSync({ "doc.kml": strToU8(kml) })
}

export async function chooseFile(app: AppPage, name: string, content: string | Uint8Array) {
  const chooser = app.page.waitForEvent("filechooser")
  await app.pressButton("Choose file")
  await (await chooser).setFiles({ name, mimeType: "", buffer: Buffer.from(content) })
}

export async function chooseLayer(app: AppPage, name: RegExp) {
  await app.page.getByRole("checkbox", { name }).click()
  await app.pressButton("Continue")
}

export async function downloadExport(app: AppPage, buttonName: string) {
  const download = app.page.waitForEvent("download")
  await app.pressButton(buttonName)
  return readFile(await (await download).path())
}
