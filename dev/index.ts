import { registerApp } from "@/register-app";

import { createPreviewDeviceServices } from "./stand-ins/create-preview-device-services";
import { loadSystemFont } from "./stand-ins/load-system-font";

loadSystemFont();
registerApp(createPreviewDeviceServices());
