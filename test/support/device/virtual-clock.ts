type Timer = { dueAt: number; callback: () => void };

/** A clock that moves only in `advance`, which lets all other work finish between timers. */
export function createVirtualClock(
  waitForIdle: () => Promise<void>,
  onTick?: (time: number) => void,
) {
  const timers = new Set<Timer>();
  let time = Date.now();

  function setTime(value: number) {
    time = value;
    onTick?.(time);
  }

  function findNextTimer(endTime: number) {
    return [...timers].filter(({ dueAt }) => dueAt <= endTime).sort((a, b) => a.dueAt - b.dueAt)[0];
  }

  setTime(time);
  return {
    getTime: () => time,
    setTimer(callback: () => void, delayMs: number) {
      const timer = { dueAt: time + Math.round(delayMs), callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    async advance(durationMs = 0) {
      const endTime = time + durationMs;
      await waitForIdle();
      for (let timer = findNextTimer(endTime); timer; timer = findNextTimer(endTime)) {
        timers.delete(timer);
        setTime(timer.dueAt);
        timer.callback();
        await waitForIdle();
      }
      setTime(endTime);
    },
  };
}
