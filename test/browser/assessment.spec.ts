import { setTimeout as sleep } from 'node:timers/promises';

import { expect } from '@playwright/test';

import { openStudent } from '../../dev/capture/scenarioSteps';
import { DEVICES, type PreviewPage } from '../../dev/scripts/previewPage';
import { test } from '../../dev/scripts/previewTest';

async function expectCounts(preview: PreviewPage, errorCount: number, selfCorrectionCount: number) {
  await expect(preview.getControl('button', `Mark an error, ${errorCount} so far`)).toBeVisible();
  await expect(
    preview.getControl('button', `Mark a self-correction, ${selfCorrectionCount} so far`),
  ).toBeVisible();
}

test.describe('a running session', () => {
  test.beforeEach(async ({ preview }) => {
    await preview.launch();
    await preview.startFirstSession('Mia T', 100);
  });

  test('is saved, and its record is found after a reload', async ({ preview }) => {
    await preview.tapSurface('left', 4);
    await preview.tapSurface('right');
    await preview.tapSurface('right');
    await preview.tapWithTwoFingers(0);
    await preview.press('Finish');
    await preview.press('Save Assessment');
    await preview.getText('Saved').waitFor();

    await preview.launch();
    await preview.press(/^Mia T, Today/);

    await expect(preview.getText('100 words · 4 errors · 1 self-correction')).toBeVisible();
  });

  test('counts 50 taps at 10 a second as 50', async ({ preview }) => {
    for (let tapIndex = 0; tapIndex < 50; tapIndex += 1)
      await Promise.all([preview.tapSurface('left'), sleep(100)]);

    await expectCounts(preview, 50, 0);
  });

  for (const gapMs of [0, 40, 70]) {
    test(`takes two fingers ${gapMs} ms apart as one undo and no mark`, async ({ preview }) => {
      await preview.tapSurface('left', 3);

      await preview.tapWithTwoFingers(gapMs);

      await expectCounts(preview, 2, 0);
    });
  }

  test('takes thumbs that overlap after 150 ms as two marks', async ({ preview }) => {
    await preview.tapWithTwoFingers(150);

    await expectCounts(preview, 1, 1);
  });

  test('pauses on a long press without a mark', async ({ preview }) => {
    await preview.sendTouch('touchStart', [await preview.getTouchPoint('left')]);
    await preview.getControl('button', 'Resume').waitFor();
    await preview.sendTouch('touchEnd', []);

    await expectCounts(preview, 0, 0);
  });

  test('keeps its counts and its halves when the window is resized', async ({ preview }) => {
    await preview.tapSurface('right');

    await preview.setDevice(DEVICES.ipad);
    await preview.page.waitForTimeout(500);
    await preview.tapSurface('left');

    await expectCounts(preview, 1, 1);
  });

  test('continues with the same counts after a reload', async ({ preview }) => {
    await preview.tapSurface('left', 3);
    await preview.tapSurface('right', 2);
    await preview.page.waitForTimeout(1000);

    await preview.launch();
    await preview.press('Continue the unfinished assessment');

    await expectCounts(preview, 3, 2);
  });
});

test('the Setup sheet opens and closes with Reduce Motion on', async ({ preview }) => {
  await preview.page.emulateMedia({ reducedMotion: 'reduce' });
  await preview.launch();

  await preview.startFirstSession('Mia T', 100);

  await expect(preview.getControl('button', 'Pause')).toBeVisible();
});

test('a swipe deletes a record', async ({ preview }) => {
  await preview.launch('data=edgeCases');
  await openStudent(preview, '<img');

  await preview.swipeLeft(preview.getControl('button', /100%.*WPM/));

  await expect(preview.getText('No assessments yet')).toBeVisible();
});

test('a whole class is assessed in a row after typing the passage once', async ({ preview }) => {
  await preview.launch('data=sample');
  await preview.openSetup('Live Assessment');
  await preview.fill('Passage title (optional)', 'Winter Benchmark');
  await preview.fill('Total words', '120');

  for (let studentIndex = 0; studentIndex < 26; studentIndex += 1) {
    await preview.page
      .getByRole('dialog')
      .getByRole('radio', { name: /^\S+ \S+$/ })
      .first()
      .click();
    await preview.continueSetup();
    await preview.press('Start');
    await preview.page.clock.fastForward(70_000);
    await preview.press('Finish');
    await preview.press('Save Assessment');
    await preview.openSetup('Next student');
  }

  await expect(preview.getText(/^26 of 26 read it today/)).toBeVisible();
});
