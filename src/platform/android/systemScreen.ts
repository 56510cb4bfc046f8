import { AppState } from 'react-native';

/** An answer comes before the app is back in front. This leaves it time to reach JavaScript. */
const GRACE_MS = 3000;

/**
 * Waits for a picker, share sheet or permission dialog, and gives null if it was abandoned. One
 * that is swiped out of Recents never answers, though a running job keeps its caller alive.
 */
export function answerOf<T>(screen: Promise<T>): Promise<T | null> {
  return new Promise((resolve, reject) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const subscription = AppState.addEventListener('change', state => {
      clearTimeout(timer);
      if (state === 'active') timer = setTimeout(finish, GRACE_MS);
    });

    function finish() {
      clearTimeout(timer);
      subscription.remove();
      resolve(null);
    }

    void screen.then(resolve, reject).then(finish);
  });
}
