import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { FeedbackProvider } from '../../src/components/common/FeedbackProvider';
import { ThemeProvider } from '../../src/context/ThemeContext';
import { useFeedback } from '../../src/hooks/useFeedback';
import { useTask } from '../../src/hooks/useTask';
import { Cancelled } from '../../src/utils/errors';

jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.useFakeTimers();

const wrapper = ({ children }) => (
  <ThemeProvider preference="light">
    <FeedbackProvider>{children}</FeedbackProvider>
  </ThemeProvider>
);

const startFeedback = () => renderHook(useFeedback, { wrapper }).result.current;
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('questions wait their turn, and the Back button answers no', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const { confirm } = startFeedback();
  let answers;
  act(() => {
    answers = ['First', 'Second'].map((title) =>
      confirm({ title, message: 'Sure?', confirmLabel: 'Yes' }),
    );
  });

  expect(screen.queryByText('Second')).toBeNull();
  press('Yes');
  act(() => void listen.mock.lastCall[1]());

  expect(await Promise.all(answers)).toEqual([true, false]);
});

test('a prompt stays open until its text will do', async () => {
  const { promptText } = startFeedback();
  const validate = (text) => (text === '' ? 'Type a name.' : undefined);
  let answer;
  act(() => {
    answer = promptText({ title: 'New folder', label: 'Name', confirmLabel: 'Add', validate });
  });

  press('Add');
  expect(screen.getByText('Type a name.')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Name'), ' Tax ');
  press('Add');

  expect(await answer).toBe('Tax');
});

test('a question that can no longer be shown is answered no', async () => {
  const { result, unmount } = renderHook(useFeedback, { wrapper });
  const ask = () =>
    result.current.confirm({ title: 'Delete', message: 'Sure?', confirmLabel: 'Yes' });
  let open;
  act(() => void (open = ask()));

  unmount();

  expect(await Promise.all([open, ask()])).toEqual([false, false]);
});

test('a failure is shown, and a cancellation is not', async () => {
  const { attempt } = startFeedback();

  await act(async () => attempt(() => Promise.reject(new Error('The disk is full.'))));
  await act(async () => attempt(() => Promise.reject(new Cancelled())));

  expect(screen.getByText('The disk is full.')).toBeOnTheScreen();
});

test('a task that was replaced or left behind is cancelled and no longer heard', () => {
  const { result, unmount } = renderHook(useTask);
  const runs = [];
  const work = (options) => new Promise(() => runs.push(options));

  act(() => result.current.run(work));
  act(() => result.current.run(work));
  act(() => runs[1].onProgress({ done: 1, total: 4 }));
  act(() => runs[0].onProgress({ done: 3, total: 4 }));

  expect(result.current).toMatchObject({ busy: true, progress: { done: 1, total: 4 } });
  expect(runs.map(({ signal }) => signal.aborted)).toEqual([true, false]);
  unmount();
  expect(runs[1].signal.aborted).toBe(true);
});
