import type { ComponentProbe } from './componentProbe';

interface Subject extends ComponentProbe {
  /** Returns what the picker displays, as `YYYY-MM-DD` or `HH:mm`. A missing limit is undefined. */
  getSelection(): Promise<{ value: string; minimumDate?: string; maximumDate?: string }>;
  chooseValue(value: string): Promise<void>;
}

export const PICKER_PROPS = { label: 'Given on', locale: 'en', colorScheme: 'light', accentColor: '#17594F' };

export function describePickerContracts(
  createSubject: (name: 'DatePicker' | 'TimePicker') => Promise<Subject>,
) {
  async function openPicker(name, props) {
    const picker = await createSubject(name);
    await picker.setProps({ ...PICKER_PROPS, ...props });
    return picker;
  }

  describe('DatePicker contract', () => {
    it('opens on its value, without limits', async () => {
      const picker = await openPicker('DatePicker', { value: '2026-06-14' });
      expect(await picker.getSelection()).toEqual({ value: '2026-06-14' });
    });

    it('offers the days from the minimum to the maximum date', async () => {
      const selection = { value: '2026-06-14', minimumDate: '2026-06-01', maximumDate: '2026-06-14' };
      const picker = await openPicker('DatePicker', selection);
      expect(await picker.getSelection()).toEqual(selection);
    });

    it('reports no change before a choice', async () => {
      const picker = await openPicker('DatePicker', { value: '2026-06-14' });
      expect(await picker.listCalls('onChange')).toEqual([]);
    });

    it('reports the chosen date', async () => {
      const picker = await openPicker('DatePicker', { value: '2026-06-14' });
      await picker.chooseValue('2026-03-08');
      expect(await picker.listCalls('onChange')).toEqual(['2026-03-08']);
    });
  });

  describe('TimePicker contract', () => {
    it('opens on its value', async () => {
      const picker = await openPicker('TimePicker', { value: '02:30' });
      expect(await picker.getSelection()).toEqual({ value: '02:30' });
    });

    for (const time of ['00:00', '07:05', '23:59']) {
      it(`reports the chosen time ${time}`, async () => {
        const picker = await openPicker('TimePicker', { value: '09:00' });
        await picker.chooseValue(time);
        expect(await picker.listCalls('onChange')).toEqual([time]);
      });
    }
  });
}
