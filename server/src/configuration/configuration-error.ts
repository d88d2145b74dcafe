export interface ConfigurationIssue {
  /** The position in the document, such as `["animals", 3, "enclosure"]`. */
  path: PropertyKey[];
  message: string;
}

export class ConfigurationError extends Error {
  constructor(readonly issues: ConfigurationIssue[]) {
    super(
      issues.map(({ path, message }) => `${path.map(String).join(".")}: ${message}`).join("\n"),
    );
  }
}
