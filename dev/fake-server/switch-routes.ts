import { Hono } from "hono";
import { html } from "hono/html";

import type { FakeSwitches } from "./fake-state";

const DESCRIPTIONS: Record<keyof FakeSwitches, string> = {
  slow: "every response is delayed",
  offline: "every connection is reset",
  forbidden: "every new entry gets 403",
  conflict: "every new checklist answer gets 409",
};
const SWITCH_NAMES = Object.keys(DESCRIPTIONS) as (keyof FakeSwitches)[];

function renderSwitchPage(switches: FakeSwitches) {
  return html`<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>Fake server</title>
      <form
        method="post"
        onchange="this.submit()"
        style="display: grid; gap: 16px; margin: 24px; font: 18px sans-serif"
      >
        <h1>Fake server</h1>
        ${SWITCH_NAMES.map(
          (name) =>
            html`<label>
              <input type="checkbox" name="${name}" ${switches[name] ? "checked" : ""} />
              <b>${name}</b>: ${DESCRIPTIONS[name]}
            </label>`,
        )}
      </form>
    </html>`;
}

/** A page of checkboxes. A POST turns on the switches that it names, and turns off the others. */
export function createSwitchRoutes(switches: FakeSwitches): Hono {
  return new Hono()
    .get("/", (context) => context.html(renderSwitchPage(switches)))
    .post("/", async (context) => {
      const form = await context.req.parseBody();
      for (const name of SWITCH_NAMES) switches[name] = name in form;
      return context.redirect(context.req.path, 303);
    });
}
