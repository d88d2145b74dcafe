import { DataTypes, type ModelAttributeColumnOptions, type Sequelize } from "sequelize";

import { createRequiredColumn, type ModelOf } from "./columns.js";

interface EntryAttributes {
  id: string;
  facilityId: string;
  userId: string;
  /** A BIGINT, which the driver returns as a string. */
  sequence: string;
  recordedAt: Date;
  receivedAt: Date;
}

interface CorrectionAttributes {
  rootEntryId: string | null;
  correctionReason: string | null;
  isVoid: boolean;
}

/** A cell is (enclosure, date, item). Its current entry is the one with the highest sequence. */
export interface ChecklistEntryRecord extends EntryAttributes {
  templateId: string;
  enclosureId: string;
  date: string;
  itemId: string;
  value: boolean | number | string | null;
  version: number;
  baseVersion: number;
  supersedesId: string | null;
}

export interface WaterReadingRecord extends EntryAttributes, CorrectionAttributes {
  enclosureId: string;
  parameterId: string;
  value: number;
  qualifier: "<" | ">" | null;
  rangeMin: number | null;
  rangeMax: number | null;
  outOfRange: boolean;
  note: string | null;
  sampledAt: Date;
}

export interface WelfareAssessmentRecord extends EntryAttributes, CorrectionAttributes {
  protocolId: string;
  mode: "single" | "group";
  assessedAt: Date;
}

/** An animal of an assessment. The last three fields repeat the assessment's, for the index. */
export interface WelfareSubjectRecord {
  assessmentId: string;
  facilityId: string;
  animalId: string;
  /** The animal's enclosure when the server received the assessment. */
  enclosureId: string;
  protocolId: string;
  /** `assessedAt`, capped at `receivedAt`. */
  effectiveAt: Date;
  sequence: string;
}

export interface WelfareScoreRecord {
  id: string;
  assessmentId: string;
  facilityId: string;
  animalId: string;
  criterionId: string;
  score: number;
  comment: string | null;
}

export interface EnclosureNoteRecord extends EntryAttributes, CorrectionAttributes {
  enclosureId: string;
  text: string;
  readingId: string | null;
}

type Columns<Attributes> = Record<keyof Attributes, ModelAttributeColumnOptions>;

function createKeyColumn(): ModelAttributeColumnOptions {
  return { type: DataTypes.UUID, primaryKey: true };
}

function createEntryColumns(): Columns<EntryAttributes> {
  return {
    id: createKeyColumn(),
    facilityId: createKeyColumn(),
    userId: createRequiredColumn(DataTypes.UUID),
    sequence: createRequiredColumn(DataTypes.BIGINT),
    recordedAt: createRequiredColumn(DataTypes.DATE),
    receivedAt: createRequiredColumn(DataTypes.DATE),
  };
}

function createCorrectionColumns(): Columns<CorrectionAttributes> {
  return {
    rootEntryId: { type: DataTypes.UUID },
    correctionReason: { type: DataTypes.TEXT },
    isVoid: createRequiredColumn(DataTypes.BOOLEAN),
  };
}

export function defineChecklistEntry(sequelize: Sequelize): ModelOf<ChecklistEntryRecord> {
  return sequelize.define("checklistEntry", {
    ...createEntryColumns(),
    templateId: createRequiredColumn(DataTypes.UUID),
    enclosureId: createRequiredColumn(DataTypes.UUID),
    date: createRequiredColumn(DataTypes.DATEONLY),
    itemId: createRequiredColumn(DataTypes.UUID),
    value: DataTypes.JSONB,
    version: createRequiredColumn(DataTypes.INTEGER),
    baseVersion: createRequiredColumn(DataTypes.INTEGER),
    supersedesId: DataTypes.UUID,
  });
}

export function defineWaterReading(sequelize: Sequelize): ModelOf<WaterReadingRecord> {
  return sequelize.define("waterReading", {
    ...createEntryColumns(),
    ...createCorrectionColumns(),
    enclosureId: createRequiredColumn(DataTypes.UUID),
    parameterId: createRequiredColumn(DataTypes.UUID),
    value: createRequiredColumn(DataTypes.DOUBLE),
    qualifier: DataTypes.TEXT,
    rangeMin: DataTypes.DOUBLE,
    rangeMax: DataTypes.DOUBLE,
    outOfRange: createRequiredColumn(DataTypes.BOOLEAN),
    note: DataTypes.TEXT,
    sampledAt: createRequiredColumn(DataTypes.DATE),
  });
}

export function defineWelfareAssessment(sequelize: Sequelize): ModelOf<WelfareAssessmentRecord> {
  return sequelize.define("welfareAssessment", {
    ...createEntryColumns(),
    ...createCorrectionColumns(),
    protocolId: createRequiredColumn(DataTypes.UUID),
    mode: createRequiredColumn(DataTypes.TEXT),
    assessedAt: createRequiredColumn(DataTypes.DATE),
  });
}

export function defineWelfareSubject(sequelize: Sequelize): ModelOf<WelfareSubjectRecord> {
  return sequelize.define("welfareSubject", {
    assessmentId: createKeyColumn(),
    facilityId: createKeyColumn(),
    animalId: createKeyColumn(),
    enclosureId: createRequiredColumn(DataTypes.UUID),
    protocolId: createRequiredColumn(DataTypes.UUID),
    effectiveAt: createRequiredColumn(DataTypes.DATE),
    sequence: createRequiredColumn(DataTypes.BIGINT),
  });
}

export function defineWelfareScore(sequelize: Sequelize): ModelOf<WelfareScoreRecord> {
  return sequelize.define("welfareScore", {
    id: createKeyColumn(),
    assessmentId: createKeyColumn(),
    facilityId: createKeyColumn(),
    animalId: createKeyColumn(),
    criterionId: createKeyColumn(),
    score: createRequiredColumn(DataTypes.INTEGER),
    comment: DataTypes.TEXT,
  });
}

export function defineEnclosureNote(sequelize: Sequelize): ModelOf<EnclosureNoteRecord> {
  return sequelize.define("enclosureNote", {
    ...createEntryColumns(),
    ...createCorrectionColumns(),
    enclosureId: createRequiredColumn(DataTypes.UUID),
    text: createRequiredColumn(DataTypes.TEXT),
    readingId: DataTypes.UUID,
  });
}
