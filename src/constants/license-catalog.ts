export interface LicensedPackage {
  name: string;
  /** An SPDX expression. */
  license: string;
  copyright: string;
  /** Into `LicenseCatalog.texts`. The text is empty if the package ships no license file. */
  textIndex: number;
}

/** The shape of licenses.json, which scripts/generate-licenses.ts writes. */
export interface LicenseCatalog {
  packages: LicensedPackage[];
  texts: string[];
}
