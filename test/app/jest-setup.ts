import { beforeAll, jest } from '@jest/globals';
import { loadSqlite } from '../support/test-storage';

// Jest has no layout, so FlashList is given a window that is tall enough to show a short list whole.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const windowLayout = { x: 0, y: 0, width: 390, height: 3000 };
  return {
    ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => windowLayout,
    measureFirstChildLayout: () => windowLayout,
    measureItemLayout: () => ({ ...windowLayout, height: 70 }),
  };
});

// React's development build captures a stack for every element, and Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 10;

beforeAll(loadSqlite);
