import type { ApiClient } from "@/api/api-client";
import { ApiError } from "@/api/api-error";
import type { ExportKind, ExportPeriod } from "@/domain/record-export";

const EXPORT_TIMEOUT_MS = 15 * 60_000;

export interface ExportRequest extends ExportPeriod {
  kind: ExportKind;
  /** Empty for every enclosure. */
  enclosureIds: string[];
  delimiter: "comma" | "semicolon";
}

/** Hands the CSV to `saveContent` as a stream, because a year of records can exceed the memory. */
export function downloadExport<Result>(
  api: ApiClient,
  { kind, ...query }: ExportRequest,
  saveContent: (content: ReadableStream<Uint8Array>) => Promise<Result>,
): Promise<Result> {
  return api.request(
    async (client) => {
      const { data, error, response } = await client.GET("/exports/{kind}", {
        params: { path: { kind }, query },
        parseAs: "stream",
      });
      if (!response.ok) return { error, response };
      // A captive portal answers 200 with its own page.
      if (!data || !response.headers.get("Content-Type")?.startsWith("text/csv")) {
        throw new ApiError("unexpectedResponse");
      }
      return { data: await saveContent(data), response };
    },
    { timeoutMs: EXPORT_TIMEOUT_MS },
  );
}
