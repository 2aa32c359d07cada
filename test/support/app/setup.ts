import { configure } from '@testing-library/react-native';
import axios from 'axios';

import { stubAsyncStorage } from './stubAsyncStorage';
import { runTeardowns } from './teardown';

const QUERY_TIMEOUT_MS = 20_000;
// Libraries load during a file's first test, and with a cold cache they are also compiled then.
const FIRST_TEST_QUERY_TIMEOUT_MS = 120_000;

axios.defaults.adapter = 'http';
axios.defaults.proxy = false;

configure({ asyncUtilTimeout: FIRST_TEST_QUERY_TIMEOUT_MS });

const consoleError = jest.spyOn(console, 'error');

beforeAll(() => {
  // Responses from the real server update the screen at any time, which no act() scope can enclose.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

beforeEach(() => {
  consoleError.mockClear();
});

afterEach(async () => {
  configure({ asyncUtilTimeout: QUERY_TIMEOUT_MS });
  await runTeardowns();
  await stubAsyncStorage.clear();
  expect(consoleError).not.toHaveBeenCalled();
});
