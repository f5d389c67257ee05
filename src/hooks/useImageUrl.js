import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { fetchImage } from '../api/images';
import { useServices } from './useServices';

/**
 * Returns `image[urlKey]` as `url`. After `handleError`, it requests new signed URLs, now and on each
 * reconnection; `url` is null until one arrives.
 */
export const useImageUrl = (image, urlKey) => {
  const { http } = useServices();
  const [failure, setFailure] = useState(null);
  const hasFailed = failure?.sourceUrl === image[urlKey];
  const renewal = useQuery({
    queryKey: ['image', image.id, image[urlKey]],
    queryFn: () => fetchImage(http, image.id),
    enabled: hasFailed,
    staleTime: 0,
    gcTime: 0,
  });

  const isRenewed = hasFailed && renewal.dataUpdatedAt > failure.renewedAt;
  const renewedUrl = isRenewed ? renewal.data[urlKey] : null;
  return {
    url: hasFailed ? renewedUrl : image[urlKey],
    handleError: () =>
      setFailure({
        sourceUrl: image[urlKey],
        renewedAt: renewal.dataUpdatedAt,
      }),
  };
};
