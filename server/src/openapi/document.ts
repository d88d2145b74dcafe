import { OpenAPIRegistry, OpenApiGeneratorV31 } from "@asteasolutions/zod-to-openapi";

import { changePaths } from "../changes/paths.js";
import { entryPaths } from "../entries/paths.js";
import { exportPaths } from "../export/paths.js";
import { facilityPaths } from "../facilities/paths.js";
import { healthPaths } from "../health/paths.js";
import { historyPaths } from "../history/paths.js";
import { mediaPaths } from "../media/paths.js";
import { oauthPaths } from "../oauth/paths.js";
import { passwordLinkPaths } from "../password-links/paths.js";
import { referencePaths } from "../reference/paths.js";

export const apiPaths = [
  ...healthPaths,
  ...facilityPaths,
  ...oauthPaths,
  ...passwordLinkPaths,
  ...referencePaths,
  ...entryPaths,
  ...changePaths,
  ...historyPaths,
  ...mediaPaths,
  ...exportPaths,
];

export function createOpenApiDocument(): ReturnType<OpenApiGeneratorV31["generateDocument"]> {
  const registry = new OpenAPIRegistry();
  registry.registerComponent("securitySchemes", "bearerAuth", { type: "http", scheme: "bearer" });
  for (const path of apiPaths) {
    registry.registerPath(path);
  }

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: "3.1.0",
    info: {
      title: "Tidefern API",
      version: "1.0.0",
      description: "Every response carries the server's clock in the `Server-Time` header.",
    },
    security: [{ bearerAuth: [] }],
  });
}
