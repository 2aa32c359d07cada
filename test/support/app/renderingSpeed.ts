// React captures a stack for each element, 100 frames deep under Jest. Raise the limit to trace an error further.
// It is lowered after the imports, because jest-expo reads the stack to find the mock of a native module.
beforeAll(() => {
  Error.stackTraceLimit = 4;
});

// React reads the clock for each component, and the preset's jest.fn() would record every call.
performance.now = Date.now;

// Each export is a getter that calls require(), which is slow under Jest. These are read for most elements.
const reactNative = jest.requireActual('react-native');
for (const name of ['Platform', 'Pressable', 'StyleSheet', 'Text', 'View']) {
  Object.defineProperty(reactNative, name, { value: reactNative[name] });
}
