import express, { type RequestHandler } from "express";

import { ProblemError } from "../errors.js";
import { MAX_SMALL_BODY_BYTES } from "../limits.js";

function guardParser(parser: RequestHandler, contentType: string, limit: number): RequestHandler {
  return (request, response, next) => {
    // The parser also enforces the limit, but it reads the whole request before it reports.
    if (Number(request.get("Content-Length")) > limit) {
      throw new ProblemError("payload_too_large", `The body must be at most ${limit} bytes.`);
    }
    if (request.is(contentType) === false) {
      throw new ProblemError("unsupported_media_type", `Content-Type must be ${contentType}.`);
    }
    parser(request, response, next);
  };
}

/** Accepts gzip. `limit` is in bytes, and applies before and after decompression. */
export function createJsonParser(limit = MAX_SMALL_BODY_BYTES): RequestHandler {
  return guardParser(express.json({ limit }), "application/json", limit);
}

export function createFormParser(): RequestHandler {
  const limit = MAX_SMALL_BODY_BYTES;
  return guardParser(express.urlencoded({ limit }), "application/x-www-form-urlencoded", limit);
}
