import { createHash, randomBytes, randomUUID } from "node:crypto";

import fc from "fast-check";

import { createCodeChallenge, createUrlSafeSecret } from "@/auth/pkce";

it("derives the challenge as unpadded base64url of the verifier's SHA-256", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[\w.~-]{43,128}$/), (verifier) => {
      const expectedChallenge = createHash("sha256").update(verifier).digest("base64url");
      expect(createCodeChallenge(verifier)).toBe(expectedChallenge);
    }),
    { seed: 1 },
  );
});

it("creates a verifier of 43 URL-safe characters", () => {
  const random = { createUuid: randomUUID, createBytes: (count: number) => randomBytes(count) };

  expect(createUrlSafeSecret(random)).toMatch(/^[\w-]{43}$/);
});
