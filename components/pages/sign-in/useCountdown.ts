import { useEffect, useState } from 'react';

/** Counts down to a deadline, so it stays correct while the app is in the background. */
export function useCountdown(durationSeconds: number) {
  const [deadline, setDeadline] = useState(() => Date.now() + durationSeconds * 1000);
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  useEffect(() => {
    const timer = setInterval(() => setRemainingSeconds(Math.max(Math.round((deadline - Date.now()) / 1000), 0)), 1000);
    return () => clearInterval(timer);
  }, [deadline]);

  function restartCountdown() {
    setDeadline(Date.now() + durationSeconds * 1000);
    setRemainingSeconds(durationSeconds);
  }

  return { remainingSeconds, restartCountdown };
}
