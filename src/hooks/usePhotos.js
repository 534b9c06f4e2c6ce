import { useQuery } from '@tanstack/react-query';
import { nanoid } from 'nanoid/non-secure';
import { useEffect, useRef } from 'react';
import { getPhotoUri, uploadPhoto } from '../api/media';
import { useServices } from '../services/ServicesContext';

/** Reads a stored photo. A photo never changes, and is too large for the stored cache. */
export function usePhotoUri(key, options) {
  return useQuery({
    queryKey: ['media', key],
    queryFn: () => getPhotoUri(key),
    staleTime: 'static',
    persister: undefined,
    meta: { dependsOn: [] },
    ...options,
  });
}

/**
 * Uploads files into a form field's list. A photo is { id, file }, and gains
 * key when its upload succeeds, or error when it fails.
 */
export function usePhotoUploads({ value, onChange }) {
  const { files } = useServices();

  // Uploads finish in any order, and several can finish between two renders.
  const latestPhotos = useRef(value);
  useEffect(() => {
    latestPhotos.current = value;
  }, [value]);

  function setPhotos(photos) {
    latestPhotos.current = photos;
    onChange(photos);
  }

  function updatePhoto(id, changes) {
    setPhotos(
      latestPhotos.current.map(photo =>
        photo.id === id ? { ...photo, ...changes } : photo,
      ),
    );
  }

  async function sendPhoto({ id, file }) {
    const formData = new FormData();
    files.appendFile(formData, 'file', file);
    try {
      const { key } = await uploadPhoto(formData);
      updatePhoto(id, { key });
    } catch ({ code, isRetryable }) {
      updatePhoto(id, { error: { code, isRetryable } });
    }
  }

  return {
    addFiles(newFiles) {
      const newPhotos = newFiles.map(file => ({ id: nanoid(), file }));
      setPhotos([...latestPhotos.current, ...newPhotos]);
      newPhotos.forEach(sendPhoto);
    },
    retryUpload(photo) {
      updatePhoto(photo.id, { error: null });
      sendPhoto(photo);
    },
    removePhoto(index) {
      setPhotos(latestPhotos.current.filter((_, other) => other !== index));
    },
  };
}
