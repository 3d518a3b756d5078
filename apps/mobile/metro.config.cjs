const { getDefaultConfig } = require("expo/metro-config")
const { withUniwindConfig } = require("uniwind/metro")
const { resolveRequest } = require("./metro-resolver.cjs")

const config = getDefaultConfig(__dirname)
config.resolver.resolveRequest = resolveRequest

module.exports = withUniwindConfig(config, {
  cssEntryFile: "./global.css",
  dtsFile: "./uniwind-types.d.ts",
})
