import { createNativeDeviceServices } from "@/device/native/create-native-device-services";
import { registerApp } from "@/register-app";

registerApp(createNativeDeviceServices());
