import { apiPaths } from "../src/openapi/document.js";

const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000";

/** Every route of the OpenAPI document, so that a new route is tested without being listed. */
export const routes = apiPaths.map((route) => ({
  title: `${route.method.toUpperCase()} ${route.path}`,
  method: route.method as "get" | "post" | "put",
  template: route.path,
  path: route.path.replace(/\{\w+\}/g, UNKNOWN_ID),
  contentType: Object.keys(route.request?.body?.content ?? {})[0],
  isPublic: route.security?.length === 0,
}));

export const authenticatedRoutes = routes.filter((route) => !route.isPublic);
