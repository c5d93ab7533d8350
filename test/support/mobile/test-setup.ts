import { configure } from '@testing-library/react-native';

// Screens wait for a real server, which shares the processor with the other test workers.
configure({ asyncUtilTimeout: 15_000 });
