export function PayslipPdfScreen() {
  return null;
}
