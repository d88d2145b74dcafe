import type { Sequelize } from "sequelize";

import { defineAnimal } from "./animal.js";
import {
  defineChecklistItem,
  defineChecklistRequirement,
  defineChecklistTemplate,
} from "./checklist-template.js";
import { defineEnclosure } from "./enclosure.js";
import { defineChangeCounter, defineFacility } from "./facility.js";
import { defineEnclosureParameter, defineParameter } from "./parameter.js";
import { defineUser } from "./user.js";
import { defineWelfareCriterion, defineWelfareProtocol } from "./welfare-protocol.js";

const MODEL_DEFINITIONS = {
  Animal: defineAnimal,
  ChangeCounter: defineChangeCounter,
  ChecklistItem: defineChecklistItem,
  ChecklistRequirement: defineChecklistRequirement,
  ChecklistTemplate: defineChecklistTemplate,
  Enclosure: defineEnclosure,
  EnclosureParameter: defineEnclosureParameter,
  Facility: defineFacility,
  Parameter: defineParameter,
  User: defineUser,
  WelfareCriterion: defineWelfareCriterion,
  WelfareProtocol: defineWelfareProtocol,
};

export type Models = {
  [Name in keyof typeof MODEL_DEFINITIONS]: ReturnType<(typeof MODEL_DEFINITIONS)[Name]>;
};

/** Models are defined per connection, so that one process can use several databases. */
export function defineModels(sequelize: Sequelize): Models {
  return Object.fromEntries(
    Object.entries(MODEL_DEFINITIONS).map(([name, define]) => [name, define(sequelize)]),
  ) as Models;
}
