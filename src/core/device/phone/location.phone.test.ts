import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { location } from './location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const getCurrentPosition = jest.mocked(Geolocation.getCurrentPosition);
const requestPermission = jest.spyOn(PermissionsAndroid, 'request');

function setPosition(latitude: number, longitude: number) {
  getCurrentPosition.mockImplementation((onSuccess) =>
    onSuccess({ coords: { latitude, longitude } } as GeolocationResponse),
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  getCurrentPosition.mockReset();
  requestPermission.mockResolvedValue('granted');
});

it.each([
  ['Istanbul', 41.01, 28.98, 'TR'],
  ['Toronto', 43.65, -79.38, 'CA'],
  ['New York', 40.71, -74.01, 'US'],
  ['Puerto Rico', 18.47, -66.11, 'US'],
  ['Guam', 13.44, 144.79, 'US'],
  ['American Samoa', -14.28, -170.7, 'US'],
  ['the Atlantic Ocean', 30, -40, null],
])('resolves the country of %s', async (_name, latitude, longitude, expectedCode) => {
  setPosition(latitude, longitude);

  expect(await location.getCountryCode()).toBe(expectedCode);
});

it('resolves to null when the position request fails', async () => {
  getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError?.({ code: 1, message: 'denied' } as GeolocationError),
  );

  expect(await location.getCountryCode()).toBeNull();
});

it('resolves to null when no position arrives within 5 s', async () => {
  const countryCode = location.getCountryCode();
  await jest.advanceTimersByTimeAsync(5_000);

  expect(await countryCode).toBeNull();
});

it('obeys a refusal from PermissionsAndroid on Android only', async () => {
  setPosition(40.71, -74.01);
  requestPermission.mockResolvedValue('never_ask_again');

  expect(await location.getCountryCode()).toBe(Platform.select({ android: null, ios: 'US' }));
});
