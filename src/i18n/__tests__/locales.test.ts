import { createI18n, selectLanguage } from "@/i18n/create-i18n";
import { en } from "@/i18n/locales/en";
import { es } from "@/i18n/locales/es";

function flattenMessages(messages: object, prefix = ""): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function mapPlaceholders(messages: object) {
  return Object.fromEntries(
    flattenMessages(messages).map(([key, text]) => [key, new Set(text.match(/{{.+?}}/g))]),
  );
}

test("Spanish has the same keys and placeholders as English", () => {
  expect(mapPlaceholders(es)).toEqual(mapPlaceholders(en));
});

test("every singular message has a plural", () => {
  const keys = flattenMessages(en).map(([key]) => key);
  const pluralKeys = keys
    .filter((key) => key.endsWith("_one"))
    .map((key) => key.replace(/_one$/, "_other"));

  expect(keys).toEqual(expect.arrayContaining(pluralKeys));
});

// The article depends on the value: "desde la 1:40", "desde las 8:40", "desde ayer", "desde el vie".
test("no Spanish word directly precedes a time or a relative day", () => {
  const messages = flattenMessages(es).filter(([, text]) => /\p{L} \{\{(time|day)\}\}/u.test(text));

  expect(messages).toEqual([]);
});

test("the system preference takes the first supported device language", () => {
  expect(selectLanguage("system", ["ca", "es", "en"])).toBe("es");
});

test("the system preference falls back to English", () => {
  expect(selectLanguage("system", ["ja", null])).toBe("en");
});

test("translations are available synchronously", () => {
  expect(createI18n("es").isInitialized).toBe(true);
});

test("plurals work without Intl.PluralRules, which Hermes lacks", () => {
  const constructor = jest.spyOn(Intl, "PluralRules").mockImplementation(() => {
    throw new TypeError("Intl.PluralRules is not a constructor");
  });
  const { t } = createI18n("es");

  const labels = [0, 1, 2].map((count) => t("system.widget.alerts", { count }));
  constructor.mockRestore();

  expect(labels).toEqual(["alertas", "alerta", "alertas"]);
});
