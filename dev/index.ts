import { registerApp } from "@/register-app";

import { createPreviewDeviceServices } from "./stand-ins/create-preview-device-services";
import { installAccessibilityInfo } from "./stand-ins/install-accessibility-info";
import { installBackHandler } from "./stand-ins/install-back-handler";
import { installBarcodeDetector } from "./stand-ins/install-barcode-detector";
import { installFontScale } from "./stand-ins/install-font-scale";
import { loadFonts } from "./stand-ins/load-fonts";

installAccessibilityInfo();
installBackHandler();
installBarcodeDetector();
installFontScale();
loadFonts();
registerApp(createPreviewDeviceServices());
