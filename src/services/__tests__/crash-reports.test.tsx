import { inspect } from "node:util";

import { act, waitFor } from "@testing-library/react-native";

import { useDraftForm } from "@/hooks/forms/use-draft-form";
import { createAppServices } from "@/services/create-app-services";

import { openScreenSession, renderHookSignedIn } from "../../../test/fixtures/render-signed-in";
import { createTestFacility } from "../../../test/fixtures/test-facility";

const NOTE = "Octopus unscrewed the lid";

test("a failed save sends none of its note to the crash reporter", async () => {
  const signedIn = await openScreenSession(createTestFacility());
  const { device, reportedErrors, buildReading } = signedIn;
  const { result } = await renderHookSignedIn(signedIn, () =>
    useDraftForm({ draftKey: "water", defaultValues: {}, isEmpty: () => true }),
  );
  await waitFor(() => expect(result.current.status).toBe("ready"));
  device.disk.beforeStatement = (sql) => {
    if (/^insert/i.test(sql.trim()))
      throw Object.assign(new Error("disk is full"), { code: "SQLITE_FULL" });
  };

  await act(() => result.current.save([buildReading({ value: 8.7, note: NOTE })]));
  reportedErrors.forEach(createAppServices(device).reportError);

  expect(inspect(reportedErrors)).toContain(NOTE);
  const sentText = inspect(device.system.recordError.mock.calls, { showHidden: true, depth: null });
  expect(sentText).toContain("SQLITE_FULL");
  expect(sentText).not.toContain("Octopus");
});
