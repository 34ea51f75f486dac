import { launchApp } from '@/test/unit/persistence/harness';

test('setSpaceItem keeps one check per date', () => {
  const app = launchApp();
  app.space.setSpaceItem('2027-01-04', 'light', true);
  app.space.setSpaceItem('2027-01-04', 'sound', true);
  app.space.setSpaceItem('2027-01-05', 'plants', true);
  expect(app.space.setSpaceItem('2027-01-04', 'light', false)).toBe(true);
  const expected = {
    '2027-01-04': { date: '2027-01-04', light: false, order: false, sound: true, plants: false },
    '2027-01-05': { date: '2027-01-05', light: false, order: false, sound: false, plants: true },
  };
  expect(app.space.checksByDate).toEqual(expected);
  expect(launchApp(app.disk).space.checksByDate).toEqual(expected);
});
