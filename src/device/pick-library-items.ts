import { launchImageLibraryAsync } from "expo-image-picker";

import type { LibraryItem } from "@/domain/media";

const SELECTION_LIMIT = 10;

export async function pickLibraryItems(): Promise<LibraryItem[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ["images", "videos"],
    allowsMultipleSelection: true,
    selectionLimit: SELECTION_LIMIT,
  });
  return (assets ?? []).map((asset) => ({
    kind: asset.type === "video" ? "video" : "photo",
    uri: asset.uri,
    mimeType: asset.mimeType ?? "application/octet-stream",
    durationMs: asset.duration ?? null,
    bytes: asset.fileSize ?? 0,
  }));
}
