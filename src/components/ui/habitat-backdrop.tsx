import { useId, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import type { HabitatArtwork } from "@/constants/habitat-artwork";

const terrainPaths = {
  waves: [
    "M0 62C15 55 30 57 48 62S80 66 100 58V100H0Z",
    "M0 79C20 73 38 78 55 81S85 80 100 75V100H0Z",
  ],
  hills: [
    "M0 70C14 52 32 52 48 66C64 52 84 50 100 64V100H0Z",
    "M0 84C24 68 46 74 62 82S88 82 100 76V100H0Z",
  ],
};

/** The gradient and the two terrain layers, stretched over the parent. */
export function HabitatBackdrop({ artwork }: { artwork: HabitatArtwork }): ReactElement {
  const gradientId = useId();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={artwork.topColor} />
          <Stop offset="1" stopColor={artwork.bottomColor} />
        </LinearGradient>
      </Defs>
      <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      {terrainPaths[artwork.terrain].map((path) => (
        <Path key={path} d={path} fill="#000000" fillOpacity={0.11} />
      ))}
    </Svg>
  );
}
