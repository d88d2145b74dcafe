import { Router } from "express";

import type { Dependencies } from "../dependencies.js";
import type { Health } from "./schemas.js";

function getHealth(): Health {
  return { status: "ok", time: new Date().toISOString() };
}

export function createHealthRouter({ database }: Dependencies): Router {
  return Router()
    .get("/health", (_request, response) => {
      response.json(getHealth());
    })
    .get("/ready", async (_request, response) => {
      await database.sequelize.authenticate();
      response.json(getHealth());
    });
}
