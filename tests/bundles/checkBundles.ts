// Exports the iOS and Android bundles, and fails when one holds dev/ code or an extra font, or is too large.
import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import easConfig from "../../packages/app/eas.json";

const MAX_BUNDLE_BYTES = 7_000_000;
/** The faces in theme/fonts.ts. */
const EXPECTED_FONT_COUNT = 6;
const PLATFORMS = ["ios", "android"] as const;
const APP_DIRECTORY = path.resolve("packages/app");
const EXPORT_DIRECTORY = path.join(APP_DIRECTORY, "dist");
/** Source map paths start at the repository root. The packages are those that only dev/ uses. */
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|tests|packages\/.*\/testing)\/|\/node_modules\/(ol|react-native-web)\//;
const ENTRY_SOURCE = "/packages/app/index.tsx";

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string; assets: { ext: string }[] }>;
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, "utf8"));
}

function exportBundles(): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  const expoPath = require.resolve("expo/bin/cli");
  execFileSync(process.execPath, [expoPath, "export", "--source-maps", ...platformArguments], {
    cwd: APP_DIRECTORY,
    env: {
      ...process.env,
      ...easConfig.build.development.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
    },
    stdio: "inherit",
  });
}

function findProblems(bundlePath: string): string[] {
  const byteCount = statSync(bundlePath).size;
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  console.log(`${path.relative(EXPORT_DIRECTORY, bundlePath)}: ${byteCount} bytes`);

  const problems = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `contains the development module ${source}`);
  // Without this, a change in the form of the paths would make the pattern match nothing.
  if (!sources.includes(ENTRY_SOURCE)) problems.push(`has no ${ENTRY_SOURCE} in its source map`);
  if (byteCount >= MAX_BUNDLE_BYTES) {
    problems.push(`has ${byteCount} bytes, and the limit is ${MAX_BUNDLE_BYTES}`);
  }
  return problems;
}

exportBundles();
const { fileMetadata } = readJson<ExportMetadata>(path.join(EXPORT_DIRECTORY, "metadata.json"));
for (const platform of PLATFORMS) {
  const { bundle, assets } = fileMetadata[platform];
  const problems = findProblems(path.join(EXPORT_DIRECTORY, bundle));
  const fontCount = assets.filter(({ ext }) => ext === "ttf").length;
  if (fontCount !== EXPECTED_FONT_COUNT) {
    problems.push(`has ${fontCount} fonts, expected ${EXPECTED_FONT_COUNT}`);
  }
  for (const problem of problems) {
    console.error(`The ${platform} bundle ${problem}`);
    process.exitCode = 1;
  }
}
