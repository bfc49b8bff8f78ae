import { readFileSync } from 'node:fs';

import { act, fireEvent } from '@testing-library/react-native';

import { restartApp, startApp } from '../app';
import { createRandom } from '../datasets/random';
import { createImageFile } from '../store';
import { createPickResult, createTestServices } from '../testServices';
import { trackBackgroundWork } from './backgroundWork';
import { createControlChooser } from './chooseControl';
import { chooseInputValue } from './inputValues';
import { readScreen, translateKeys } from './visibleScreen';

/** Lets drafts save and toasts expire between actions. */
const ACTION_INTERVAL_MS = 1_700;
const HOUR_MS = 3_600_000;
const RESTART_SHARE = 0.003;
const RESUME_SHARE = 0.012;
const FAILURE_TEXTS = translateKeys(
  'common.errors.crashTitle',
  'common.errors.loadTitle',
  'common.errors.unknown',
);
const UNFORMATTED_VALUE = /undefined|NaN|Invalid Date|\[object |\{\{/;

/** Drives the app through whatever its screens show. The same `seed` gives the same actions. */
export class Walker {
  readonly services = createTestServices();
  readonly visitedPathnames = new Set();
  readonly actionLog = [];
  private readonly waitForBackgroundWork = trackBackgroundWork(this.services);
  private readonly random;
  private readonly chooseControl;
  private app;
  lastBackupText = '';

  constructor(seed) {
    this.random = createRandom(seed);
    this.chooseControl = createControlChooser(this.random);
    const { documents, photoPicker, sharing } = this.services;
    photoPicker.pickPhotos = async (source, maxCount) =>
      createPickResult(this.random.getInteger(1, maxCount));
    documents.pickFile = async () =>
      createImageFile(this.random.pickItem([this.lastBackupText, '{"pets": [']));
    sharing.shareFiles = async ([path]) => {
      if (path.endsWith('.json')) this.lastBackupText = readFileSync(path, 'utf8');
      return 'shared';
    };
  }

  async startApp() {
    this.app = await startApp(this.services);
    await this.waitForBackgroundWork();
  }

  async performRandomAction() {
    const fraction = this.random.getFraction();
    if (fraction < RESTART_SHARE) return this.restartApp();
    if (fraction < RESTART_SHARE + RESUME_SHARE) return this.resumeLater();
    return this.operateControl(this.chooseControl(readScreen().controls, this.app.getPathname()));
  }

  operateControl(control) {
    const { element, role, label } = control;
    if (role === 'map')
      return this.performAction('long-press the map', () =>
        fireEvent(element, 'longPress', { lat: 30.2, lng: 120.1 }),
      );
    // `fireEvent.press` awaits the handler, which never resolves when it opens a dialog.
    if (role !== 'textbox')
      return this.performAction(`press "${label}"`, () => fireEvent(element, 'click', { nativeEvent: {} }));
    const value = chooseInputValue(control, this.random, this.services.clock.getNow());
    return this.performAction(`enter "${value.slice(0, 30)}" in "${label}"`, () =>
      fireEvent.changeText(element, value),
    );
  }

  private restartApp() {
    return this.performAction('restart', async () => (this.app = await restartApp(this.services)));
  }

  private resumeLater() {
    const hourCount = this.random.pickItem([1, 5, 13, 24, 24 * 9]);
    this.advanceClock(hourCount * HOUR_MS);
    return this.performAction(`resume after ${hourCount} h`, () => act(this.services.device.emitForeground));
  }

  private advanceClock(durationMs) {
    const { clock } = this.services;
    clock.setNow(new Date(clock.getNow().getTime() + durationMs).toISOString());
  }

  private async performAction(description, action) {
    this.actionLog.push(`${this.app.getPathname()}: ${description}`);
    await action();
    await this.waitForBackgroundWork();
    this.advanceClock(ACTION_INTERVAL_MS);
    await act(() => jest.advanceTimersByTimeAsync(ACTION_INTERVAL_MS));
    await this.waitForBackgroundWork();
    this.visitedPathnames.add(this.app.getPathname());
    this.assertNoFailure();
    // React Native's mocks record every render, which would exhaust the heap.
    jest.clearAllMocks();
  }

  /** No fault is injected, so any error state is a defect. */
  private assertNoFailure() {
    const failures = [
      ...readScreen().texts.filter((text) => FAILURE_TEXTS.includes(text) || UNFORMATTED_VALUE.test(text)),
      ...console.error.mock.calls,
      ...console.warn.mock.calls,
    ];
    if (failures.length > 0)
      throw new Error(
        `Action ${this.actionLog.length} failed: ${failures[0]}\n${this.actionLog.slice(-20).join('\n')}`,
      );
  }
}
