import { createContext } from "react";

/** True once the crash screen has restarted the app, whose initial link may have caused the crash. */
export const HasRestartedContext = createContext(false);
