import type { LayoutName } from '../layoutSettings';
import type { Layout } from './Layout';
import { MYOB_LAYOUT } from './myob';
import { QUICKBOOKS_LAYOUT } from './quickBooks';
import { TIMES_LAYOUT } from './times';
import { TOTALS_LAYOUT } from './totals';

export const LAYOUTS: Record<LayoutName, Layout> = {
  myob: MYOB_LAYOUT,
  quickbooks: QUICKBOOKS_LAYOUT,
  totals: TOTALS_LAYOUT,
  times: TIMES_LAYOUT,
};
