import { setUpTests } from "react-native-reanimated";

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

jest.mock("@gorhom/bottom-sheet", () => jest.requireActual("@gorhom/bottom-sheet/mock"));

// Its animation sets state from a timer, outside `act`. ProgressBar holds the role and the value.
jest.mock("react-native-progress", () => ({ Bar: () => null }));

// Gesture Handler asks for the UI runtime on import, and Jest has none.
jest.mock("react-native-worklets", () => ({
  ...jest.requireActual("react-native-worklets"),
  getUIRuntimeHolder: () => ({}),
}));

// These subclass native objects on import. Playback and recording are covered by the browser tests.
jest.mock("expo-audio", () => ({ RecordingPresets: {} }));
jest.mock("expo-video", () => ({}));

setUpTests();
