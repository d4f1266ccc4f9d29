import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { stored } from '../data';
import { phone } from '../fakes/phone';
import * as app from './driver';

test('the pickers work on wall-clock values, so their own zone cannot shift a pick', async () => {
  const pitch = { name: 'Pitch', deadline: '2027-03-06T14:00:00.000Z' };
  await app.launch([pitch], (ids) => `/editor?id=${ids.Pitch}`);
  await app.tap(app.field('Deadline time'));
  const picker = phone.isAndroid
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : app.screen.getByTestId('deadline-picker').props;
  expect([picker.timeZoneName, picker.value]).toEqual(['UTC', new Date('2027-03-06T09:00Z')]);
  await app.act(() => picker.onValueChange({}, new Date('2027-03-06T01:30Z')));
  await app.press('Save');
  expect(stored()[0].deadline).toBe('2027-03-06T06:30:00.000Z');
});

test('About mentions the phone’s own backup on iOS only', async () => {
  await app.launch([], '/settings');
  expect(app.sees(/stays on this device.*Removing the app removes your projects/)).toBe(true);
  expect(app.sees(/own backup includes it/)).toBe(Platform.OS === 'ios');
});

test('a snackbar leaves a screen reader free to reach the rest of the screen', async () => {
  await app.launch([{ name: 'Logo' }], '/projects');
  await app.tick('Logo');
  const overlays = app.screen.container.queryAll(({ type }) => type === 'RNSFullWindowOverlay');
  expect(overlays.map(({ props }) => props.accessibilityContainerViewIsModal)).toEqual(
    Platform.OS === 'ios' ? [false] : [],
  );
});
