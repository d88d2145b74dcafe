import type { CoreServices } from "@/device/core-services";

const INSTALLATION_ID_KEY = "auth.installationId";

/** One JSON value per id in secure storage. A rejected `read` means "try later". */
export interface SecretStore<Value> {
  read(id: string): Promise<Value | null>;
  write(id: string, value: Value): Promise<void>;
  remove(id: string): Promise<void>;
}

export type SecretStoreDevice = Pick<CoreServices, "keyValueStorage" | "random" | "secureStorage">;

/** iOS keychain values outlive an uninstall, so every key names the installation that wrote it. */
function getInstallationId({ keyValueStorage, random }: SecretStoreDevice): string {
  const storedId = keyValueStorage.getString(INSTALLATION_ID_KEY);
  if (storedId !== undefined) return storedId;

  const installationId = random.createUuid();
  keyValueStorage.set(INSTALLATION_ID_KEY, installationId);
  return installationId;
}

export function createSecretStore<Value>(
  device: SecretStoreDevice,
  namespace: string,
): SecretStore<Value> {
  const getKey = (id: string): string => `${getInstallationId(device)}.${namespace}.${id}`;

  return {
    async read(id) {
      const json = await device.secureStorage.getItem(getKey(id));
      return json === null ? null : (JSON.parse(json) as Value);
    },
    write: (id, value) => device.secureStorage.setItem(getKey(id), JSON.stringify(value)),
    remove: (id) => device.secureStorage.deleteItem(getKey(id)),
  };
}
