import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { MessageText } from "@/components/ui/status-message";
import { spacing } from "@/constants/layout";
import { useIsTablet } from "@/hooks/use-is-tablet";

interface AccountPanelProps {
  name: string;
  title: string;
  message?: string;
  /** Drawn directly below the text. */
  status?: ReactNode;
  /** The controls, which a phone keeps at the bottom, within reach of a thumb. */
  children: ReactNode;
}

const MAX_PANEL_WIDTH = 420;
/** In a shorter window the avatar would push the keypad off the screen. */
const MIN_WINDOW_HEIGHT_FOR_AVATAR = 720;

/** The body of a screen that asks one person for one thing. */
export function AccountPanel({
  name,
  title,
  message,
  status,
  children,
}: AccountPanelProps): ReactElement {
  const isTablet = useIsTablet();
  const hasAvatar = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_AVATAR;
  return (
    <View style={styles.panel}>
      <View style={[styles.prompt, !isTablet && styles.fill]}>
        {hasAvatar && <Avatar name={name} size={72} />}
        <MessageText title={title} message={message} />
        {status}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignSelf: "center",
    justifyContent: "center",
    gap: spacing.sm,
    width: "100%",
    maxWidth: MAX_PANEL_WIDTH,
  },
  prompt: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    paddingBottom: spacing.sm,
  },
  fill: { flexGrow: 1 },
});
