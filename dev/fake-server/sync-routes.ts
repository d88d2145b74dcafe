import { createHash } from "node:crypto";
import { gunzipSync } from "node:zlib";

import { Hono, type HonoRequest } from "hono";

import type { Schemas } from "../api-types";
import type { AuthenticatedEnvironment, FakeState, FakeUser } from "./fake-state";
import { createProblemResponse, rejectRequest } from "./problems";
import { submitEntry } from "./submit-entry";

type Change = Schemas["Change"];

const ENTRY_PATHS = [
  "/checklist-entries",
  "/water-readings",
  "/welfare-assessments",
  "/enclosure-notes",
];
const INITIAL_FEED_WINDOW_MS = 7 * 24 * 60 * 60 * 1000;
const DEFAULT_PAGE_CHANGE_COUNT = 1000;

export function getReferenceData(state: FakeState, user: FakeUser): Schemas["ReferenceData"] {
  const { facility, enclosures, animals, templates, parameters, protocols } = state;
  const { password, isActive, ...currentUser } = user;
  const colleagues = state.users.map(({ id, displayName }) => ({ id, displayName }));
  const definitions = { enclosures, animals, templates, parameters, protocols };
  const content = { facility, user: currentUser, colleagues, ...definitions };
  return { revision: createHash("sha1").update(JSON.stringify(content)).digest("hex"), ...content };
}

async function readJsonBody<Body>(request: HonoRequest): Promise<Body> {
  const body = Buffer.from(await request.arrayBuffer());
  const isCompressed = request.header("Content-Encoding") === "gzip";
  return JSON.parse((isCompressed ? gunzipSync(body) : body).toString()) as Body;
}

function formatCursor(change: Change | undefined): string {
  return change ? `${change.sequence}:${change.id}:${Date.parse(change.receivedAt)}` : "0";
}

/** The number of changes up to and including `cursor`, or null if it matches no change. */
function getCursorOffset(state: FakeState, cursor: string | undefined): number | null {
  if (cursor === undefined) {
    const windowStart = state.now() - INITIAL_FEED_WINDOW_MS;
    return (
      state.changes.findLastIndex(({ receivedAt }) => Date.parse(receivedAt) < windowStart) + 1
    );
  }
  const sequence = Number.parseInt(cursor, 10);
  return formatCursor(state.changes[sequence - 1]) === cursor ? sequence : null;
}

/** Unlike the real server's, this history is one page, and is not capped by age or count. */
function getHistory(state: FakeState, enclosureIds: string[]): Change[] {
  const animalIds = state.animals
    .filter(({ enclosureId }) => enclosureIds.includes(enclosureId))
    .map(({ id }) => id);
  const entryIds = new Set<string>();
  for (const change of state.changes) {
    if (change.kind === "checklist" || change.kind === "media") continue;
    const isIncluded =
      change.kind === "welfare"
        ? change.animalIds.some((id) => animalIds.includes(id))
        : enclosureIds.includes(change.enclosureId);
    if (isIncluded) entryIds.add(change.id);
  }
  return state.changes.filter((change) =>
    entryIds.has(change.kind === "media" ? change.parentId : change.id),
  );
}

export function createSyncRoutes(state: FakeState): Hono<AuthenticatedEnvironment> {
  return new Hono<AuthenticatedEnvironment>()
    .get("/reference", (context) => {
      const reference = getReferenceData(state, context.var.user);
      const isCurrent = context.req.query("since") === reference.revision;
      return isCurrent ? context.body(null, 204) : context.json(reference);
    })
    .on("POST", ENTRY_PATHS, async (context) => {
      const entry = await readJsonBody<Schemas["Entry"]>(context.req);
      const { acknowledgement, problem } = submitEntry(state, context.var.user, entry);
      return problem ? createProblemResponse(problem) : context.json(acknowledgement, 201);
    })
    .post("/entries/batch", async (context) => {
      const { entries, predecessorId } = await readJsonBody<Schemas["BatchRequest"]>(context.req);
      if (predecessorId && !state.changes.some(({ id }) => id === predecessorId)) {
        return rejectRequest(409, "predecessor_missing");
      }
      const results = entries.map((entry) => submitEntry(state, context.var.user, entry));
      return context.json({ results });
    })
    .get("/changes", (context) => {
      const { cursor, limit = DEFAULT_PAGE_CHANGE_COUNT, skip = 0 } = context.req.query();
      const offset = getCursorOffset(state, cursor);
      if (offset === null) return rejectRequest(410, "cursor_unknown");

      const startIndex = offset + Number(skip);
      const endIndex = startIndex + Number(limit);
      const changes = state.changes.slice(startIndex, endIndex);
      return context.json({
        changes,
        cursor: formatCursor(changes.at(-1) ?? state.changes[offset - 1]),
        hasMore: endIndex < state.changes.length,
      });
    })
    .get("/history", (context) => {
      const enclosureIds = context.req.queries("enclosureIds")?.flatMap((ids) => ids.split(","));
      return context.json({ changes: getHistory(state, enclosureIds ?? []), nextCursor: null });
    });
}
