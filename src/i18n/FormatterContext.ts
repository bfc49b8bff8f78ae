import { createRequiredContext } from '../platform/createRequiredContext';
import type { Formatter } from './formatter';

export const [FormatterContext, useFormatter] = createRequiredContext<Formatter>('FormatterContext');
