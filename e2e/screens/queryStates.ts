/** The two states of a screen whose data has not arrived, each with the preview fault that produces it. */
export const QUERY_STATES = [
  { state: 'loading', fault: 'queryHang' },
  { state: 'error', fault: 'queryError' },
];
