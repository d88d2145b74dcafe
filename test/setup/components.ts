import { configure } from "@testing-library/react-native";
import { setUpTests } from "react-native-reanimated";

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// The library's mock draws a modal in place, where SheetHost hides it with the covered screen. This
// one draws it in the provider, through the portal that the library itself uses.
jest.mock("@gorhom/bottom-sheet", () => {
  const { createElement } = jest.requireActual("react");
  const { Portal, PortalProvider } = jest.requireActual("@gorhom/portal");
  const mock = jest.requireActual("@gorhom/bottom-sheet/mock");
  class BottomSheetModal extends mock.BottomSheetModal {
    render() {
      return createElement(Portal, null, super.render());
    }
  }
  return { ...mock, BottomSheetModal, BottomSheetModalProvider: PortalProvider };
});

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

// The default of one second is too short for the first render of a screen on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

// Screens read a real, asynchronous database, so updates arrive between a test's `act` calls, and
// tests wait for their outcome. Testing Library still sets the flag inside its own `act`.
beforeAll(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
