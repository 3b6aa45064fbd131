import { fireEvent, render, screen } from '@testing-library/react-native';
import { act } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createStore } from 'zustand/vanilla';

import { PageViewer } from '../../src/components/documents/PageViewer';
import { ServicesContext } from '../../src/context/ServicesContext';
import { MissingMedia } from '../../src/platform/MediaStore';
import { range } from '../../src/utils/collections';

jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('expo-image', () => ({ Image: 'Image' }));

const PAGES = range(1000).map((index) => ({
  id: `page-${index}`,
  rendering: { imageId: `image-${index + 1}`, width: 1654, height: 2339 },
}));

async function showPages({ pageIndex = 0, arrived = true }) {
  const held = new Set();
  const arrivals = createStore(() => Number(arrived));
  async function openImage(id) {
    if (arrivals.getState() === 0) throw new MissingMedia(id);
    held.add(id);
    return { uri: `file:///${id}`, release: () => held.delete(id) };
  }

  render(
    <ServicesContext value={{ pages: { openImage }, sync: { arrivals } }}>
      <GestureHandlerRootView>
        <PageViewer pages={PAGES} pageIndex={pageIndex} />
      </GestureHandlerRootView>
    </ServicesContext>,
  );
  fireEvent(screen.getByLabelText('Pages'), 'layout', {
    nativeEvent: { layout: { width: 358, height: 320 } },
  });
  await act(async () => {});
  return { held, arrivals };
}

test('page 700 of 1,000 opens with only its neighbours, and all are released after', async () => {
  const { held } = await showPages({ pageIndex: 699 });

  expect(screen.getByText('Page 700 of 1000')).toBeOnTheScreen();
  expect(held).toContain('image-700');
  expect(held.size).toBeLessThan(5);

  screen.unmount();
  expect(held.size).toBe(0);
});

test('a page that has not synced says so, and appears when it arrives', async () => {
  const { arrivals } = await showPages({ arrived: false });
  expect(screen.getAllByText(/not on this device/)[0]).toBeOnTheScreen();

  await act(async () => arrivals.setState(1));

  expect(screen.getByLabelText('Page 1')).toHaveProp('source', { uri: 'file:///image-1' });
});
