import { afterAll } from "vitest";

import { database } from "./database.js";

afterAll(() => database.sequelize.close());
