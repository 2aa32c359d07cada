import { configure } from '@testing-library/react-native';
import axios from 'axios';

import { stubAsyncStorage } from './stubAsyncStorage';
import { runTeardowns } from './teardown';

axios.defaults.adapter = 'http';
axios.defaults.proxy = false;

configure({ asyncUtilTimeout: 20_000 });

const consoleError = jest.spyOn(console, 'error');

beforeAll(() => {
  // Responses from the real server update the screen at any time, which no act() scope can enclose.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

beforeEach(() => {
  consoleError.mockClear();
});

afterEach(async () => {
  await runTeardowns();
  await stubAsyncStorage.clear();
  expect(consoleError).not.toHaveBeenCalled();
});
