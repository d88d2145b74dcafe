/** Converts a "#RRGGBB" token to the form in which a browser reports a computed color. */
export function convertToCssColor(hexColor: string): string {
  const channels = [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16));
  return `rgb(${channels.join(", ")})`;
}
