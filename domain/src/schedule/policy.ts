/**
 * The version in force on `date`. `versions` are ordered oldest first, and the
 * earliest also covers all dates before it.
 */
export function getPolicyOn<Version extends { effective_on: string }>(
  versions: Version[],
  date: string,
): Version {
  const policy =
    versions.filter(version => version.effective_on <= date).pop() ??
    versions[0];
  if (!policy) {
    throw new RangeError('versions must hold at least one policy version.');
  }
  return policy;
}
