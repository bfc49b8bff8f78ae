import { describeMapCameraContract, describeMapMarkerContract } from '../../test/contracts/map';
import { describePickerContracts, PICKER_PROPS } from '../../test/contracts/pickers';
import { createRemoteObject, setUpHarness } from './harness';

const LONG_PRESS_DURATION_MS = 600;
const DRAG_DISTANCE = 100;

const getPage = setUpHarness();

async function createRemoteProbe(componentName) {
  return createRemoteObject(
    await getPage().evaluateHandle((name) => {
      const { services, createProbe } = window.serviceHarness;
      return createProbe(services[name]);
    }, componentName),
  );
}

async function createPickerSubject(componentName) {
  const input = getPage().getByLabel(PICKER_PROPS.label);
  return {
    ...(await createRemoteProbe(componentName)),
    getSelection: () =>
      input.evaluate(({ value, min, max }) => ({
        value,
        minimumDate: min || undefined,
        maximumDate: max || undefined,
      })),
    chooseValue: (value) => input.fill(value),
  };
}

async function createMapSubject() {
  const page = getPage();
  const probe = await createRemoteProbe('MapView');
  const { width, height } = page.viewportSize();
  const center = { x: width / 2, y: height / 2 };

  /** The map applies a gesture or a camera in the next frame, and is busy from then on. */
  async function waitUntilIdle() {
    await page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );
    await page.locator('[data-testid="map"][aria-busy="false"]').waitFor();
  }

  async function holdCenterDuring(action) {
    await page.mouse.move(center.x, center.y);
    await page.mouse.down();
    await action();
    await page.mouse.up();
    await waitUntilIdle();
  }

  return {
    ...probe,
    async setProps(changes) {
      await probe.setProps(changes);
      await waitUntilIdle();
    },
    listLabels: (role) =>
      page.getByRole(role).evaluateAll((markers) => markers.map(({ ariaLabel }) => ariaLabel)),
    pressMarker: (label) => page.getByLabel(label).click(),
    // A timer in the page fires after the map's shorter one, however busy the machine is.
    longPressCenter: () =>
      holdCenterDuring(() =>
        page.evaluate(
          (delay) => new Promise((resolve) => setTimeout(resolve, delay)),
          LONG_PRESS_DURATION_MS,
        ),
      ),
    dragEast: () => holdCenterDuring(() => page.mouse.move(center.x - DRAG_DISTANCE, center.y, { steps: 4 })),
    getCenterMarkerLabel: () =>
      page.evaluate(
        ({ x, y }) => document.elementFromPoint(x, y).closest('[role="button"]')?.ariaLabel,
        center,
      ),
  };
}

describePickerContracts(createPickerSubject);
describeMapMarkerContract(createMapSubject);
describeMapCameraContract(createMapSubject);
