// The worker's entry when the server runs from source: a worker thread does not
// inherit tsx's loader. build.js emits render-payslip.ts under this file's name.
import { register } from 'tsx/esm/api';

register();

export const { renderPayslip } = await import('./render-payslip.ts');
