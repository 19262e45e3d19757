import { endOfHour } from 'date-fns/endOfHour';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns the current time, updated on the hour and when the app returns to the foreground. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setTimeout(
      () => setNow(new Date()),
      endOfHour(now).getTime() + 1 - now.getTime(),
    );
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') setNow(new Date());
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [now]);
  return now;
}
