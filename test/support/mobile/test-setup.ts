import { configure } from '@testing-library/react-native';

// Screens wait for a real server, which shares the processor with the other test workers.
configure({ asyncUtilTimeout: 15_000 });

// Responses and socket events arrive at any time, so React's "not wrapped in act" warning has no meaning.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
