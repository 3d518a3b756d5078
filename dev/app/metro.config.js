const path = require("node:path")
const { getDefaultConfig } = require("expo/metro-config")
const { withUniwindConfig } = require("uniwind/metro")

const config = getDefaultConfig(__dirname)
// Metro watches only workspaces by default, and the rest of dev/ is not one.
config.watchFolders.push(path.dirname(__dirname))

module.exports = withUniwindConfig(config, {
  cssEntryFile: "./global.css",
  dtsFile: "../../apps/mobile/uniwind-types.d.ts",
})
