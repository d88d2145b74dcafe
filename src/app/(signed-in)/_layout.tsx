export { SignedInLayout as default } from "@/components/shell/signed-in-layout";

/** A deep link opens over the tabs, so that Back leads to Home. */
export const unstable_settings = { anchor: "(tabs)" };
