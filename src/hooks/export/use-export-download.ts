import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { ApiError } from "@/api/api-error";
import { downloadExport, type ExportRequest } from "@/api/export-requests";
import { useSession } from "@/hooks/session/use-session";
import { useAppServices } from "@/hooks/use-app-services";

export type ExportFailure = "interrupted" | "serverBusy" | "forbidden" | "other";

export interface ExportDownload {
  isRunning: boolean;
  failure: ExportFailure | null;
  /** Downloads the file and opens the share sheet. */
  startDownload(request: ExportRequest): void;
  cancelDownload(): void;
}

const FAILURE_BY_ERROR_CODE: Partial<Record<ApiError["code"], ExportFailure>> = {
  network: "interrupted",
  timeout: "interrupted",
  unexpectedResponse: "interrupted",
  unavailable: "serverBusy",
  forbidden: "forbidden",
};

const CSV_TYPE = {
  mimeType: "text/csv",
  uniformTypeIdentifier: "public.comma-separated-values-text",
};

export function useExportDownload(): ExportDownload {
  const { t } = useTranslation();
  const { device, reportError } = useAppServices();
  const session = useSession();
  const [isRunning, setIsRunning] = useState(false);
  const [failure, setFailure] = useState<ExportFailure | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function downloadAndShare(request: ExportRequest, signal: AbortSignal): Promise<void> {
    // The server writes the file, so it must first have what this device has queued.
    await session.syncNow();
    if (signal.aborted) return;
    const fileName = `${t(`export.kinds.${request.kind}.fileName`)}_${request.from}_${request.to}.csv`;
    const uri = await downloadExport(session.api, request, (content) =>
      device.documents.saveTemporaryFile(fileName, content, signal),
    );
    setIsRunning(false);
    await device.documents.shareFile(uri, { ...CSV_TYPE, title: t("export.title") });
  }

  function startDownload(request: ExportRequest): void {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setIsRunning(true);
    setFailure(null);
    downloadAndShare(request, signal).catch((error: unknown) => {
      if (signal.aborted) return;
      if (!(error instanceof ApiError)) reportError(error);
      setIsRunning(false);
      setFailure((error instanceof ApiError && FAILURE_BY_ERROR_CODE[error.code]) || "other");
    });
  }

  function cancelDownload(): void {
    controllerRef.current?.abort();
    setIsRunning(false);
  }

  return { isRunning, failure, startDownload, cancelDownload };
}
