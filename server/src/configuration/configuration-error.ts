export interface ConfigurationIssue {
  /** The position in the document, such as `["animals", 3, "enclosure"]`. */
  path: PropertyKey[];
  message: string;
  /** `referencedSection` is set on a reference to a name that the section lacks. */
  params?: { referencedSection?: string };
}

export class ConfigurationError extends Error {
  constructor(readonly issues: ConfigurationIssue[]) {
    super(
      issues.map(({ path, message }) => `${path.map(String).join(".")}: ${message}`).join("\n"),
    );
  }
}
