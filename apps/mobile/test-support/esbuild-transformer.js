// A Jest transformer for third-party packages. It is many times faster than Babel, but reads no Flow.
import { transformSync } from "esbuild"

export default {
  process(source, sourcefile, { transformerConfig: { platform } }) {
    return transformSync(source, {
      sourcefile,
      loader: /\.(tsx?)$/.exec(sourcefile)?.[1] ?? "jsx",
      format: "cjs",
      jsx: "automatic",
      sourcemap: true,
      define: { "process.env.EXPO_OS": JSON.stringify(platform) },
      // As in babel-preset-expo, a field with only a type does not hide an inherited property.
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    })
  },
}
