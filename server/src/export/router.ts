import { Router } from "express";

import type { Dependencies } from "../dependencies.js";

export function createExportRouter(_dependencies: Dependencies): Router {
  return Router();
}
