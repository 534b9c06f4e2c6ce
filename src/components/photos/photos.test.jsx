import { act, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { FAKE_PHOTO } from '../../../jest/fakeServices';
import { renderScreen, server } from '../../../jest/renderScreen';
import { expectText, pressControl } from '../../../jest/userActions';
import { getPhotoKeys } from '../../utils/photos';
import { Button } from '../Button';
import { PhotoField } from './PhotoField';
import { PhotoGallery } from './PhotoGallery';

function renderForm() {
  const onSubmit = jest.fn();
  function PhotoForm() {
    const form = useForm({ defaultValues: { photos: [] } });
    const submit = form.handleSubmit(values =>
      onSubmit(getPhotoKeys(values.photos)),
    );
    return (
      <>
        <PhotoField control={form.control} name="photos" />
        <Button label="Kaydet" onPress={submit} />
      </>
    );
  }
  return { onSubmit, ...renderScreen(PhotoForm) };
}

/** Returns the list of functions that each finish one upload with a key. */
function deferUploads() {
  const resolvers = [];
  server
    .onPost('/media')
    .reply(
      () =>
        new Promise(resolve => resolvers.push(key => resolve([201, { key }]))),
    );
  return resolvers;
}

describe('PhotoField', () => {
  test('photos keep their order when uploads finish out of order', async () => {
    const uploads = deferUploads();
    const { onSubmit, services } = renderForm();
    services.photos.choosePhotos.mockResolvedValue([FAKE_PHOTO, FAKE_PHOTO]);
    await pressControl('Galeriden seç');
    await waitFor(() => expect(uploads).toHaveLength(2));
    await act(async () => {
      uploads[1]('key-2');
      uploads[0]('key-1');
    });
    await pressControl('Kaydet');

    expect(onSubmit).toHaveBeenCalledWith(['key-1', 'key-2']);
  });

  test('the form is not submitted during an upload', async () => {
    deferUploads();
    const { onSubmit } = renderForm();
    await pressControl('Kamera ile çek');
    await pressControl('Kaydet');

    await expectText(/bitince tekrar deneyin/);
    expect(onSubmit).not.toHaveBeenCalled();
  });

  test('a failed upload is kept and can be retried', async () => {
    server.onPost('/media').networkErrorOnce();
    server.onPost('/media').reply(201, { key: 'key-1' });
    const { onSubmit } = renderForm();
    await pressControl('Kamera ile çek');
    await pressControl('Yeniden gönder: fotoğraf 1');
    await pressControl('Kaydet');

    expect(onSubmit).toHaveBeenCalledWith(['key-1']);
  });

  test('a refused file blocks the form with its error', async () => {
    server.onPost('/media').reply(422, { code: 'invalid_image' });
    const { onSubmit } = renderForm();
    await pressControl('Galeriden seç');
    await screen.findByText(/fotoğraf olarak okunamadı/);
    await pressControl('Kaydet');

    expect(onSubmit).not.toHaveBeenCalled();
  });

  test('a photo removed during its upload stays removed', async () => {
    const uploads = deferUploads();
    const { onSubmit } = renderForm();
    await pressControl('Kamera ile çek');
    await pressControl('Kaldır: fotoğraf 1');
    await act(async () => uploads[0]('key-1'));
    await pressControl('Kaydet');

    expect(onSubmit).toHaveBeenCalledWith([]);
  });

  test('no more than ten photos are taken', async () => {
    deferUploads();
    const { services } = renderForm();
    services.photos.choosePhotos.mockResolvedValue(Array(12).fill(FAKE_PHOTO));
    await pressControl('Galeriden seç');

    await expectText('Fotoğraflar · 10 / 10');
    expect(screen.queryByRole('button', { name: 'Galeriden seç' })).toBeNull();
  });

  test('a denied camera permission shows the settings hint', async () => {
    const { services } = renderForm();
    services.photos.takePhoto.mockRejectedValue({ code: 'camera_denied' });
    await pressControl('Kamera ile çek');

    await expectText(/ayarlarından açın/);
  });
});

describe('PhotoGallery', () => {
  function renderGallery() {
    const photos = [
      { key: 'key-1', caption: 'Gönderim' },
      { key: 'key-2', caption: 'Dönüş' },
    ];
    renderScreen(() => <PhotoGallery photos={photos} />);
  }

  test('a photo is requested with the bearer token', async () => {
    renderGallery();
    await waitFor(() => expect(server.history.get).toHaveLength(2));

    expect(server.history.get[0].headers.Authorization).toBe('Bearer token');
  });

  test('the viewer steps to the next photo', async () => {
    renderGallery();
    await pressControl('Fotoğraf 1');
    await pressControl('Sonraki fotoğraf');

    expect(screen.getByText('Dönüş')).toBeOnTheScreen();
  });

  test('the viewer shows an error for a photo that fails to load', async () => {
    renderGallery();
    await pressControl('Fotoğraf 1');

    await expectText('Fotoğraf yüklenemedi');
  });
});
