/** Writes the list on the Licenses screen: the app's dependencies and everything they depend on. */
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import type { LicenseCatalog, LicensedPackage } from "@/constants/license-catalog";

const ROOT_DIRECTORY = path.resolve(__dirname, "..");
const OUTPUT_FILE = path.join(ROOT_DIRECTORY, "src/constants/licenses.json");

/** Runtime packages depend on these, but they run only on the build machine. */
const BUILD_TOOL_PATTERN = new RegExp(
  [
    "^@babel/(?!runtime$)",
    "^@expo/(cli|config|config-plugins|env|fingerprint|image-utils|local-build-cache-provider|metro|metro-config|plist|prebuild-config)$",
    "^@react-native/(babel-.*|codegen|community-cli-plugin|gradle-plugin)$",
    "^@(bacons/xcode|types/.*|testing-library/.*)$",
    "^(babel-.*|metro-source-map|hermes-compiler|glob|tinyglobby|yargs|commander)$",
  ].join("|"),
);
const LICENSE_FILE_PATTERN = /^licen[sc]e/i;
const COPYRIGHT_LINE_PATTERN = /^\W*Copyright (?:\(c\)|©|\d{4}).*$/gim;

interface Manifest {
  name: string;
  license?: string;
  dependencies?: Record<string, string>;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, "package.json"), "utf8")) as Manifest;
}

/** Follows Node's lookup, since `exports` hides most manifests from `require.resolve`. */
function findPackageDirectory(name: string, fromDirectory: string): string {
  const directory = path.join(fromDirectory, "node_modules", name);
  if (existsSync(directory)) return directory;
  if (fromDirectory === ROOT_DIRECTORY) throw new Error(`package ${name} is not installed`);
  return findPackageDirectory(name, path.dirname(fromDirectory));
}

function collectDependencies(directory: string, directoriesByName: Map<string, string>): void {
  for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
    if (directoriesByName.has(name) || BUILD_TOOL_PATTERN.test(name)) continue;
    const dependencyDirectory = findPackageDirectory(name, directory);
    directoriesByName.set(name, dependencyDirectory);
    collectDependencies(dependencyDirectory, directoriesByName);
  }
}

function readLicenseText(directory: string): string {
  return readdirSync(directory, { withFileTypes: true })
    .filter((file) => file.isFile() && LICENSE_FILE_PATTERN.test(file.name))
    .map((file) => readFileSync(path.join(directory, file.name), "utf8"))
    .join("\n\n");
}

/** Joins hard-wrapped lines, which would wrap a second time on a phone. */
function unwrapParagraphs(text: string): string {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .filter(Boolean)
    .join("\n\n");
}

function createCatalog(): LicenseCatalog {
  const directoriesByName = new Map<string, string>();
  collectDependencies(ROOT_DIRECTORY, directoriesByName);

  // Without their copyright lines most license texts are equal, so each is stored once.
  const texts: string[] = [];
  const packages = [...directoriesByName]
    .sort(([first], [second]) => (first < second ? -1 : 1))
    .map(([name, directory]): LicensedPackage => {
      const licenseText = readLicenseText(directory);
      const text = unwrapParagraphs(licenseText.replace(COPYRIGHT_LINE_PATTERN, ""));
      if (!texts.includes(text)) texts.push(text);
      return {
        name,
        license: readManifest(directory).license ?? "",
        copyright: unwrapParagraphs(licenseText.match(COPYRIGHT_LINE_PATTERN)?.join("\n\n") ?? ""),
        textIndex: texts.indexOf(text),
      };
    });
  return { packages, texts };
}

writeFileSync(OUTPUT_FILE, `${JSON.stringify(createCatalog(), null, 2)}\n`);
