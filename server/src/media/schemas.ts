import { z } from "zod";

import { createTextSchema, instantSchema, uuidSchema } from "../validation/scalars.js";
import { MEDIA_KINDS } from "./media-types.js";

export const mediaAttachmentSchema = z
  .object({
    id: uuidSchema,
    userId: uuidSchema,
    parentType: z.enum(["checklist", "reading", "welfare", "note"]),
    parentId: uuidSchema,
    mediaKind: z.enum(MEDIA_KINDS),
    mimeType: createTextSchema(100),
    bytes: z.int().min(1),
    sha256: z.string().regex(/^[\da-f]{64}$/),
    durationMs: z.int32().min(0).nullable(),
    recordedAt: instantSchema,
  })
  .meta({ id: "MediaAttachment" });

export const uploadTargetSchema = z
  .object({
    id: uuidSchema,
    remoteKey: z.string(),
    uploadUrl: z.url().describe("Signed and expiring. PUT the file to it, without a token."),
    status: z.enum(["pending", "uploaded"]),
  })
  .meta({ id: "UploadTarget" });

export const mediaParamsSchema = z.object({ id: uuidSchema });

export const uploadQuerySchema = z.object({
  facilityId: uuidSchema,
  expires: z.string(),
  signature: z.string(),
});

export type MediaAttachmentInput = z.infer<typeof mediaAttachmentSchema>;
export type UploadTarget = z.infer<typeof uploadTargetSchema>;
export type UploadQuery = z.infer<typeof uploadQuerySchema>;
