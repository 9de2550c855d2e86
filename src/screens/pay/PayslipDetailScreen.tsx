export function PayslipDetailScreen() {
  return null;
}
