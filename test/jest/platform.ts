import { Platform } from 'react-native';

export const PHONE_PLATFORMS = ['android', 'ios'] as const;

/** Sets `Platform.OS` for each test of the enclosing `describe` block. */
export function setPlatformForTests(os: (typeof PHONE_PLATFORMS)[number]) {
  let replacedProperty: jest.ReplaceProperty<typeof Platform.OS>;
  beforeEach(() => {
    replacedProperty = jest.replaceProperty(Platform, 'OS', os);
  });
  afterEach(() => replacedProperty.restore());
}
