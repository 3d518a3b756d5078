/**
 * Metro applies a package's `browser` and `react-native` file maps before its `exports`. For this
 * module the maps select the right build, which Metro would then look up in `exports` in vain.
 */
const FILE_MAPPED_MODULE = "@exodus/bytes/utf16.js"

function resolveRequest(context, moduleName, platform) {
  const moduleContext =
    moduleName === FILE_MAPPED_MODULE
      ? { ...context, unstable_enablePackageExports: false }
      : context
  return context.resolveRequest(moduleContext, moduleName, platform)
}

module.exports = { resolveRequest }
