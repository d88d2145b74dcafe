import { Paths } from "expo-file-system";

import { createNativeMediaFileStore } from "@/device/native/create-native-media-file-store";

const mockUpload = jest.fn();

// A file here has no method that reads its content, so loading one into memory would throw.
jest.mock("expo-file-system", () => ({
  Paths: { document: "file:///first-container" },
  File: class {
    exists = true;
    uri: string;
    constructor(...segments: string[]) {
      this.uri = segments.join("/");
    }
    upload(url: string, options: object) {
      return mockUpload(this.uri, url, options);
    }
  },
}));

it("failure scenario 3: resolves a stored path against the document directory of this launch", async () => {
  const files = createNativeMediaFileStore();

  jest.replaceProperty(Paths, "document", "file:///second-container" as never);

  expect(await files.getUri("facility/photo.jpg")).toBe(
    "file:///second-container/media/facility/photo.jpg",
  );
});

it("failure scenario 20: hands the file to the system's upload, which streams it from disk", async () => {
  const url = "https://api.tidefern.test/media/1/content";
  const options = { url, headers: {}, signal: new AbortController().signal, onProgress() {} };

  await createNativeMediaFileStore().upload("facility/video.mp4", options);

  expect(mockUpload).toHaveBeenCalledWith(
    expect.stringMatching(/\/media\/facility\/video\.mp4$/),
    url,
    expect.objectContaining({ httpMethod: "PUT" }),
  );
});
