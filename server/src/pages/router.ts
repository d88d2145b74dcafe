import { createRequire } from "node:module";
import path from "node:path";

import express, { Router } from "express";

// package.json maps "#assets", so the path is the same from the source and the compiled file.
const ASSETS_DIRECTORY = path.dirname(createRequire(import.meta.url).resolve("#assets/page.css"));

export function createAssetsRouter(): Router {
  const serveAssets = express.static(ASSETS_DIRECTORY, {
    fallthrough: false,
    setHeaders: (response) => response.setHeader("Cache-Control", "public, max-age=3600"),
  });
  return Router().use("/assets", serveAssets);
}
