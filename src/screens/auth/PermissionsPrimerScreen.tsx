export function PermissionsPrimerScreen() {
  return null;
}
