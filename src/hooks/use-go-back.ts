import { useRouter } from "expo-router";

/** Goes back, or to Home when a deep link opened the screen with no history. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace("/"));
}
