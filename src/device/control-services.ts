import type { ComponentType } from "react";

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

/** The platform's own controls, which cannot be drawn in a browser or in Jest. */
export interface ControlServices {
  TabNavigator: ComponentType<TabNavigatorProps>;
  /** Drawn inline. The caller validates the value, for example against the current time. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
