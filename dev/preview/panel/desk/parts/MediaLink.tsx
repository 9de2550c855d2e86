import { mediaAdminEndpoints } from '@muster/domain/media/admin-endpoints';
import { useQuery } from '@tanstack/react-query';
import { callAdmin } from '../admin-client';

interface MediaLinkProps {
  path: string;
  label: string;
}

async function downloadMedia(path: string) {
  const blob = await callAdmin(mediaAdminEndpoints.downloadMedia, {
    params: { path },
  });
  return {
    uri: URL.createObjectURL(blob),
    isImage: blob.type.startsWith('image/'),
  };
}

/** Opens a selfie, ID photo or receipt; a photo shows as a thumbnail. */
export function MediaLink({ path, label }: MediaLinkProps) {
  const { data: media } = useQuery({
    queryKey: ['media', path],
    queryFn: () => downloadMedia(path),
    staleTime: 'static',
    refetchInterval: false,
  });

  return (
    <a href={media?.uri} target="_blank" rel="noreferrer">
      {media?.isImage ? (
        <img className="thumbnail" src={media.uri} alt={label} />
      ) : (
        label
      )}
    </a>
  );
}
