import { registerApp } from "@/register-app";

import { createPreviewDeviceServices } from "./stand-ins/create-preview-device-services";
import { installAnnouncements } from "./stand-ins/install-announcements";
import { installBarcodeDetector } from "./stand-ins/install-barcode-detector";
import { installFontScale } from "./stand-ins/install-font-scale";
import { loadSystemFont } from "./stand-ins/load-system-font";

installAnnouncements();
installBarcodeDetector();
installFontScale();
loadSystemFont();
registerApp(createPreviewDeviceServices());
