import { setUpChromium } from './setUpChromium';

const chromium = setUpChromium();
const CONTROL_ROLES = ['button', 'radio', 'switch', 'tab', 'slider'] as const;

it.each([
  ['/', 'Coolant'],
  ['/map', 'Record trip'],
  ['/anchor', 'Set anchor here'],
  ['/trips', 'Morning run'],
  ['/trips/reef', 'Export CSV'],
  ['/settings', 'Delete all data'],
  ['/module', 'Disconnect'],
  ['/faults', 'Engine overheating'],
  ['/barometer', 'hPa'],
])(
  'gives every control on %s a name and a target of at least 44 points',
  async (route, loadedText) => {
    const { page } = await chromium.openApp({
      scenario: 'sampleHistory',
      route,
      viewport: { width: 360, height: 640 },
    });
    await page.getByText(loadedText).filter({ visible: true }).first().waitFor();

    const controls = await CONTROL_ROLES.map((role) => page.getByRole(role))
      .reduce((all, locator) => all.or(locator))
      .evaluateAll((elements) =>
        elements.map((element) => ({
          name: element.getAttribute('aria-label') ?? element.textContent,
          size: Math.min(element.clientWidth, element.clientHeight),
        })),
      );

    expect(controls).not.toHaveLength(0);
    expect(controls.filter(({ name, size }) => !name || size < 44)).toEqual([]);
  },
);

it('moves a slider with a drag along the edge of its 44-point target', async () => {
  const { page } = await chromium.openApp({ scenario: 'sampleHistory', route: '/trips/reef' });
  const scrubber = page.getByLabel('Position in the trip');

  await scrubber.hover({ position: { x: 12, y: 1 } });
  const { x, y, width } = await scrubber.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width + 10, y + 1, { steps: 40 });
  await page.mouse.up();
  // Hovering waits for two animation frames, in which React renders the released value.
  await scrubber.hover();

  expect(await scrubber.getAttribute('aria-valuetext')).toMatch(/^(\S+) of \1$/);
});
