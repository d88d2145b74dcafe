import licenseCatalog from "@/constants/licenses.json";

import manifest from "../../../package.json";

test("the license catalog lists every dependency (regenerate with npm run generate:licenses)", () => {
  const listedNames = licenseCatalog.packages.map(({ name }) => name);

  const missingNames = Object.keys(manifest.dependencies).filter(
    (name) => !listedNames.includes(name),
  );

  expect(missingNames).toEqual([]);
});
