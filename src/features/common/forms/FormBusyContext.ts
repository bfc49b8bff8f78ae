import { createRequiredContext } from '../../../platform/createRequiredContext';

/** A field sets this while it prepares a value, such as a photo, and Save waits for it. */
export const [FormBusyContext, useSetFormBusy] =
  createRequiredContext<(isBusy: boolean) => void>('FormBusyContext');
