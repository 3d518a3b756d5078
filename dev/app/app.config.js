const production = require("../../apps/mobile/app.json")

const { expo } = JSON.parse(
  JSON.stringify(production).replaceAll("./assets/", "../../apps/mobile/assets/"),
)

// Its own identifiers and URL schemes let a development build be installed beside the released app.
module.exports = {
  ...expo,
  name: "Acrewatt Dev",
  scheme: expo.scheme.map((scheme) => `${scheme}.dev`),
  ios: { ...expo.ios, bundleIdentifier: `${expo.ios.bundleIdentifier}.dev` },
  android: { ...expo.android, package: `${expo.android.package}.dev` },
}
