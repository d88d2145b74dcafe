import { getSpeciesIcon } from "@/constants/species-icons";

test.each([
  ["Silver arowana", "fish"],
  ["Copperband butterflyfish", "fish"],
  ["Leopard Shark", "shark"],
  ["African penguin, south-western subspecies", "penguin"],
  ["Painted turtle (juvenile)", "turtle"],
])("%s has the %s icon", (commonName, expectedIcon) => {
  expect(getSpeciesIcon(commonName)).toBe(expectedIcon);
});

test.each(["Southern elephant seal", "Common cuttlefish", "Okapi", "", null])(
  "%p has the default icon",
  (commonName) => {
    expect(getSpeciesIcon(commonName)).toBe("paw");
  },
);
