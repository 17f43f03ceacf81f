import { configure } from '@testing-library/react-native';
import * as fc from 'fast-check';

fc.configureGlobal({ seed: 20270108, numRuns: 100 });
// Screen tests use fake timers, so this timeout counts simulated time.
configure({ asyncUtilTimeout: 5000 });

// React Native defines `self` and the Jest preset does not. shpjs reads it when it loads.
globalThis.self ??= globalThis;

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
require('@shopify/flash-list/jestSetup');
