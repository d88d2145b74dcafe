import { createHash } from "node:crypto";

import { Hono, type MiddlewareHandler } from "hono";

import type { Schemas } from "../api-types";
import { createReceipt, type FakeState } from "./fake-state";
import { rejectRequest } from "./problems";

export function createMediaRoutes(state: FakeState, authenticate: MiddlewareHandler): Hono {
  const attachments = new Map<string, Schemas["MediaAttachment"]>();
  const contents = new Map<string, ArrayBuffer>();
  const isUploaded = (id: string) => state.changes.some((change) => change.id === id);

  return new Hono()
    .post("/", authenticate, async (context) => {
      const attachment = await context.req.json<Schemas["MediaAttachment"]>();
      const { id, parentId } = attachment;
      if (!state.changes.some((change) => change.id === parentId)) {
        return rejectRequest(422, "unknown_reference");
      }
      attachments.set(id, attachment);
      const target: Schemas["UploadTarget"] = {
        id,
        remoteKey: id,
        uploadUrl: new URL(`/media/${id}/content`, context.req.url).href,
        status: isUploaded(id) ? "uploaded" : "pending",
      };
      return context.json(target, 201);
    })
    .put("/:id/content", async (context) => {
      const attachment = attachments.get(context.req.param("id"));
      if (!attachment) return rejectRequest(403, "upload_url_invalid");

      const { id, bytes, sha256 } = attachment;
      const content = await context.req.arrayBuffer();
      if (content.byteLength < bytes) return rejectRequest(422, "upload_incomplete");
      if (createHash("sha256").update(Buffer.from(content)).digest("hex") !== sha256) {
        return rejectRequest(422, "checksum_mismatch");
      }
      contents.set(id, content);
      if (!isUploaded(id)) {
        state.changes.push({
          kind: "media",
          ...attachment,
          remoteKey: id,
          ...createReceipt(state),
        });
      }
      return context.body(null, 204);
    })
    .get("/:id", authenticate, (context) => {
      const id = context.req.param("id");
      const [attachment, content] = [attachments.get(id), contents.get(id)];
      if (!attachment || !content) return rejectRequest(404, "not_found");
      return context.body(content, 200, { "Content-Type": attachment.mimeType });
    });
}
