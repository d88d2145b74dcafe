import type { ComponentType } from "react";
import type { TextInputProps, ViewProps } from "react-native";

import type { IconName } from "@/constants/icons";

export interface TabDefinition {
  /** The route's name in the tabs directory. */
  name: string;
  label: string;
  icon: IconName;
  selectedIcon?: IconName;
  /** Zero shows no badge. */
  badgeCount?: number;
}

export interface TabNavigatorProps {
  tabs: readonly TabDefinition[];
}

export interface DateTimePickerProps {
  /** The accessible name. */
  label: string;
  /** Milliseconds since the Unix epoch. */
  value: number;
  /** The IANA zone in which the user reads and picks the time. */
  timeZone: string;
  /** Defaults to "datetime". With "date", only the facility date of a picked value has meaning. */
  mode?: "date" | "datetime";
  onChange: (value: number) => void;
}

export type TabKeyProps = Pick<TextInputProps, "onKeyPress"> & Pick<ViewProps, "onKeyDown">;

/** The platform's own controls and input handling. */
export interface ControlServices {
  TabNavigator: ComponentType<TabNavigatorProps>;
  /** Drawn inline. The caller validates the value, for example against the current time. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /**
   * The props that report Tab in a grid cell. `onTab` returns whether it moved the focus. iOS and
   * Android omit this: they consume Tab and move the focus themselves, and the grid follows it.
   */
  createTabKeyProps?: (onTab: (move: "forward" | "backward") => boolean) => TabKeyProps;
}
