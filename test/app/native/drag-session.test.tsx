import { act, renderHook } from '@testing-library/react-native';

import { useDragSession } from '@/features/trip-detail/plan/use-drag-session';

const initialRows = ['ferry', 'market'];

beforeEach(() => jest.useFakeTimers());

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function startDrag() {
  const [onDrop, onTap] = [jest.fn(), jest.fn()];
  const { result, rerender } = renderHook(
    (rows: string[]) => useDragSession({ rows, onDrop, onTap }),
    { initialProps: initialRows },
  );
  await act(async () => result.current.handlers.onDragStart({ index: 0 }));

  async function releaseAt(to: number) {
    await act(async () => result.current.handlers.onDragEnd({ from: 0, to }));
  }
  return { result, rerender, releaseAt, onDrop, onTap };
}

test('rows that change during a drag are shown only after the drop', async () => {
  const { result, rerender } = await startDrag();

  rerender(['market']);
  expect(result.current.rows).toBe(initialRows);

  act(() => result.current.handlers.onReorder({ from: 0, to: 1 }));
  expect(result.current.rows).toEqual(['market']);
});

test.each([0, 1000])('drops once when onReorder comes %i ms after the release', async (delayMs) => {
  const { result, releaseAt, onDrop } = await startDrag();

  await releaseAt(1);
  await advanceTime(delayMs);
  act(() => result.current.handlers.onReorder({ from: 0, to: 1 }));
  await advanceTime(1000);

  expect(onDrop).toHaveBeenCalledTimes(1);
});

test('drops when the list never calls onReorder', async () => {
  const { releaseAt, onDrop } = await startDrag();

  await releaseAt(1);
  await advanceTime(1000);

  expect(onDrop).toHaveBeenCalledWith(initialRows, { from: 0, to: 1 });
});

test('a short drag that ends where it began is a tap', async () => {
  const { releaseAt, onTap } = await startDrag();

  await releaseAt(0);
  await advanceTime(1);

  expect(onTap).toHaveBeenCalledWith('ferry');
});
