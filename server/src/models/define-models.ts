import type { Sequelize } from "sequelize";

import { defineAnimal } from "./animal.js";
import { defineChange } from "./change.js";
import {
  defineChecklistItem,
  defineChecklistRequirement,
  defineChecklistTemplate,
} from "./checklist-template.js";
import { defineEnclosure } from "./enclosure.js";
import {
  defineChecklistEntry,
  defineEnclosureNote,
  defineWaterReading,
  defineWelfareAssessment,
  defineWelfareScore,
  defineWelfareSubject,
} from "./entries.js";
import { defineChangeCounter, defineFacility } from "./facility.js";
import { defineMediaAttachment } from "./media-attachment.js";
import { defineAuthorizationCode, defineLogin, defineTokenPair } from "./oauth.js";
import { defineEnclosureParameter, defineParameter } from "./parameter.js";
import { definePasswordLink } from "./password-link.js";
import { defineUser } from "./user.js";
import { defineWelfareCriterion, defineWelfareProtocol } from "./welfare-protocol.js";

const MODEL_DEFINITIONS = {
  Animal: defineAnimal,
  AuthorizationCode: defineAuthorizationCode,
  Change: defineChange,
  ChangeCounter: defineChangeCounter,
  ChecklistEntry: defineChecklistEntry,
  ChecklistItem: defineChecklistItem,
  ChecklistRequirement: defineChecklistRequirement,
  ChecklistTemplate: defineChecklistTemplate,
  Enclosure: defineEnclosure,
  EnclosureNote: defineEnclosureNote,
  EnclosureParameter: defineEnclosureParameter,
  Facility: defineFacility,
  Login: defineLogin,
  MediaAttachment: defineMediaAttachment,
  Parameter: defineParameter,
  PasswordLink: definePasswordLink,
  TokenPair: defineTokenPair,
  User: defineUser,
  WaterReading: defineWaterReading,
  WelfareAssessment: defineWelfareAssessment,
  WelfareCriterion: defineWelfareCriterion,
  WelfareProtocol: defineWelfareProtocol,
  WelfareScore: defineWelfareScore,
  WelfareSubject: defineWelfareSubject,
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
