import { Router } from "express";

import type { Dependencies } from "../dependencies.js";

export function createMediaUploadRouter(_dependencies: Dependencies): Router {
  return Router();
}

export function createMediaRouter(_dependencies: Dependencies): Router {
  return Router();
}
