import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { ROOT_DIRECTORY } from "../tooling/paths";

const PLATFORMS = ["android", "ios"];
const DEVELOPMENT_SOURCE = /^\/(dev|test|e2e|bench|server)\//;
const ENTRY_SOURCE = /^\/src\/register-app\.tsx$/;

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

function exportBundles(outputDirectory: string): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  // The Hermes compiler has no Linux build for Arm, and the source list is the same without it.
  const outputArguments = ["--output-dir", outputDirectory, "--source-maps", "--no-bytecode"];
  execFileSync("npx", ["expo", "export", ...platformArguments, ...outputArguments], {
    cwd: ROOT_DIRECTORY,
    env: { EXPO_PUBLIC_API_URL: "https://tidefern.example", ...process.env },
    stdio: "inherit",
  });
}

function readBundleSources(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, "_expo/static/js", platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(".map"))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), "utf8"))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as IndexSourceMap).sections)
    .flatMap((section) => section.map.sources);
}

function checkBundleSources(platform: string, sources: string[]): void {
  // Without this, a change in the format of source paths would make the next check vacuous.
  if (!sources.some((source) => ENTRY_SOURCE.test(source))) {
    throw new Error(`No source of the ${platform} bundle matches ${ENTRY_SOURCE}`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(", ")}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from development tooling`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), "tidefern-bundles-"));
try {
  exportBundles(outputDirectory);
  for (const platform of PLATFORMS) {
    checkBundleSources(platform, readBundleSources(outputDirectory, platform));
  }
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
