// Native modules that screens reach through UI libraries. Device services are fakes instead.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// expo-router's testing library replaces Reanimated with a stub; the tests need the real one.
require('expo-router/testing-library');
jest.dontMock('react-native-reanimated');
require('react-native-reanimated').setUpTests();

require('@shopify/flash-list/jestSetup');
jest.dontMock('@shopify/flash-list');

// The test renderer has no native handles, and bottom-sheet warns when its scroll view lacks one.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
// Reanimated's `useScrollOffset`, which the sortable list uses, warns for the same reason.
require('react-native').ScrollView.prototype.getScrollableNode = () => 1;
