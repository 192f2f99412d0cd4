import { screen } from 'expo-router/testing-library';

import { pressControl, renderApp, runInAct } from '../renderApp';
import { sendFixesAt } from '../support/anchorActions';

describe('Anchor drift', () => {
  it('sounds and notifies with the distance, with the phone locked and no screen mounted', async () => {
    const { app } = await renderApp('/anchor', { deviceProfile: { hasExactAlarmSetting: false } });
    await runInAct(() => app.sendFix());
    await pressControl('Set anchor here');
    await pressControl('Arm');
    screen.unmount();
    await app.lockPhone();

    await sendFixesAt(app, 60, 2);

    expect(app.adapters.alarmPlayer.playingLoop).toBe('siren');
    expect(app.adapters.notifier.shownById.get('anchor-alarm')).toMatchObject({
      kind: 'alarm',
      body: expect.stringContaining('60 m from the anchor'),
    });
  });
});
