export function MediaViewerScreen() {
  return null;
}
