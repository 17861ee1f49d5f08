import { configure } from "@testing-library/react-native";
import "react-native-gesture-handler/jestSetup";

import "./webSocket";

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
// The library's mock, which expo-router's testing library also installs, lacks this hook.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => false,
}));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));
jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }));

// Every store returns to its initial state before each test, as on a fresh launch.
jest.mock("zustand", () => {
  const zustand = jest.requireActual("zustand");
  const createStore = (initializer: unknown) =>
    require("./stores").trackStore(zustand.create(initializer));
  return {
    ...zustand,
    create: (initializer?: unknown) => (initializer ? createStore(initializer) : createStore),
  };
});

beforeEach(() => require("./stores").resetStores());

// Long enough for a busy machine that compiles a component on its first use.
configure({ asyncUtilTimeout: 30_000 });
