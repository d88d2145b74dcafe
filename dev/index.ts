import { registerApp } from "@/register-app";

import { createPreviewDeviceServices } from "./stand-ins/create-preview-device-services";
import { installBarcodeDetector } from "./stand-ins/install-barcode-detector";
import { loadSystemFont } from "./stand-ins/load-system-font";

installBarcodeDetector();
loadSystemFont();
registerApp(createPreviewDeviceServices());
