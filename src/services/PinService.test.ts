import { getPins, savePin } from '../../test/support/storageActions';
import { TestApp } from '../../test/TestApp';

let app: TestApp;

beforeEach(async () => {
  app = await TestApp.launchApp();
});

it('stores accents, emoji and quotes as typed', async () => {
  const fields = { name: 'Cala d\'Or "São João" 🐟', note: "Ankergrund; ');--\n水深 4 m" };
  const pin = savePin(app, fields);
  await app.restartApp();
  expect(getPins(app)).toEqual([{ ...pin, ...fields, icon: 'hazard' }]);
});

it('stores a name that looks like a number as text', async () => {
  savePin(app, { name: '007' });
  await app.restartApp();
  expect(getPins(app)).toMatchObject([{ name: '007' }]);
});

it('edits a pin in place', async () => {
  app.services.pins.savePin(savePin(app), { name: 'Fuel dock', note: '', icon: 'fuel' });
  await app.restartApp();
  expect(getPins(app)).toMatchObject([{ name: 'Fuel dock', icon: 'fuel' }]);
});

it('keeps a pin deleted across a restart', async () => {
  app.services.pins.deletePin(savePin(app).id);
  await app.restartApp();
  expect(getPins(app)).toEqual([]);
});

it('refuses a pin without a name', () => {
  expect(() => savePin(app, { name: ' ' })).toThrow('Enter a name.');
});
