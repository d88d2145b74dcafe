import { DataTypes, type Sequelize } from "sequelize";

import type { MediaAttachmentInput } from "../media/schemas.js";
import { createRequiredColumn, type ModelOf } from "./columns.js";

export interface MediaAttachment extends Omit<MediaAttachmentInput, "recordedAt"> {
  facilityId: string;
  recordedAt: Date;
  /** The file's path, relative to the media directory. */
  remoteKey: string;
  /** The time of the latest `POST /media`. */
  registeredAt: Date;
  /** Null until the file is stored and in the change feed. */
  uploadedAt: Date | null;
}

export function defineMediaAttachment(sequelize: Sequelize): ModelOf<MediaAttachment> {
  return sequelize.define("mediaAttachment", {
    id: { type: DataTypes.UUID, primaryKey: true },
    facilityId: { type: DataTypes.UUID, primaryKey: true },
    userId: createRequiredColumn(DataTypes.UUID),
    parentType: createRequiredColumn(DataTypes.TEXT),
    parentId: createRequiredColumn(DataTypes.UUID),
    mediaKind: createRequiredColumn(DataTypes.TEXT),
    mimeType: createRequiredColumn(DataTypes.TEXT),
    bytes: createRequiredColumn(DataTypes.INTEGER),
    sha256: createRequiredColumn(DataTypes.TEXT),
    durationMs: DataTypes.INTEGER,
    recordedAt: createRequiredColumn(DataTypes.DATE),
    remoteKey: createRequiredColumn(DataTypes.TEXT),
    registeredAt: createRequiredColumn(DataTypes.DATE),
    uploadedAt: DataTypes.DATE,
  });
}
