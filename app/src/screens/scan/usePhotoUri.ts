import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';

/** Returns the address of a scan's photo: undefined while it is looked up, and null when the photo is gone. */
export function usePhotoUri(scanId: string): string | null | undefined {
  const { photoStore } = useServices();
  const [photo, setPhoto] = useState<{ scanId: string; uri: string | null }>();
  useEffect(() => {
    void photoStore.getPhotoUri(scanId).then((uri) => setPhoto({ scanId, uri }));
  }, [photoStore, scanId]);
  return photo?.scanId === scanId ? photo.uri : undefined;
}
