const production = require("../../apps/mobile/app.json")

const { expo } = JSON.parse(
  JSON.stringify(production).replaceAll("./assets/", "../../apps/mobile/assets/"),
)

// Its own identifiers let a development build stand beside the released app on one phone.
module.exports = {
  ...expo,
  name: "Acrewatt Dev",
  ios: { ...expo.ios, bundleIdentifier: `${expo.ios.bundleIdentifier}.dev` },
  android: { ...expo.android, package: `${expo.android.package}.dev` },
}
