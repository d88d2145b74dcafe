import type { IconName } from "@/constants/icons";

const DEFAULT_ICON: IconName = "paw";

/** The nouns that end a common name, separated by spaces. */
const NOUNS_BY_ICON: [IconName, string][] = [
  [
    "fish",
    "anthias arapaima arowana barb bass carp chromis cichlid cod danio discus dollar eel " +
      "gar garibaldi goby gourami grouper koi moray pacu perch piranha ray salmon sardine " +
      "seahorse snapper stingray sturgeon tang tetra trevally trout tuna wrasse",
  ],
  [
    "bird",
    "cockatoo crane dove eagle falcon finch flamingo hawk heron hornbill ibis lorikeet macaw " +
      "parakeet parrot pelican pigeon puffin starling stork toucan vulture",
  ],
  ["bat", "bat"],
  ["butterfly", "butterfly moth"],
  ["dolphin", "dolphin porpoise"],
  ["duck", "duck goose swan"],
  ["elephant", "elephant"],
  ["jellyfish", "jelly jellyfish nettle"],
  ["kangaroo", "kangaroo wallaby"],
  ["koala", "koala"],
  ["owl", "owl"],
  ["penguin", "penguin"],
  ["rabbit", "hare rabbit"],
  ["rodent", "mouse rat"],
  ["shark", "dogfish shark"],
  ["snail", "snail"],
  ["snake", "anaconda boa cobra python rattlesnake snake viper"],
  ["spider", "spider tarantula"],
  ["tortoise", "tortoise"],
  ["turtle", "terrapin turtle"],
  [DEFAULT_ICON, "crayfish cuttlefish starfish"],
];

const iconsByNoun = new Map(
  NOUNS_BY_ICON.flatMap(([icon, nouns]) => nouns.split(" ").map((noun) => [noun, icon] as const)),
);

/** Only the last word before a comma or parenthesis counts: an "elephant seal" is no elephant. */
export function getSpeciesIcon(commonName: string | null): IconName {
  const [name = ""] = (commonName ?? "").toLowerCase().split(/[,(]/);
  const noun = name.trim().split(/\s+/).at(-1) ?? "";
  return iconsByNoun.get(noun) ?? (noun.endsWith("fish") ? "fish" : DEFAULT_ICON);
}
