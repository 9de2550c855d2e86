import { PDF_MIME_TYPE } from '@muster/domain/media/mime-types';
import {
  getPayslipFileName,
  payslipEndpoints,
} from '@muster/domain/payslips/endpoints';
import type { Payslip } from '@muster/domain/payslips/schemas';
import { CACHE_DIRECTORY } from '../../constants/files';
import type { StoredFile } from '../../device/files';
import { assertOnline } from '../http/api-error';
import type { Services } from '../types';

/**
 * Always downloads, because the employee's details and the year to date can
 * change within a revision. If that fails, a copy of the same revision is used.
 */
export async function loadPayslipPdf(
  { device, http }: Services,
  { id, month, revision }: Payslip,
  onProgress: (fraction: number) => void,
): Promise<StoredFile> {
  const path = `${CACHE_DIRECTORY}/payslips/${id}-${revision}.pdf`;
  onProgress(0);
  try {
    assertOnline(device.network);
    await http.download(
      payslipEndpoints.downloadPayslip,
      { params: { id } },
      path,
      onProgress,
    );
  } catch (error) {
    if (!(await device.files.hasFile(path))) {
      throw error;
    }
  }
  return { path, name: getPayslipFileName(month), mime: PDF_MIME_TYPE };
}
