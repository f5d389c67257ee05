import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image, Linking } from 'react-native';
import { getButton } from '../../../test/buttons';
import {
  buildFollowUp,
  buildImage,
  buildRecord,
} from '../../../test/fakes/api/care';
import { abort } from '../../../test/fakes/createFakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { restartScreen } from '../../../test/restartScreen';
import AddRecordScreen from './AddRecordScreen';
import FollowUpDetailScreen from './FollowUpDetailScreen';
import RecordDetailScreen from './RecordDetailScreen';

describe('adding a record', () => {
  const fillForm = async user => {
    await user.press(screen.getByRole('radio', { name: 'Lab result' }));
    fireEvent.changeText(
      screen.getByLabelText('Name (optional)'),
      'Blood test',
    );
    await user.press(getButton('Choose from library'));
  };

  test('a refused photo shows its cause and the form keeps what was typed', async () => {
    const { api, user } = await renderScreen(AddRecordScreen);
    api.post('/images', () =>
      abort(422, 'image_damaged', 'This photo is damaged.'),
    );

    await fillForm(user);
    await user.press(getButton('Save record'));

    expect(await screen.findByText('This photo is damaged.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name (optional)')).toHaveDisplayValue(
      'Blood test',
    );
    expect(api.state.records).toEqual([]);
  });

  test('a failed upload is retried and the record is then saved', async () => {
    const { api, user, hasGoneBack } = await renderScreen(AddRecordScreen);
    api.post('/images', () =>
      abort(500, 'server_error', 'Something went wrong.'),
    );
    await fillForm(user);

    api.state.images = [buildImage()];
    api.post('/images', () => api.state.images[0]);
    await user.press(await screen.findByRole('button', { name: 'Try again' }));
    await user.press(getButton('Save record'));

    await waitFor(() => expect(hasGoneBack()).toBe(true));
    expect(api.state.records).toMatchObject([
      { type: 'lab', title: 'Blood test', images: api.state.images },
    ]);
  });

  test('an interrupted upload resumes after a reconnect', async () => {
    const { api, user, setOnline } = await renderScreen(AddRecordScreen);
    api.post('/images', () => abort(503, 'unavailable', 'Please try again.'));
    await fillForm(user);
    await setOnline(false);
    await screen.findByText('It will upload when you’re back online.');

    api.post('/images', () => buildImage());
    await setOnline(true);

    expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
  });

  test.each([
    ['expire', 'Blood test'],
    ['signOut', ''],
  ])(
    'after session.%s and a new sign-in, the name is %j',
    async (method, expectedName) => {
      const context = await renderScreen(AddRecordScreen);
      await fillForm(context.user);
      screen.unmount();

      await context.services.session[method]();
      await context.services.persistor.flush();
      context.services.dispose();
      await renderScreen(AddRecordScreen, {
        api: context.api,
        adapters: context.adapters,
      });

      expect(screen.getByLabelText('Name (optional)')).toHaveDisplayValue(
        expectedName,
      );
    },
  );

  test('the form and its photo survive a restart', async () => {
    const context = await renderScreen(AddRecordScreen);
    await fillForm(context.user);
    await screen.findByText('Uploaded');

    const { api, user, hasGoneBack } = await restartScreen(
      context,
      AddRecordScreen,
    );
    await screen.findByText('Uploaded');
    await user.press(getButton('Save record'));

    await waitFor(() => expect(hasGoneBack()).toBe(true));
    expect(api.state.records).toMatchObject([
      { type: 'lab', title: 'Blood test', images: [{}] },
    ]);
  });

  test('leaving on purpose discards the draft', async () => {
    const context = await renderScreen(AddRecordScreen);
    await fillForm(context.user);
    await context.user.press(getButton('Back'));
    await context.user.press(
      await screen.findByRole('button', { name: 'Leave' }),
    );

    await restartScreen(context, AddRecordScreen);

    expect(screen.getByLabelText('Name (optional)')).toHaveDisplayValue('');
    expect(screen.queryByText('Photo 1')).toBeNull();
  });

  describe('without a response', () => {
    const saveWithoutResponse = async () => {
      const context = await renderScreen(AddRecordScreen);
      context.api.post('/records', () =>
        abort(504, 'timeout', 'Please try again.'),
      );
      await fillForm(context.user);
      await context.user.press(getButton('Save record'));
      await screen.findByText('Not saved yet');
      const [{ body }] = context.api.findRequests('POST', '/records');
      return { ...context, firstBody: body };
    };

    test('the form is locked and the same request is repeated', async () => {
      const { api, firstBody, hasGoneBack, user } = await saveWithoutResponse();
      expect(screen.queryByLabelText('Name (optional)')).toBeNull();
      api.post('/records', ({ body: { id } }) => buildRecord({ id }));

      await user.press(getButton('Try again'));

      await waitFor(() => expect(hasGoneBack()).toBe(true));
      expect(api.findRequests('POST', '/records')[1].body).toEqual(firstBody);
    });

    test('a refusal of the repeat restores the filled form', async () => {
      const { api } = await saveWithoutResponse();
      api.post('/records', () =>
        abort(422, 'image_missing', 'Please add it again.'),
      );

      fireEvent.press(getButton('Try again'));

      expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
      expect(screen.getByLabelText('Name (optional)')).toHaveDisplayValue(
        'Blood test',
      );
    });

    test('a record that was stored leaves an empty form after a restart', async () => {
      const context = await saveWithoutResponse();
      context.api.state.records.push(buildRecord({ id: context.firstBody.id }));

      await restartScreen(context, AddRecordScreen);

      expect(
        await screen.findByLabelText('Name (optional)'),
      ).toHaveDisplayValue('');
    });
  });

  test('a denied camera offers the system settings', async () => {
    const { adapters, user } = await renderScreen(AddRecordScreen);
    adapters.permissions.setState({ camera: 'blocked' });

    await user.press(getButton('Take a photo'));
    await user.press(
      await screen.findByRole('button', { name: 'Open Settings' }),
    );

    expect(adapters.permissions.getState().openSettingsCount).toBe(1);
  });
});

describe('a record', () => {
  const renderRecord = record =>
    renderScreen(RecordDetailScreen, {
      params: { recordId: record.id },
      setUp: ({ api }) => api.state.records.push(record),
    });

  test('is deleted only after a confirmation', async () => {
    const { api, user, hasGoneBack } = await renderRecord(buildRecord());

    await user.press(
      await screen.findByRole('button', { name: 'Delete record' }),
    );
    expect(api.state.records).toHaveLength(1);
    await user.press(await screen.findByRole('button', { name: 'Delete' }));

    await waitFor(() => expect(hasGoneBack()).toBe(true));
    expect(api.state.records).toEqual([]);
  });

  test('a repeated deletion succeeds when the record is already gone', async () => {
    const { api, user, hasGoneBack } = await renderRecord(buildRecord());
    api.delete('/records/<recordId>', () =>
      abort(404, 'not_found', 'We could not find that.'),
    );

    await user.press(
      await screen.findByRole('button', { name: 'Delete record' }),
    );
    await user.press(await screen.findByRole('button', { name: 'Delete' }));

    await waitFor(() => expect(hasGoneBack()).toBe(true));
  });

  test('renews the URL of a photo that fails to load', async () => {
    const image = buildImage();
    const { api } = await renderRecord(buildRecord({ images: [image] }));
    const renewedUrl = `${image.thumbnailUrl}?renewed`;
    api.state.images = [{ ...image, thumbnailUrl: renewedUrl }];
    await screen.findByRole('button', { name: 'Open photo 1 of 1' });

    await act(async () => fireEvent(screen.UNSAFE_getByType(Image), 'error'));

    await waitFor(() =>
      expect(screen.UNSAFE_getByType(Image).props.source.uri).toBe(renewedUrl),
    );
  });
});

describe('an article', () => {
  const renderArticle = body => {
    const article = buildFollowUp({ kind: 'education', body });
    return renderScreen(FollowUpDetailScreen, {
      params: { followUpId: article.id },
      setUp: ({ api }) => api.state.followUps.push(article),
    });
  };

  test('opens https links only', async () => {
    const { user } = await renderArticle(
      '[Secure](https://example.com) [Plain](http://example.com) [Call](tel:5550100)',
    );
    Linking.openURL.mockResolvedValue();

    const links = await screen.findAllByRole('link');
    await user.press(links[0]);

    expect(links).toHaveLength(1);
    expect(Linking.openURL).toHaveBeenCalledWith('https://example.com');
  });

  test('shows HTML as text and loads no image', async () => {
    await renderArticle(
      '<b>Bold</b>\n\n![Chart](https://example.com/chart.png)',
    );

    expect(await screen.findByText('<b>Bold</b>')).toBeOnTheScreen();
    expect(screen.UNSAFE_queryByType(Image)).toBeNull();
  });

  test('is marked as read', async () => {
    const { user } = await renderArticle('Eat less salt.');

    await user.press(
      await screen.findByRole('button', { name: 'I have read this' }),
    );

    expect(await screen.findByText('Read')).toBeOnTheScreen();
  });
});
