import { Router } from "express";

import type { Dependencies } from "../dependencies.js";

export function createPasswordLinkRouter(_dependencies: Dependencies): Router {
  return Router();
}
