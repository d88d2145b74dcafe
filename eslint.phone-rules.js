// These APIs work in the browser preview and in Jest, so no test would find their use in the app.

const BROWSER_GLOBALS = [
  "caches",
  "crypto",
  "document",
  "indexedDB",
  "localStorage",
  "location",
  "navigator",
  "sessionStorage",
  "window",
];

/** Recent additions to JavaScript that Hermes or Node 20 lacks. */
const UNSUPPORTED_STATIC_METHODS = [
  "Array.fromAsync",
  "Iterator.from",
  "Map.groupBy",
  "Object.groupBy",
  "Promise.try",
  "Promise.withResolvers",
  "RegExp.escape",
];
const UNSUPPORTED_METHODS = [
  "difference",
  "intersection",
  "isDisjointFrom",
  "isSubsetOf",
  "isSupersetOf",
  "symmetricDifference",
  "toSorted",
  "union",
];

/** Forbids a JSX attribute whose name matches `pattern`. */
function forbidProp(pattern, message) {
  return { selector: `JSXAttribute[name.name=/^(${pattern})$/]`, message };
}

module.exports = {
  "no-restricted-globals": [
    "error",
    ...BROWSER_GLOBALS.map((name) => ({ name, message: "Use DeviceServices." })),
  ],
  "no-restricted-properties": [
    "error",
    ...UNSUPPORTED_STATIC_METHODS.map((name) => name.split(".")).map(([object, property]) => ({
      object,
      property,
      message: "Hermes or Node 20 lacks it.",
    })),
    ...UNSUPPORTED_METHODS.map((property) => ({
      property,
      message: "Hermes or Node 20 lacks it.",
    })),
    {
      object: "Intl",
      allowProperties: ["Collator", "DateTimeFormat", "NumberFormat"],
      message: "Hermes has no other Intl constructor.",
    },
    { property: "announceForAccessibility", message: "Use announceMessage, which queues on iOS." },
  ],
  "no-restricted-syntax": [
    "error",
    {
      selector:
        "MemberExpression[property.name=/^(every|filter|find|flatMap|forEach|map|reduce|some|toArray)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(entries|keys|values)$/]",
      message: "Node 20 has no iterator helpers. Spread the iterator into an array.",
    },
    {
      selector: "BinaryExpression > Literal[value='web']",
      message: "Hand a stand-in in from dev/.",
    },
    forbidProp("aria-live|accessibilityLiveRegion", "iOS ignores it. Use useChangeAnnouncement."),
    forbidProp(
      "aria-(controls|current|describedby|errormessage|haspopup|invalid|pressed|required)",
      "iOS and Android ignore it. Use accessibilityHint.",
    ),
    forbidProp("onKeyDown|onKeyUp", "iOS and Android report no hardware keys."),
  ],
};
