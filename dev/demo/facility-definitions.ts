import type { Schemas } from "../api-types";

/** A facility's reference data with every user, before it is narrowed to one of them. */
export type FacilityDefinitions = Omit<
  Schemas["ReferenceData"],
  "revision" | "user" | "colleagues"
> & { users: Schemas["CurrentUser"][] };

/** Returns the definition named `name` that is not archived. */
export function findByName<Definition extends { name: string; isArchived?: boolean }>(
  definitions: Definition[],
  name: string,
): Definition {
  const definition = definitions.find((other) => other.name === name && !other.isArchived);
  if (definition) return definition;
  throw new Error(
    `name "${name}" is not one of: ${definitions.map((other) => other.name).join(", ")}`,
  );
}

export function findAnimal(
  { animals }: FacilityDefinitions,
  identifier: string,
): Schemas["Animal"] {
  const animal = animals.find((other) => other.identifier === identifier);
  if (animal) return animal;
  throw new Error(`identifier "${identifier}" matches no animal`);
}

export function findUser({ users }: FacilityDefinitions, username: string): Schemas["CurrentUser"] {
  const user = users.find((other) => other.username === username);
  if (user) return user;
  throw new Error(
    `username "${username}" is not one of: ${users.map((other) => other.username).join(", ")}`,
  );
}
