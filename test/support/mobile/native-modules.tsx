import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// expo-router's testing library installs this same mock again, so the missing hook is added to the object.
jest.mock('react-native-reanimated', () =>
  Object.assign(jest.requireActual('react-native-reanimated/mock'), { useReducedMotion: () => true }),
);

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// LegendList renders no row without layout events. FlatList takes the same props.
jest.mock('@legendapp/list/react-native', () => {
  const { FlatList } = jest.requireActual('react-native');
  return { LegendList: (props: object) => <FlatList {...props} initialNumToRender={1000} /> };
});
