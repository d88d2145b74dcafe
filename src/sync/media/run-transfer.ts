import { ApiError } from "@/api/api-error";
import type { TransferOptions } from "@/device/media-file-store";

const STALL_CHECK_INTERVAL_MS = 5000;
const MAX_STALLED_CHECK_COUNT = 12;

/**
 * Aborts a transfer after a minute without progress; a large file has no fixed timeout. It counts
 * checks, not elapsed time, because iOS continues a transfer while it suspends JavaScript.
 */
export async function runTransfer<Result>(
  transfer: (options: TransferOptions) => Promise<Result>,
  { signal, onProgress, ...request }: TransferOptions,
): Promise<Result> {
  if (signal.aborted) throw new ApiError("network");
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  signal.addEventListener("abort", abort);

  let stalledCheckCount = 0;
  const interval = setInterval(() => {
    stalledCheckCount += 1;
    if (stalledCheckCount >= MAX_STALLED_CHECK_COUNT) abort();
  }, STALL_CHECK_INTERVAL_MS);

  try {
    return await transfer({
      ...request,
      signal: controller.signal,
      onProgress(transferredBytes) {
        stalledCheckCount = 0;
        onProgress(transferredBytes);
      },
    });
  } catch (error) {
    throw new ApiError("network", { cause: error });
  } finally {
    clearInterval(interval);
    signal.removeEventListener("abort", abort);
  }
}
